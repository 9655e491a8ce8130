import { destinationOf, pickupOf, startOfLocalDay, toWallTime } from '@homebell/domain';
import { type EntityManager, In, MoreThanOrEqual } from 'typeorm';
import { isRideFromSchool } from './is-ride-from-school.ts';
import { RideEntity } from './ride.entity.ts';

const isWayBackFrom = (outward: RideEntity, ride: RideEntity) =>
  outward.childId === ride.childId &&
  outward.scheduledAt <= ride.scheduledAt &&
  destinationOf(outward).placeId === pickupOf(ride).placeId;

/** Whether any of these is today's ride home for a child who has already been taken to school. */
export async function cancellingStrandsChild(
  tx: EntityManager,
  rides: RideEntity[],
  now: Date,
  timeZone: string,
): Promise<boolean> {
  const today = toWallTime(now, timeZone).date;
  const todays = rides.filter((ride) => toWallTime(ride.scheduledAt, timeZone).date === today);
  if (todays.length === 0) return false;

  const taken = await tx.findBy(RideEntity, {
    childId: In(todays.flatMap(({ childId }) => childId ?? [])),
    status: In(['onboard', 'completed']),
    scheduledAt: MoreThanOrEqual(startOfLocalDay(today, timeZone)),
  });
  const waysBack = todays.filter((ride) => taken.some((outward) => isWayBackFrom(outward, ride)));
  for (const ride of waysBack) {
    if (await isRideFromSchool(tx, ride)) return true;
  }
  return false;
}
