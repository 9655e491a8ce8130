import { Column, corners, Row, space, Text, themedStyles, useHasLargeText } from '@homebell/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { restOfAddress } from './rest-of-address.ts';

interface RailStop {
  label: string;
  addressText: string;
  /** What happens there, such as "Pickup". */
  caption?: string;
  trailing?: ReactNode;
}

/** Places in the order that the car visits them, joined by a line. */
export function StopRail({ stops }: { stops: RailStop[] }) {
  return (
    <View>
      {stops.map((stop, index) => (
        <StopRow key={index} stop={stop} isLast={index === stops.length - 1} />
      ))}
    </View>
  );
}

function StopRow({ stop, isLast }: { stop: RailStop; isLast: boolean }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Row accessible align="stretch">
      <View style={[styles.rail, !!stop.caption && styles.besideCaption]}>
        <View style={[styles.dot, isLast && styles.end]} />
        {!isLast && <View style={styles.link} />}
      </View>
      <Column gap="none" grow style={!isLast && styles.spaced}>
        {!!stop.caption && (
          <Text variant="small" ink="quiet">
            {stop.caption}
          </Text>
        )}
        {hasLargeText && stop.trailing}
        <Text variant="strong" numberOfLines={2}>
          {stop.label}
        </Text>
        <Text variant="caption" ink="quiet" numberOfLines={2}>
          {restOfAddress(stop)}
        </Text>
      </Column>
      {!hasLargeText && stop.trailing}
    </Row>
  );
}

const DOT_SIZE = 12;

const useStyles = themedStyles((palette) => ({
  rail: { top: 5, alignItems: 'center' },
  besideCaption: { top: 2 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: corners.round,
    borderWidth: 3,
    borderColor: palette.action.strong,
  },
  end: { backgroundColor: palette.action.strong },
  link: { flex: 1, width: 2, backgroundColor: palette.border },
  spaced: { paddingBottom: space.md },
}));
