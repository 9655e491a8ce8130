import { type EarningsDay, formatLocalDate, type LocalDate } from '@homebell/domain';
import { corners, haptics, Row, space, Text, themedStyles } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../common/index.ts';

const TALLEST_BAR = 88;
const EMPTY_BAR = 4;

interface DayBarsProps {
  days: EarningsDay[];
  selected: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DayBars({ days, selected, onSelect }: DayBarsProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const bestMinor = Math.max(1, ...days.map(({ totalMinor }) => totalMinor));

  function select(date: LocalDate) {
    haptics.select();
    onSelect(date);
  }

  return (
    <Row role="radiogroup" aria-label={t('earnings.days')} gap="none" style={styles.days}>
      {days.map(({ date, totalMinor }) => {
        const isSelected = date === selected;
        const height = Math.max(EMPTY_BAR, (TALLEST_BAR * totalMinor) / bestMinor);
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatLocalDate(date, 'EEEE')}, ${money(totalMinor)}`}
            onPress={() => select(date)}
            style={({ pressed }) => [styles.day, (isSelected || pressed) && styles.selectedDay]}
          >
            <View style={styles.slot}>
              <View
                style={[
                  styles.bar,
                  totalMinor > 0 && styles.earnedBar,
                  isSelected && styles.selectedBar,
                  { height },
                ]}
              />
            </View>
            <Text variant="small" ink={isSelected ? 'action' : 'quiet'} maxFontSizeMultiplier={1.3}>
              {formatLocalDate(date, 'EEE')}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  days: { marginHorizontal: -space.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: corners.control,
  },
  selectedDay: { backgroundColor: palette.action.tint },
  slot: { height: TALLEST_BAR, justifyContent: 'flex-end' },
  bar: { width: 22, borderRadius: 6, backgroundColor: palette.border },
  earnedBar: { backgroundColor: `${palette.action.strong}80` },
  selectedBar: { backgroundColor: palette.action.strong },
}));
