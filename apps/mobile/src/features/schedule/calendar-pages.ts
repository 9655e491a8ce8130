import { addLocalDays, type LocalDate, mondayOf } from '@homebell/domain';
import {
  addMonths,
  eachWeekOfInterval,
  endOfMonth,
  format,
  parseISO,
  startOfMonth,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

export type CalendarSpan = 'week' | 'month';

const toLocalDate = (day: Date): LocalDate => format(day, 'yyyy-MM-dd');

/** The Monday of each row on the page that holds `date`. */
export function mondaysOnPage(date: LocalDate, span: CalendarSpan): LocalDate[] {
  if (span === 'week') return [mondayOf(date)];
  const month = { start: startOfMonth(parseISO(date)), end: endOfMonth(parseISO(date)) };
  return eachWeekOfInterval(month, { weekStartsOn: 1 }).map(toLocalDate);
}

/** The same day on the next page, or on the one before. */
export function turnPage(date: LocalDate, span: CalendarSpan, pages: 1 | -1): LocalDate {
  if (span === 'week') return addLocalDays(date, pages * daysInWeek);
  return toLocalDate(addMonths(parseISO(date), pages));
}
