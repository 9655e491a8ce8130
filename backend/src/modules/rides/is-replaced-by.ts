import { isDeepStrictEqual } from 'node:util';
import { type QuickRideInput, toWallTime } from '@homebell/domain';
import type { RideEntity } from './ride.entity.ts';

/** Whether an order under this ride's id takes its place. If not, the order is only a retry. */
export function isReplacedBy(
  ride: RideEntity,
  parentId: string,
  { childId, placeIds, when, arriveBy }: QuickRideInput,
  timeZone: string,
): boolean {
  if (ride.parentId !== parentId) return false;
  if (ride.status !== 'pendingPayment') return ride.cancelReason === 'unpaid';

  const { date, time } = toWallTime(ride.scheduledAt, timeZone);
  const isSameTime =
    when === 'now' ? ride.isUrgent : !ride.isUrgent && when.date === date && when.time === time;
  const stopIds = ride.stops.map(({ placeId }) => placeId);
  const isSameRide = childId === ride.childId && isDeepStrictEqual(placeIds, stopIds);
  return !(isSameRide && isSameTime && (arriveBy ?? null) === ride.arriveBy);
}
