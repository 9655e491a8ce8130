import { isAtStop, type LatLng } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { DataSource } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { Alerts } from '../../alerts/alerts.service.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { findRide } from '../../rides/find-ride.ts';
import { findLatestOffer } from '../offers/find-offer.ts';

const OF_CONCERN_FOR_HOURS = 24;

/**
 * A ride can be cancelled or handed back while its driver has no signal. A pickup that arrives
 * afterwards is refused, yet the child may well be in the car, so support must find out.
 */
@Injectable()
export class StrayPickups {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly alerts: Alerts,
  ) {}

  async alertIfStray(driverId: string, rideId: string, tap: LatLng): Promise<void> {
    await this.db.transaction(async (tx) => {
      const offer = await findLatestOffer(tx, driverId, rideId);
      if (!offer || offer.pickupAt < subHours(this.clock.now(), OF_CONCERN_FOR_HOURS)) return;

      const { status, stops } = await findRide(tx, SYSTEM, rideId);
      const [pickup] = stops;
      const hasLostRide =
        offer.state === 'handedBack' || (offer.state === 'accepted' && status === 'cancelled');
      if (hasLostRide && pickup && isAtStop(tap, pickup)) {
        await this.alerts.raise(tx, rideId, 'strayPickup');
      }
    });
  }
}
