import { findGap, latestPickup, type LatLng, type Refusal } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { type EntityManager, IsNull } from 'typeorm';
import { Config } from '../../../config/config.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { driverFound } from '../notices/parent-notices.ts';
import { RideNotices } from '../notices/ride-notices.service.ts';
import { Reach } from '../reach/reach.service.ts';

export const CLASH = { code: 'clash', message: 'This ride clashes with another of yours.' };
const OUT_OF_REACH = { code: 'outOfReach', message: "You're now too far from this pickup." };

export function findRidesOfDriver(tx: EntityManager, driverId: string): Promise<RideEntity[]> {
  return tx.findBy(RideEntity, { driverId, endedAt: IsNull() });
}

@Injectable()
export class Assignments {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly reach: Reach,
    private readonly writer: RideWriter,
    private readonly notices: RideNotices,
  ) {}

  /**
   * Gives a locked ride to a locked driver, or says why not. The fit is worked out afresh, since
   * the driver may have moved, fallen behind or taken another ride since the offer was made.
   */
  async assignIfItFits(
    tx: EntityManager,
    ride: RideEntity,
    { id: driverId, position }: { id: string; position: LatLng },
  ): Promise<Refusal | null> {
    const now = this.clock.now();
    const gap = findGap({ position, rides: await findRidesOfDriver(tx, driverId) }, ride, now);
    if (!gap) return CLASH;
    const approach = await this.reach.approach(gap, ride);
    // The minutes that a driver takes to answer may make the pickup a little late, but no more.
    const latestAt = latestPickup({ ...ride, isUrgent: true }, now);
    if (!approach || approach.pickupAt > latestAt) return OUT_OF_REACH;
    const followsAnotherRide = gap.freeAt > now;
    if (followsAnotherRide && approach.pickupAt > latestPickup(ride, now)) return CLASH;

    if (gap.next) {
      const startBy = await this.reach.onwardStart(ride, approach, gap.next);
      if (!startBy) return CLASH;
      await this.writer.amend(tx, gap.next, { startBy, followsRideId: ride.id, handBackAt: null });
    }
    const assigned = await this.writer.changeStatus(tx, ride.id, {
      to: 'assigned',
      by: { id: driverId, role: 'driver' },
      changes: {
        driverId,
        promisedAt: approach.pickupAt,
        etaAt: approach.pickupAt,
        startBy: approach.startBy,
        followsRideId: gap.previous?.id ?? null,
        driverSharePercent: this.config.driverSharePercent,
      },
    });
    await this.notices.tellParent(tx, assigned, driverFound);
    return null;
  }
}
