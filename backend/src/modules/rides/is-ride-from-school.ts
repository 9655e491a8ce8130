import { destinationOf, pickupOf } from '@homebell/domain';
import { type EntityManager, LessThan } from 'typeorm';
import { ChildEntity } from '../children/child.entity.ts';
import { RideEntity } from './ride.entity.ts';

/**
 * A package's ride home, or a quick ride that collects the child from school: the one on their
 * record, which is optional, or the one that their package last went to.
 */
export async function isRideFromSchool(tx: EntityManager, ride: RideEntity): Promise<boolean> {
  const { type, childId, scheduledAt } = ride;
  if (type !== 'quick' || !childId) return type === 'schoolPm';

  const { placeId } = pickupOf(ride);
  if (await tx.existsBy(ChildEntity, { id: childId, schoolPlaceId: placeId })) return true;
  const lastToSchool = await tx.findOne(RideEntity, {
    where: { childId, type: 'schoolAm', scheduledAt: LessThan(scheduledAt) },
    order: { scheduledAt: 'DESC' },
  });
  return lastToSchool !== null && destinationOf(lastToSchool).placeId === placeId;
}
