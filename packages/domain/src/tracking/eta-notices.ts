import { addMilliseconds, differenceInMilliseconds, max, minutesToMilliseconds } from 'date-fns';
import type { RideStatus } from '../rides/ride.types.ts';

const ARRIVING_MINUTES = 2;
export const LATE_NOTICE_MINUTES = 5;

export type EtaNotice = 'arriving' | 'late';

interface RideTimes {
  status: RideStatus;
  scheduledAt: Date;
  promisedAt: Date | null;
  plannedEndAt: Date;
  etaAt: Date | null;
}

/** An ETA in the past comes from an old ping, and says nothing about where the car is now. */
function isArriving({ status, etaAt }: RideTimes, now: Date): boolean {
  if (status !== 'driverArriving' || !etaAt || etaAt < now) return false;
  return differenceInMilliseconds(etaAt, now) <= minutesToMilliseconds(ARRIVING_MINUTES);
}

/** The promised pickup or, with the child aboard, that plus the ride's planned length. */
function dueAt({ status, scheduledAt, promisedAt, plannedEndAt }: RideTimes): Date {
  const plannedMs = status === 'onboard' ? differenceInMilliseconds(plannedEndAt, scheduledAt) : 0;
  return addMilliseconds(promisedAt ?? scheduledAt, plannedMs);
}

function isLate(ride: RideTimes, now: Date): boolean {
  if (ride.status === 'arrived') return false;
  const expectedAt = max([ride.etaAt ?? now, now]);
  return (
    differenceInMilliseconds(expectedAt, dueAt(ride)) > minutesToMilliseconds(LATE_NOTICE_MINUTES)
  );
}

/** What the parent of an open ride that has a driver should have been told by now. */
export function dueEtaNotices(ride: RideTimes, now: Date): EtaNotice[] {
  const due: EtaNotice[] = [];
  if (isLate(ride, now)) due.push('late');
  if (isArriving(ride, now)) due.push('arriving');
  return due;
}
