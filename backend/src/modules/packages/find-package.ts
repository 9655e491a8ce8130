import type { SchoolRideType } from '@homebell/domain';
import { type EntityManager, type FindOptionsWhere, In } from 'typeorm';
import { notFound, refused } from '../../common/errors/api.error.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { RideEntity } from '../rides/ride.entity.ts';
import { PackageEntity } from './package.entity.ts';

export type SchoolRide = RideEntity & { type: SchoolRideType };

const PACKAGE_UNPAID = {
  code: 'packageUnpaid',
  message: "This package hasn't been paid for yet.",
};

/** Earliest first. Whoever changes packages holds the parent's account, so none is locked. */
export function findPackages(
  tx: EntityManager,
  where: FindOptionsWhere<PackageEntity>,
): Promise<PackageEntity[]> {
  const relations = { series: true, payment: true };
  return tx.find(PackageEntity, { where, relations, order: { startDate: 'ASC' } });
}

export async function findOwnPackage(
  tx: EntityManager,
  parentId: string,
  id: string,
): Promise<PackageEntity> {
  const [found] = await findPackages(tx, { id, parentId });
  if (!found) throw notFound('package');
  return found;
}

export async function findPaidPackage(
  tx: EntityManager,
  parentId: string,
  id: string,
): Promise<PackageEntity> {
  const found = await findOwnPackage(tx, parentId, id);
  if (found.status === 'pendingPayment') throw refused(PACKAGE_UNPAID);
  return found;
}

const isSchoolRide = (ride: RideEntity): ride is SchoolRide => ride.type !== 'quick';

/** Earliest first. Drivers and sweeps change rides too, so lock those that are to be changed. */
export async function ridesOfPackages(
  tx: EntityManager,
  packages: PackageEntity[],
  { lock = false } = {},
): Promise<SchoolRide[]> {
  const rides = await tx.find(RideEntity, {
    where: { packageId: In(packages.map(({ id }) => id)) },
    order: { scheduledAt: 'ASC', createdAt: 'ASC' },
    lock: lock ? ROW_LOCK : undefined,
  });
  return rides.filter(isSchoolRide);
}
