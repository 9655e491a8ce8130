import {
  AWAITING_PICKUP_STATUSES,
  isDriverLate,
  LATE_NOTICE_MINUTES,
  type Ride,
  type TimelineEntry,
} from '@homebell/domain';
import { addMinutes, max } from 'date-fns';

export type RideProblem =
  | 'unpaid'
  | 'noDriver'
  | 'childAbsent'
  | 'distantDropOff'
  | 'veryLate'
  | 'late'
  | 'replacing'
  | 'replaced';

function findLateness(ride: Ride, now: Date): RideProblem[] {
  const isAwaited = ride.status === 'assigned' || ride.status === 'driverArriving';
  if (!isAwaited || !ride.promisedAt) return [];
  if (isDriverLate(ride, now)) return ['veryLate'];
  const expectedAt = max([now, ride.etaAt ?? now]);
  return expectedAt > addMinutes(ride.promisedAt, LATE_NOTICE_MINUTES) ? ['late'] : [];
}

function findDriverChange({ status }: Ride, timeline: TimelineEntry[]): RideProblem[] {
  const driversSoFar = timeline.filter((entry) => entry.status === 'assigned').length;
  if (status === 'searching') return driversSoFar > 0 ? ['replacing'] : [];
  return AWAITING_PICKUP_STATUSES.includes(status) && driversSoFar > 1 ? ['replaced'] : [];
}

/** A driver gives a reason only for a drop-off that is far from the destination. */
export function dropOffReason(timeline: TimelineEntry[]): string {
  return timeline.find(({ status, by }) => status === 'completed' && by === 'driver')?.note ?? '';
}

/** What a parent should know or do about a ride. */
export function findRideProblems(ride: Ride, timeline: TimelineEntry[], now: Date): RideProblem[] {
  if (ride.status === 'pendingPayment') return ['unpaid'];
  if (ride.status === 'noDriver') return ['noDriver'];
  if (ride.cancelReason === 'childAbsent') return ['childAbsent'];
  if (dropOffReason(timeline)) return ['distantDropOff'];
  return [...findLateness(ride, now), ...findDriverChange(ride, timeline)];
}
