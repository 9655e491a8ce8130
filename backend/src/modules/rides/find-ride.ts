import { type EntityManager, type FindOptionsWhere } from 'typeorm';
import { notFound } from '../../common/errors/api.error.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import type { Actor } from './actor.ts';
import { RideEntity } from './ride.entity.ts';

/** Parents and drivers reach their own rides. Agents and the server reach all. */
export function ridesOpenTo({ id, role }: Actor): FindOptionsWhere<RideEntity> {
  if (id === null || role === 'agent') return {};
  return role === 'parent' ? { parentId: id } : { driverId: id };
}

function required(ride: RideEntity | null): RideEntity {
  if (!ride) throw notFound('ride');
  return ride;
}

export async function findRide(tx: EntityManager, actor: Actor, id: string): Promise<RideEntity> {
  return required(await tx.findOneBy(RideEntity, { id, ...ridesOpenTo(actor) }));
}

/** Earliest first. Drivers and sweeps change rides too, so lock those that are to be changed. */
export function findRides(
  tx: EntityManager,
  where: FindOptionsWhere<RideEntity>,
  { lock = false } = {},
): Promise<RideEntity[]> {
  const order = { scheduledAt: 'ASC', createdAt: 'ASC' } as const;
  return tx.find(RideEntity, { where, order, lock: lock ? ROW_LOCK : undefined });
}

/** Every action on a ride starts here, so that actions on one ride take turns. */
export async function lockRide(tx: EntityManager, actor: Actor, id: string): Promise<RideEntity> {
  const where = { id, ...ridesOpenTo(actor) };
  return required(await tx.findOne(RideEntity, { where, lock: ROW_LOCK }));
}
