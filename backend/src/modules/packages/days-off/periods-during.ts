import type { DayRange } from '@homebell/domain';
import { type EntityManager, In, LessThanOrEqual, MoreThanOrEqual } from 'typeorm';
import { findPackages } from '../find-package.ts';
import type { PackageEntity } from '../package.entity.ts';

/** These children's active packages that have any of these days. */
export function findPeriodsDuring(
  tx: EntityManager,
  parentId: string,
  { childIds, fromDate, toDate }: DayRange & { childIds: string[] },
): Promise<PackageEntity[]> {
  return findPackages(tx, {
    parentId,
    status: 'active',
    series: { childId: In(childIds) },
    startDate: LessThanOrEqual(toDate),
    endDate: MoreThanOrEqual(fromDate),
  });
}
