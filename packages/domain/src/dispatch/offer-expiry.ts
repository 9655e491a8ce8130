import { addSeconds, min } from 'date-fns';
import type { RideType } from '../rides/ride.types.ts';

const QUICK_OFFER_SECONDS = 30;
const SCHOOL_OFFER_SECONDS = 60;
const PREVIOUS_DRIVER_OFFER_SECONDS = 180;

/** So many offers left unanswered, one after another, take a driver offline. */
export const MAX_LAPSES_IN_A_ROW = 3;

function offerSeconds(type: RideType, isPreviousDriver: boolean): number {
  if (type === 'quick') return QUICK_OFFER_SECONDS;
  return isPreviousDriver ? PREVIOUS_DRIVER_OFFER_SECONDS : SCHOOL_OFFER_SECONDS;
}

/** An offer never outlasts its search. */
export function offerExpiry(
  ride: { type: RideType; searchUntil: Date },
  isPreviousDriver: boolean,
  now: Date,
): Date {
  return min([addSeconds(now, offerSeconds(ride.type, isPreviousDriver)), ride.searchUntil]);
}
