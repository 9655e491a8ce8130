import type { RideStatus } from '@homebell/domain';
import { type EntityManager, In, IsNull } from 'typeorm';
import { refused } from '../../common/errors/api.error.ts';
import { RideEntity } from './ride.entity.ts';

/** Refuses a driver who has a ride in any of these statuses. */
export async function requireNotDriving(
  tx: EntityManager,
  driverId: string,
  statuses: RideStatus[],
): Promise<void> {
  if (await tx.existsBy(RideEntity, { driverId, endedAt: IsNull(), status: In(statuses) })) {
    throw refused({ code: 'rideUnderWay', message: "Finish the ride that you're on first." });
  }
}
