import { BOOKING_NOTICE_MINUTES, givesNotice } from '../rides/pickup-time.ts';
import {
  addLocalDays,
  fromWallTime,
  type LocalDate,
  type LocalTime,
  toWallTime,
} from '../time/local-time.ts';
import { isDayOff } from './days-off.ts';
import type { DayRange } from './days-off.types.ts';
import { daysInPeriod, schoolLegsFrom, type SchoolPattern } from './periods.ts';

export const RENEWAL_LEAD_DAYS = 3;
const RENEWAL_TIME: LocalTime = '12:00';

/** Periods follow each other without a gap, whether or not each is bought. */
interface RenewingPattern extends SchoolPattern {
  /** The first period that renewal has neither bought nor passed over. */
  nextStartDate: LocalDate;
}

export interface SchoolCalendar {
  now: Date;
  timeZone: string;
  daysOff: DayRange[];
}

export function renewalTimeFor(startDate: LocalDate, timeZone: string): Date {
  const date = addLocalDays(startDate, -RENEWAL_LEAD_DAYS);
  return fromWallTime({ date, time: RENEWAL_TIME }, timeZone);
}

/** The first noon after `now`. */
export function nextRenewalTry(now: Date, timeZone: string): Date {
  const today = toWallTime(now, timeZone);
  const date = today.time < RENEWAL_TIME ? today.date : addLocalDays(today.date, 1);
  return fromWallTime({ date, time: RENEWAL_TIME }, timeZone);
}

function hasRideLeft(startDate: LocalDate, pattern: SchoolPattern, calendar: SchoolCalendar) {
  const { now, timeZone, daysOff } = calendar;
  return schoolLegsFrom(startDate, pattern)
    .filter(({ date }) => !isDayOff(date, daysOff))
    .some((leg) => givesNotice(fromWallTime(leg, timeZone), BOOKING_NOTICE_MINUTES, now));
}

/** The start of the next period that is worth buying. */
export function findNextPeriod(series: RenewingPattern, calendar: SchoolCalendar): LocalDate {
  let startDate = series.nextStartDate;
  while (!hasRideLeft(startDate, series, calendar)) {
    startDate = addLocalDays(startDate, daysInPeriod(series.period));
  }
  return startDate;
}

/** The same, but a period is passed over only once its own renewal time has come. */
export function findDuePeriod(series: RenewingPattern, calendar: SchoolCalendar): LocalDate {
  const worthBuying = findNextPeriod(series, calendar);
  let startDate = series.nextStartDate;
  while (startDate < worthBuying && renewalTimeFor(startDate, calendar.timeZone) <= calendar.now) {
    startDate = addLocalDays(startDate, daysInPeriod(series.period));
  }
  return startDate;
}

/**
 * The start of a period that renewal passed over, and that has a ride in it after all.
 * Renewal runs less than a period ahead, so only the last two can still have days to come.
 */
export function findSkippedPeriod(
  series: RenewingPattern & { firstStartDate: LocalDate },
  boughtStartDates: LocalDate[],
  calendar: SchoolCalendar,
): LocalDate | undefined {
  return [2, 1]
    .map((periods) => addLocalDays(series.nextStartDate, -periods * daysInPeriod(series.period)))
    .filter((start) => start > series.firstStartDate && !boughtStartDates.includes(start))
    .find((start) => hasRideLeft(start, series, calendar));
}
