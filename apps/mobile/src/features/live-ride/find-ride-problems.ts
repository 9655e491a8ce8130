import { isDriverLate, type Ride, type TimelineEntry } from '@homebell/domain';
import { addMinutes, max } from 'date-fns';

const LATE_AFTER_MINUTES = 5;

export type RideProblem =
  'unpaid' | 'noDriver' | 'childAbsent' | 'veryLate' | 'late' | 'replacing' | 'replaced';

function findLateness(ride: Ride, now: Date): RideProblem[] {
  const isAwaited = ride.status === 'assigned' || ride.status === 'driverArriving';
  if (!isAwaited || !ride.promisedAt) return [];
  if (isDriverLate(ride, now)) return ['veryLate'];
  const expectedAt = max([now, ride.etaAt ?? now]);
  return expectedAt > addMinutes(ride.promisedAt, LATE_AFTER_MINUTES) ? ['late'] : [];
}

function findDriverChange({ status }: Ride, timeline: TimelineEntry[]): RideProblem[] {
  const driversSoFar = timeline.filter((entry) => entry.status === 'assigned').length;
  if (status === 'searching') return driversSoFar > 0 ? ['replacing'] : [];
  return isBeforePickup({ status }) && driversSoFar > 1 ? ['replaced'] : [];
}

/** A driver has taken the ride, and the child isn't in the car yet. */
export function isBeforePickup({ status }: Pick<Ride, 'status'>): boolean {
  return status === 'assigned' || status === 'driverArriving' || status === 'arrived';
}

/** What a parent should know or do about a ride. */
export function findRideProblems(ride: Ride, timeline: TimelineEntry[], now: Date): RideProblem[] {
  if (ride.status === 'pendingPayment') return ['unpaid'];
  if (ride.status === 'noDriver') return ['noDriver'];
  if (ride.cancelReason === 'childAbsent') return ['childAbsent'];
  return [...findDriverChange(ride, timeline), ...findLateness(ride, now)];
}
