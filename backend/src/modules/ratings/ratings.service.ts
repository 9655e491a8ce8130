import { checkRatable, type RatingInput } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { enforce, refused } from '../../common/errors/api.error.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { DriverEntity } from '../drivers/driver.entity.ts';
import { lockDriver } from '../drivers/lock-driver.ts';
import { findRide } from '../rides/find-ride.ts';
import { RatingEntity } from './rating.entity.ts';

const ALREADY_RATED = { code: 'alreadyRated', message: "You've already rated this ride." };
const DRIVER_GONE = { code: 'driverGone', message: 'This driver has left Homebell.' };

@Injectable()
export class Ratings {
  constructor(
    private readonly db: DataSource,
    private readonly events: EventBus,
  ) {}

  async find(viewer: Member, rideId: string): Promise<RatingEntity | null> {
    const ride = await findRide(this.db.manager, viewer, rideId);
    return this.db.manager.findOneBy(RatingEntity, { rideId: ride.id });
  }

  /** Ratings take turns on their driver, so the totals count each exactly once. */
  give(parent: Member, rideId: string, { stars, comment }: RatingInput): Promise<RatingEntity> {
    return this.db.transaction(async (tx) => {
      const ride = await findRide(tx, parent, rideId);
      enforce(checkRatable(ride));
      const driver = ride.driverId && (await lockDriver(tx, ride.driverId));
      if (!driver) throw refused(DRIVER_GONE);
      if (await tx.existsBy(RatingEntity, { rideId })) throw refused(ALREADY_RATED);

      const between = { rideId, parentId: parent.id, driverId: driver.id };
      const rating = { ...between, stars, comment: comment || null };
      await tx.insert(RatingEntity, rating);
      await tx.update(DriverEntity, driver.id, {
        starsTotal: driver.starsTotal + stars,
        ratingCount: driver.ratingCount + 1,
      });
      await this.events.refreshUser(tx, driver.id, 'driver');
      return rating;
    });
  }
}
