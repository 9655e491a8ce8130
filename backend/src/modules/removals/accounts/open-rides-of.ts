import { type EntityManager, IsNull } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { ROW_LOCK } from '../../../infra/database/locks.ts';
import { ridesOpenTo } from '../../rides/find-ride.ts';
import { RideEntity } from '../../rides/ride.entity.ts';

export const hasChildAboard = ({ status }: RideEntity) => status === 'onboard';

/** A parent's or a driver's, earliest first. */
export function openRidesOf(
  tx: EntityManager,
  member: Member,
  { lock = false } = {},
): Promise<RideEntity[]> {
  return tx.find(RideEntity, {
    where: { ...ridesOpenTo(member), endedAt: IsNull() },
    order: { scheduledAt: 'ASC', createdAt: 'ASC' },
    lock: lock ? ROW_LOCK : undefined,
  });
}
