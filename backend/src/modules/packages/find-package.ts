import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { notFound, refused } from '../../common/errors/api.error.ts';
import { PackageEntity } from './package.entity.ts';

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
