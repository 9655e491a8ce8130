import type { CountedRide, SchoolRideType } from '@homebell/domain';
import { type EntityManager, In, IsNull } from 'typeorm';
import { findRides } from '../rides/find-ride.ts';
import { RideEntity } from '../rides/ride.entity.ts';
import type { PackageEntity } from './package.entity.ts';

export type SchoolRide = RideEntity & { type: SchoolRideType };

const isSchoolRide = (ride: RideEntity): ride is SchoolRide => ride.type !== 'quick';

const inAnyOf = (packages: PackageEntity[]) => ({ packageId: In(packages.map(({ id }) => id)) });

export async function ridesOfPackages(
  tx: EntityManager,
  packages: PackageEntity[],
  options?: { lock: boolean },
): Promise<SchoolRide[]> {
  return (await findRides(tx, inAnyOf(packages), options)).filter(isSchoolRide);
}

export async function openRidesOfPackages(
  tx: EntityManager,
  packages: PackageEntity[],
  options: { lock: boolean },
): Promise<SchoolRide[]> {
  const where = { ...inAnyOf(packages), endedAt: IsNull() };
  return (await findRides(tx, where, options)).filter(isSchoolRide);
}

/** Only what credits and refunds are counted from, which is far quicker to read than whole rides. */
export function countedRidesOf(
  tx: EntityManager,
  packages: PackageEntity[],
): Promise<(CountedRide & Pick<RideEntity, 'packageId'>)[]> {
  const select = { id: true, packageId: true, status: true, cancelFeeMinor: true };
  return tx.find(RideEntity, { select, where: inAnyOf(packages) });
}
