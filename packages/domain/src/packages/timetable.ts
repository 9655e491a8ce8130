import type { Refusal } from '../api/api.types.ts';
import { checkPickupHours } from '../rides/pickup-time.ts';
import { type LocalDate, weekdayOf } from '../time/local-time.ts';
import type {
  LegTimes,
  PackageTimes,
  SchoolLeg,
  SchoolRideType,
  TimesChange,
  Timetable,
} from './times.types.ts';

const FIELDS = {
  schoolAm: { pickup: 'amTime', arrival: 'amArriveBy' },
  schoolPm: { pickup: 'pmTime', arrival: 'pmArriveBy' },
} as const satisfies Record<SchoolRideType, Record<string, keyof LegTimes>>;

export function timesOn(timetable: Timetable, date: LocalDate): TimesChange {
  return timetable.find(({ fromDate }) => fromDate <= date) ?? timetable[0];
}

/** A change replaces whatever was planned from its date on. */
export function withTimesChange(timetable: Timetable, change: TimesChange): Timetable {
  return [change, ...timetable.filter(({ fromDate }) => fromDate < change.fromDate)];
}

export function schoolLegOn(times: PackageTimes, date: LocalDate, type: SchoolRideType): SchoolLeg {
  const { pickup, arrival } = FIELDS[type];
  const own = times.dayTimes?.find(({ weekday }) => weekday === weekdayOf(date));
  if (own?.[pickup]) return { type, date, time: own[pickup], arriveBy: own[arrival] ?? null };
  return { type, date, time: times[pickup], arriveBy: times[arrival] ?? null };
}

export function checkPackageHours(times: PackageTimes): Refusal | null {
  const pickups = [times, ...(times.dayTimes ?? [])].flatMap((day) => [day.amTime, day.pmTime]);
  return pickups.map((time) => (time ? checkPickupHours(time) : null)).find(Boolean) ?? null;
}
