import { addMinutes, isBefore, subMinutes } from 'date-fns';
import type { Refusal } from '../api/api.types.ts';
import { percentOf } from '../money/fare.ts';
import type { Instant } from '../time/local-time.ts';
import { givesNotice } from './pickup-time.ts';
import type { RideStatus, Stop } from './ride.types.ts';

export const FREE_CHANGE_MINUTES = 60;
export const LATE_FEE_PERCENT = 20;
export const DRIVER_LATE_MINUTES = 10;

interface CancellableRide {
  status: RideStatus;
  scheduledAt: Date | Instant;
  promisedAt: Date | Instant | null;
  fareMinor: number;
  stops: Stop[];
}

/** What cancelling one ride, or several at once, would do right now. */
export interface CancellationCost {
  feeMinor: number;
  refundMinor: number;
  credits: number;
  /** It takes away today's ride home from a child who has been taken to school. */
  strandsChild: boolean;
}

export interface CancellationConsent {
  /** The fee that the parent was shown. If it has changed since, nothing is cancelled. */
  expectedFeeMinor?: number;
}

/** The last moment at which a ride can be moved, or cancelled free. */
export function freeChangeDeadline(scheduledAt: Date | Instant): Date {
  return subMinutes(scheduledAt, FREE_CHANGE_MINUTES);
}

export function isFreeToChange(scheduledAt: Date | Instant, now: Date): boolean {
  return givesNotice(scheduledAt, FREE_CHANGE_MINUTES, now);
}

export function lateFeeFor(fareMinor: number): number {
  return percentOf(fareMinor, LATE_FEE_PERCENT);
}

/** A driver who has arrived is judged on that arrival, however long they have waited since. */
export function isDriverLate(ride: CancellableRide, now: Date): boolean {
  if (!ride.promisedAt) return false;
  const reachedAt = ride.stops[0]?.arrivedAt ?? now;
  return !isBefore(reachedAt, addMinutes(ride.promisedAt, DRIVER_LATE_MINUTES));
}

/** The fee when the parent cancels. */
export function cancellationFee(ride: CancellableRide, now: Date): number {
  const isEarlyEnough = isFreeToChange(ride.scheduledAt, now);
  const isFree = ride.status === 'pendingPayment' || isEarlyEnough || isDriverLate(ride, now);
  return isFree ? 0 : lateFeeFor(ride.fareMinor);
}

export function checkConsent(consent: CancellationConsent, feeMinor: number): Refusal | null {
  if ((consent.expectedFeeMinor ?? feeMinor) === feeMinor) return null;
  const message = 'The cost of cancelling has changed. Check it and confirm again.';
  return { code: 'costChanged', message };
}
