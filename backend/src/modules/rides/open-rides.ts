import { type EntityManager, IsNull } from 'typeorm';
import { RideEntity } from './ride.entity.ts';

const FIELDS = {
  id: true,
  packageId: true,
  type: true,
  status: true,
  scheduledAt: true,
  plannedEndAt: true,
  stops: true,
};

export type OpenRide = Pick<RideEntity, keyof typeof FIELDS>;

/** The rides that a child's new or moved ride must not overlap. */
export function openRidesOfChild(tx: EntityManager, childId: string): Promise<OpenRide[]> {
  return tx.find(RideEntity, { select: FIELDS, where: { childId, endedAt: IsNull() } });
}
