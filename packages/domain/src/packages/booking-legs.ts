import { isBefore } from 'date-fns';
import type { Refusal } from '../api/api.types.ts';
import { overlaps, type PlannedSpan } from '../rides/clash.ts';
import { BOOKING_NOTICE_MINUTES, givesNotice } from '../rides/pickup-time.ts';
import { formatLocalDate, formatWallTime, toWallTime } from '../time/local-time.ts';
import { isDayOff } from './days-off.ts';
import type { DayRange } from './days-off.types.ts';
import type { SkipReason } from './statement.types.ts';
import type { SchoolLeg } from './times.types.ts';

export interface PlannedLeg extends SchoolLeg {
  scheduledAt: Date;
  plannedEndAt: Date;
}

interface ChildDiary {
  now: Date;
  noticeMinutes: number;
  daysOff: DayRange[];
  busy: PlannedSpan[];
}

export function findSkipReason(leg: PlannedLeg, diary: ChildDiary): SkipReason | null {
  if (isDayOff(leg.date, diary.daysOff)) return 'dayOff';
  if (!givesNotice(leg.scheduledAt, diary.noticeMinutes, diary.now)) return 'tooLate';
  return diary.busy.some((ride) => overlaps(ride, leg)) ? 'clash' : null;
}

export function checkFirstRide(legs: PlannedLeg[], daysOff: DayRange[], now: Date): Refusal | null {
  const first = legs.find(({ date }) => !isDayOff(date, daysOff));
  if (!first) {
    const message = 'Every school day in those dates is a day off. Choose a later start date.';
    return { code: 'noSchoolDay', message };
  }
  if (givesNotice(first.scheduledAt, BOOKING_NOTICE_MINUTES, now)) return null;
  const rule = `The first ride must be at least ${BOOKING_NOTICE_MINUTES} minutes away`;
  const message = `${rule}, and would be on ${formatWallTime(first)}. Choose a later start date.`;
  return { code: 'tooSoon', message };
}

/** Each day's ride home must leave after its ride to school is planned to end. */
export function checkSchoolDays(legs: PlannedLeg[], timeZone: string): Refusal | null {
  const ridesHome = legs.filter(({ type }) => type === 'schoolPm');
  const overrun = legs.find(
    ({ type, date, plannedEndAt }) =>
      type === 'schoolAm' &&
      ridesHome.some((home) => home.date === date && isBefore(home.scheduledAt, plannedEndAt)),
  );
  if (!overrun) return null;
  const day = formatLocalDate(overrun.date, 'EEEE');
  const arrival = toWallTime(overrun.plannedEndAt, timeZone).time;
  const message = `The ride home must come after the ride to school, which ends at about ${arrival} on ${day}s.`;
  return { code: 'homeBeforeSchool', message };
}
