import { findGap, pickupOf, promisedPickup, startDeadline } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Raw } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import { type RideChanges, RideEntity } from '../../rides/ride.entity.ts';
import { findRidesOfDriver } from '../offers/assignments.service.ts';
import { Drives } from '../reach/drives.service.ts';

const followsLostRide = (rideId: string) => `EXISTS (
  SELECT FROM rides later JOIN rides earlier ON earlier.id = later.follows_ride_id
  WHERE later.id = ${rideId}
    AND (earlier.status = 'cancelled' OR earlier.driver_id IS DISTINCT FROM later.driver_id)
)`;

/** A driver who loses one ride sets off for the next from somewhere else, and so at another time. */
@Injectable()
@RunsEvery({ seconds: 5 })
export class StartTimesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly drives: Drives,
    private readonly writer: RideWriter,
  ) {}

  run(): Promise<number> {
    const due = { id: Raw(followsLostRide), status: 'assigned' as const, endedAt: IsNull() };
    return sweepRows(this.db, RideEntity, due, async (tx, ride) => {
      const newStart = await this.planStart(tx, ride);
      await this.writer.amend(tx, ride, newStart ?? { followsRideId: null });
    });
  }

  /** Null if the driver is offline, or has no time or way to get there. */
  private async planStart(tx: EntityManager, ride: RideEntity): Promise<RideChanges | null> {
    const driver = ride.driverId ? await tx.findOneBy(DriverEntity, { id: ride.driverId }) : null;
    if (!driver?.position) return null;

    const others = (await findRidesOfDriver(tx, driver.id)).filter(({ id }) => id !== ride.id);
    const gap = findGap({ position: driver.position, rides: others }, ride, this.clock.now());
    const drive = gap && (await this.drives.between(gap.from, pickupOf(ride), gap.freeAt));
    if (!drive) return null;

    const startBy = startDeadline(promisedPickup(ride), drive.cautiousSeconds, gap.freeAt);
    return { startBy, followsRideId: gap.previous?.id ?? null, handBackAt: null };
  }
}
