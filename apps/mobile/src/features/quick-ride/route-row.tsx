import {
  Column,
  corners,
  Icon,
  type IconName,
  Row,
  space,
  TARGET_SIZE,
  Text,
  themedStyles,
} from '@homebell/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePlaceSheet } from '../../common/index.ts';

export const HOLD_TO_DRAG_MS = 250;

interface RouteRowProps {
  label: string;
  /** A stop shows its number, as on the map. */
  marker: IconName | number;
  /** The place's id. */
  value: string | null;
  onChange: (placeId: string) => void;
  onHold?: () => void;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

/** One place on the way. A tap changes it. */
export function RouteRow({ marker, onHold, children, ...choice }: RouteRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open, sheet, place } = usePlaceSheet(choice);
  const name = place?.label ?? t('common.pickers.choosePlace');

  return (
    <Row gap="none" style={styles.row}>
      <TouchableRipple
        role="button"
        aria-label={`${choice.label}: ${name}`}
        delayLongPress={HOLD_TO_DRAG_MS}
        onLongPress={onHold}
        onPress={open}
        style={styles.target}
      >
        <Row style={styles.content}>
          <Marker marker={marker} />
          <Column gap="none" grow>
            <Text variant="small" ink="quiet">
              {choice.label}
            </Text>
            <Text
              variant={place ? 'strong' : 'body'}
              ink={place ? 'plain' : 'quiet'}
              numberOfLines={2}
            >
              {name}
            </Text>
          </Column>
          {!children && <Icon name="chevron-down" />}
        </Row>
      </TouchableRipple>
      {children}
      {sheet}
    </Row>
  );
}

export function AddStopRow({ onPress }: { onPress: () => void }) {
  const label = useTranslation().t('quickRide.route.addStop');
  const styles = useStyles();

  return (
    <TouchableRipple role="button" onPress={onPress}>
      <Row style={styles.content}>
        <Marker marker="plus" />
        <Text variant="label" ink="action" grow>
          {label}
        </Text>
      </Row>
    </TouchableRipple>
  );
}

function Marker({ marker }: Pick<RouteRowProps, 'marker'>) {
  const styles = useStyles();
  if (typeof marker === 'string') return <Icon name={marker} size={MARKER_SIZE} ink="action" />;
  return (
    <View style={styles.number}>
      <Text variant="small" ink="action" allowFontScaling={false}>
        {marker}
      </Text>
    </View>
  );
}

const MARKER_SIZE = 24;

const useStyles = themedStyles((palette) => ({
  // A row that is being dragged covers the others.
  row: { backgroundColor: palette.card },
  target: { flex: 1 },
  content: {
    minHeight: TARGET_SIZE,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: 10,
  },
  number: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: palette.action.tint,
  },
}));
