import type { DaysOff, LocalDate } from '@homebell/domain';
import { describeDates } from '../../common/time/day-words.ts';

/** Days off can last a year, so those that end in another year name it. */
export function describeDaysOff(
  { fromDate, toDate }: Pick<DaysOff, 'fromDate' | 'toDate'>,
  today: LocalDate,
): string {
  const endsThisYear = toDate.slice(0, 4) === today.slice(0, 4);
  return describeDates(fromDate, toDate, endsThisYear ? undefined : 'd MMM yyyy');
}
