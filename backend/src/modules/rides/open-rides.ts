import { type EntityManager, IsNull } from 'typeorm';
import { RideEntity } from './ride.entity.ts';

/** The rides that a child's new or moved ride must not overlap. */
export function openRidesOfChild(tx: EntityManager, childId: string): Promise<RideEntity[]> {
  return tx.findBy(RideEntity, { childId, endedAt: IsNull() });
}
