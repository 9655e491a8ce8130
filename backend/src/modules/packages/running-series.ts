import { type EntityManager, type FindOptionsWhere, In } from 'typeorm';
import { refused } from '../../common/errors/api.error.ts';
import { PackageEntity } from './package.entity.ts';
import type { SeriesEntity } from './series.entity.ts';

export const PACKAGE_ENDED = {
  code: 'packageEnded',
  message: 'This package has ended. Set up a new one to ride again.',
};

export const NOT_ENDED: FindOptionsWhere<PackageEntity> = {
  status: In(['pendingPayment', 'active']),
};

/** A series runs until it has stopped renewing and its last period has ended. */
function isAnyRunning(tx: EntityManager, series: FindOptionsWhere<SeriesEntity>) {
  return tx.existsBy(PackageEntity, [
    { series, ...NOT_ENDED },
    { series: { ...series, renews: true } },
  ]);
}

export async function runningPackageUsesPlace(tx: EntityManager, id: string): Promise<boolean> {
  return (await isAnyRunning(tx, { homePlaceId: id })) || isAnyRunning(tx, { schoolPlaceId: id });
}

export async function requireRunningSeries(tx: EntityManager, series: SeriesEntity): Promise<void> {
  const isRunning = series.renews || (await isAnyRunning(tx, { id: series.id }));
  if (!isRunning) throw refused(PACKAGE_ENDED);
}
