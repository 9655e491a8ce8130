import {
  addLocalDays,
  formatLocalDate,
  type LocalDate,
  type Weekday,
  WEEKDAYS,
} from '@homebell/domain';
import { t } from 'i18next';

const A_MONDAY = '2024-01-01';

/** "Wednesday", or by any other date-fns pattern. */
export function weekdayName(weekday: Weekday, pattern = 'EEEE'): string {
  return formatLocalDate(addLocalDays(A_MONDAY, weekday - 1), pattern);
}

/** "Mon, Wed, Fri", or "Mon to Fri" for days in a row. */
export function describeWeekdays(weekdays: Weekday[]): string {
  const names = WEEKDAYS.filter((day) => weekdays.includes(day)).map((day) =>
    weekdayName(day, 'EEE'),
  );
  const isUnbroken = Math.max(...weekdays) - Math.min(...weekdays) === names.length - 1;
  if (names.length < 3 || !isUnbroken) return names.join(', ');
  return t('times.range', { from: names[0], to: names.at(-1) });
}

/** "Mon 15 Mar to Sun 21 Mar", or the one date where both are the same. */
export function describeDates(first: LocalDate, last: LocalDate, pattern?: string): string {
  const [from, to] = [formatLocalDate(first, pattern), formatLocalDate(last, pattern)];
  return first === last ? from : t('times.range', { from, to });
}
