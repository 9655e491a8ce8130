import type { Package } from '@homebell/domain';
import { childColors, Column, corners, Row, Text, usePalette } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeDates } from '../../common/time/day-words.ts';

/** How a package's rides divide into used, booked and credits. */
export function CreditBar({ bought, colorIndex = 0 }: { bought: Package; colorIndex?: number }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.bar' });
  const palette = usePalette();
  const { ridesTotal: total, ridesUsed: used, ridesBooked, credits } = bought;
  const isOver = bought.status !== 'active';
  const parts = [
    { name: 'used', count: used, color: palette.outline },
    { name: 'booked', count: ridesBooked, color: childColors(palette, colorIndex).strong },
    { name: isOver ? 'refunded' : 'credits', count: credits, color: palette.bell },
  ] as const;

  return (
    <Column gap="sm" accessible>
      <Row gap="none" justify="space-between" wrap>
        <Text variant="label">
          {t(isOver ? 'over' : 'left', { used, left: total - used, total })}
        </Text>
        <Text variant="caption" ink="quiet">
          {describeDates(bought.startDate, bought.endDate, 'd MMM')}
        </Text>
      </Row>
      <View style={styles.bar}>
        {parts.map(
          ({ name, count, color }) =>
            count > 0 && <View key={name} style={{ flex: count, backgroundColor: color }} />,
        )}
      </View>
      <Row wrap style={styles.key}>
        {parts.map(({ name, count, color }) => (
          <Row key={name} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="caption" ink="quiet">
              {t(name, { count })}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    borderRadius: corners.round,
    overflow: 'hidden',
  },
  key: { rowGap: 0 },
  swatch: { width: 8, height: 8, borderRadius: corners.round },
});
