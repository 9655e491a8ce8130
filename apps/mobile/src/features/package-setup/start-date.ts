import {
  addLocalDays,
  BOOKING_NOTICE_MINUTES,
  earliestPickup,
  type PackageTimes,
  schoolDatesFrom,
  schoolLegOn,
  weekdayOf,
} from '@homebell/domain';
import type { SetupValues } from './setup-values.ts';

/**
 * The first date on which the package could start, and the one on which it will: the parent's
 * choice while that is still possible, and otherwise the first school day.
 */
export function chooseStartDate(
  values: Pick<SetupValues, 'weekdays' | 'period' | 'startDate'>,
  times: PackageTimes | null,
  clock: { now: Date; timeZone: string },
) {
  const soonest = earliestPickup({ ...clock, noticeMinutes: BOOKING_NOTICE_MINUTES });
  const missesFirstRide =
    values.weekdays.includes(weekdayOf(soonest.date)) &&
    (!times || schoolLegOn(times, soonest.date, 'schoolAm').time < soonest.time);
  const earliest = addLocalDays(soonest.date, missesFirstRide ? 1 : 0);

  const [firstSchoolDay = earliest] = schoolDatesFrom(earliest, values);
  const chosen = values.startDate;
  return { earliest, startDate: chosen && chosen >= earliest ? chosen : firstSchoolDay };
}
