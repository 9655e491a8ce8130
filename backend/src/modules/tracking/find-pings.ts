import type { Ping } from '@homebell/domain';
import type { EntityManager } from 'typeorm';
import type { RideEntity } from '../rides/ride.entity.ts';
import { PingEntity } from './ping.entity.ts';

/** The pings of a ride's last driver, oldest first, believable or not. */
export async function findPings(tx: EntityManager, { id, driverId }: RideEntity): Promise<Ping[]> {
  if (!driverId) return [];
  const pings = await tx.find(PingEntity, {
    where: { rideId: id, driverId },
    order: { at: 'ASC' },
  });
  return pings.map(({ lat, lng, at, accuracyM }) => ({
    lat,
    lng,
    at: at.toISOString(),
    accuracyM: accuracyM ?? undefined,
  }));
}
