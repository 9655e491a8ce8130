import { addLocalDays, formatLocalDate, type LocalDate, type Weekday } from '@homebell/domain';
import { t } from 'i18next';

const A_MONDAY = '2024-01-01';

/** "Wednesday", or by any other date-fns pattern. */
export function weekdayName(weekday: Weekday, pattern = 'EEEE'): string {
  return formatLocalDate(addLocalDays(A_MONDAY, weekday - 1), pattern);
}

/** "Mon, Wed, Fri", or "Mon to Fri" for days in a row. The days come in order. */
export function describeWeekdays(weekdays: Weekday[]): string {
  const shortName = (day: Weekday) => weekdayName(day, 'EEE');
  const [first, last] = [weekdays[0], weekdays.at(-1)];
  const isRun = first && last && weekdays.length > 2 && last - first === weekdays.length - 1;
  if (isRun) return t('times.range', { from: shortName(first), to: shortName(last) });
  return weekdays.map(shortName).join(', ');
}

/** "Mon 15 Mar to Sun 21 Mar", or the one date where both are the same. */
export function describeDates(first: LocalDate, last: LocalDate, pattern?: string): string {
  const [from, to] = [formatLocalDate(first, pattern), formatLocalDate(last, pattern)];
  return first === last ? from : t('times.range', { from, to });
}
