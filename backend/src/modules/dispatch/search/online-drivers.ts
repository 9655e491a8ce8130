import type { DriverPlan, LatLng, LocalDate, TimedRide } from '@homebell/domain';
import type { EntityManager } from 'typeorm';
import { TIMED_RIDE_COLUMNS } from './waiting-rides.ts';

export interface OnlineDriver extends DriverPlan {
  id: string;
}

/**
 * Everyone who may be offered a ride. An unanswered offer counts among a driver's rides,
 * so that a driver can always accept all that they are shown.
 */
export async function findOnlineDrivers(
  tx: EntityManager,
  today: LocalDate,
): Promise<Map<string, OnlineDriver>> {
  const online = await tx.query<{ id: string; position: LatLng }[]>(
    `SELECT id, position FROM drivers
     WHERE online AND position IS NOT NULL
       AND verification_status = 'approved' AND licence_expiry > $1`,
    [today],
  );
  const drivers = new Map<string, OnlineDriver>();
  for (const { id, position } of online) drivers.set(id, { id, position, rides: [] });

  // One statement, so that an offer which is being accepted is seen in one half or the other.
  const rides = await tx.query<(TimedRide & { driverId: string })[]>(
    `SELECT driver_id AS "driverId", promised_at AS "promisedAt", ${TIMED_RIDE_COLUMNS}
     FROM rides WHERE ended_at IS NULL AND driver_id IS NOT NULL
     UNION ALL
     SELECT offers.driver_id, offers.pickup_at, ${TIMED_RIDE_COLUMNS}
     FROM offers JOIN rides ON rides.id = offers.ride_id
     WHERE offers.state = 'open' AND rides.status = 'searching' AND rides.ended_at IS NULL`,
  );
  for (const ride of rides) drivers.get(ride.driverId)?.rides.push(ride);
  return drivers;
}
