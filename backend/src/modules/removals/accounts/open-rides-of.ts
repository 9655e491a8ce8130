import { type EntityManager, IsNull } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { findRides, ridesOpenTo } from '../../rides/find-ride.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';

export const hasChildAboard = ({ status }: RideEntity) => status === 'onboard';

/** A parent's or a driver's, earliest first. */
export function openRidesOf(
  tx: EntityManager,
  member: Member,
  options?: { lock: boolean },
): Promise<RideEntity[]> {
  return findRides(tx, { ...ridesOpenTo(member), endedAt: IsNull() }, options);
}
