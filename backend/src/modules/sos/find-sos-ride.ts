import { LIVE_STATUSES } from '@homebell/domain';
import { isUUID } from 'class-validator';
import { type EntityManager, In, IsNull } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { ridesOpenTo } from '../rides/find-ride.ts';
import { RideEntity } from '../rides/ride.entity.ts';

export const wasOpenAt = ({ endedAt }: RideEntity, at: Date) => endedAt === null || at < endedAt;

/**
 * The ride that an SOS is about. If the phone names none, someone else's or one that was over,
 * it is the caller's one ride under way. Failing that, an ended ride still gives agents a lead.
 */
export async function findSosRide(
  tx: EntityManager,
  caller: Member,
  { rideId, at }: { rideId?: string; at: Date },
): Promise<RideEntity | null> {
  const own = ridesOpenTo(caller);
  const named = isUUID(rideId, 'loose')
    ? await tx.findOneBy(RideEntity, { ...own, id: rideId })
    : null;
  if (named && wasOpenAt(named, at)) return named;

  const underWay = { ...own, endedAt: IsNull(), status: In(LIVE_STATUSES) };
  const [only, another] = await tx.findBy(RideEntity, underWay);
  return only && !another ? only : named;
}
