import { addMinutes, fromUnixTime, getUnixTime } from 'date-fns';
import { secondsInMinute } from 'date-fns/constants';
import type { Refusal } from '../api/api.types.ts';
import {
  addLocalDays,
  formatWallTime,
  type Instant,
  type LocalTime,
  toWallTime,
  type WallTime,
} from '../time/local-time.ts';

export const FIRST_PICKUP: LocalTime = '05:00';
export const LAST_PICKUP: LocalTime = '21:00';
export const BOOKING_NOTICE_MINUTES = 30;

const OUTSIDE_HOURS: Refusal = {
  code: 'outsideHours',
  message: `Pickups run from ${FIRST_PICKUP} to ${LAST_PICKUP}.`,
};

export interface PickupLimits {
  now: Date;
  timeZone: string;
  noticeMinutes: number;
}

export interface TimeRefusal extends Refusal {
  /** The closest pickup that the rule allows. */
  nearest: WallTime;
}

export function isWithinPickupHours(time: LocalTime): boolean {
  return time >= FIRST_PICKUP && time <= LAST_PICKUP;
}

/** By whole seconds, so that a deadline of 06:30:00 holds until the clock shows 06:30:01. */
export function givesNotice(pickupAt: Date | Instant, minutes: number, now: Date): boolean {
  return getUnixTime(pickupAt) - getUnixTime(now) >= minutes * secondsInMinute;
}

/** The first whole minute that gives enough notice and falls within the hours. */
export function earliestPickup({ now, timeZone, noticeMinutes }: PickupLimits): WallTime {
  const wholeMinute = fromUnixTime(Math.ceil(getUnixTime(now) / secondsInMinute) * secondsInMinute);
  const { date, time } = toWallTime(addMinutes(wholeMinute, noticeMinutes), timeZone);
  if (isWithinPickupHours(time)) return { date, time };
  return { date: time > LAST_PICKUP ? addLocalDays(date, 1) : date, time: FIRST_PICKUP };
}

export function refuseTime(code: string, rule: string, nearest: WallTime): TimeRefusal {
  const message = `${rule} The nearest time that works is ${formatWallTime(nearest)}.`;
  return { code, message, nearest };
}

const nearestWithinHours = (time: LocalTime) => (time < FIRST_PICKUP ? FIRST_PICKUP : LAST_PICKUP);

/** For a time that repeats, and so has no date. */
export function checkPickupHours(time: LocalTime): Refusal | null {
  if (isWithinPickupHours(time)) return null;
  const nearest = `The nearest time that works is ${nearestWithinHours(time)}.`;
  return { ...OUTSIDE_HOURS, message: `${OUTSIDE_HOURS.message} ${nearest}` };
}

export function findBrokenPickupRule(pickupAt: Date, limits: PickupLimits): Refusal | null {
  if (!givesNotice(pickupAt, limits.noticeMinutes, limits.now)) {
    const message = `A pickup must be at least ${limits.noticeMinutes} minutes away.`;
    return { code: 'tooSoon', message };
  }
  return isWithinPickupHours(toWallTime(pickupAt, limits.timeZone).time) ? null : OUTSIDE_HOURS;
}

export function checkPickupTime(pickupAt: Date, limits: PickupLimits): TimeRefusal | null {
  const broken = findBrokenPickupRule(pickupAt, limits);
  if (!broken) return null;

  const earliest = earliestPickup(limits);
  const { date, time } = toWallTime(pickupAt, limits.timeZone);
  const isDayOpen = broken === OUTSIDE_HOURS && date >= earliest.date;
  const nearest = isDayOpen ? { date, time: nearestWithinHours(time) } : earliest;
  return refuseTime(broken.code, broken.message, nearest);
}
