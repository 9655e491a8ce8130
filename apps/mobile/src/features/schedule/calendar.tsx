import { formatLocalDate, type LocalDate, WEEKDAYS } from '@homebell/domain';
import {
  Button,
  corners,
  Icon,
  IconButton,
  Row,
  RowGroup,
  space,
  TARGET_SIZE,
  Text,
} from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TouchableRipple } from 'react-native-paper';
import { useToday } from '../../common/index.ts';
import { weekdayName } from '../../common/time/day-words.ts';
import { type CalendarSpan, mondaysOnPage, turnPage } from './calendar-pages.ts';
import { WeekRow } from './week-row.tsx';

const SWIPE_POINTS = 24;

interface CalendarProps {
  date: LocalDate;
  childId: string | undefined;
  onSelect: (date: LocalDate) => void;
}

/** A week strip that opens to a month. The arrows and a sideways swipe turn its page. */
export function Calendar({ date, childId, onSelect }: CalendarProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'schedule.calendar' });
  const today = useToday();
  const [span, setSpan] = useState<CalendarSpan>('week');
  const isMonth = span === 'month';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const month = formatLocalDate(date, isThisYear ? 'MMMM' : 'MMM yyyy');
  const turn = (pages: 1 | -1) => onSelect(turnPage(date, span, pages));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_POINTS, SWIPE_POINTS])
    .failOffsetY([-SWIPE_POINTS, SWIPE_POINTS])
    .onEnd(({ translationX }, wasFinished) => {
      if (wasFinished) turn(translationX < 0 ? 1 : -1);
    });

  return (
    <RowGroup>
      <View style={styles.calendar}>
        <Row gap="none">
          <TouchableRipple
            role="button"
            aria-label={t(`${span}.toggle`, { month })}
            aria-expanded={isMonth}
            borderless
            onPress={() => setSpan(isMonth ? 'week' : 'month')}
            style={styles.toggle}
          >
            <Row gap="xs">
              <Text variant="strong" numberOfLines={1} style={styles.month}>
                {month}
              </Text>
              <Icon name={isMonth ? 'chevron-up' : 'chevron-down'} ink="action" />
            </Row>
          </TouchableRipple>
          {date !== today && (
            <Button kind="text" label={t('today')} onPress={() => onSelect(today)} />
          )}
          <IconButton icon="chevron-left" label={t(`${span}.previous`)} onPress={() => turn(-1)} />
          <IconButton icon="chevron-right" label={t(`${span}.next`)} onPress={() => turn(1)} />
        </Row>
        <Row gap="none" aria-hidden>
          {WEEKDAYS.map((day) => (
            <Text
              key={day}
              variant="small"
              ink="quiet"
              align="center"
              maxFontSizeMultiplier={1.4}
              grow
            >
              {weekdayName(day, 'EEE')}
            </Text>
          ))}
        </Row>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false}>
            {mondaysOnPage(date, span).map((monday) => (
              <WeekRow
                key={monday}
                monday={monday}
                childId={childId}
                today={today}
                selected={date}
                onSelect={onSelect}
              />
            ))}
          </View>
        </GestureDetector>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: space.xs },
  toggle: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE + 2,
    paddingLeft: space.md,
    borderRadius: corners.control,
  },
  month: { flexShrink: 1 },
});
