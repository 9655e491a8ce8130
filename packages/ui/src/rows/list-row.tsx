import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName, IconTile } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Column, Row } from '../layout/flow.tsx';
import { useHasLargeText } from '../theme/text-scale.tsx';
import { space, type Tone } from '../theme/tokens.ts';

export interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The icon's tone. */
  tone?: Tone;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Holds the title and the subtitle to two lines each. For names and addresses that users type. */
  brief?: boolean;
}

interface ListRowProps extends RowContent {
  trailing?: ReactNode;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, onPress } = props;
  const lines = props.brief ? 2 : undefined;
  // An icon is only decoration, so it gives way before words have to break.
  const isCrowded = useHasLargeText() && !!trailing;
  const row = (
    <Row style={styles.row}>
      {icon && !isCrowded ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={lines}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" ink="quiet" numberOfLines={lines}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-right" />}
    </Row>
  );
  if (!onPress) return row;
  return (
    <TouchableRipple role="button" onPress={onPress}>
      {row}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md },
});
