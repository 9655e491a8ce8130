import { randomUUID } from 'node:crypto';
import {
  BOOKING_NOTICE_MINUTES,
  checkClash,
  checkPickupTime,
  fareFor,
  fromWallTime,
  type QuickRideInput,
  type QuickRideQuote,
  searchWindowFor,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { enforce } from '../../common/errors/api.error.ts';
import { Config } from '../../config/config.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { lockActiveAccount } from '../accounts/lock-account.ts';
import { Area } from '../area/area.ts';
import { Roads } from '../area/roads/roads.ts';
import { TravelTimes } from '../area/travel-times/travel-times.ts';
import { findOwnChild } from '../children/find-own-child.ts';
import { Orders } from '../payments/orders.service.ts';
import { SYSTEM } from './actor.ts';
import { lockRide } from './find-ride.ts';
import { isReplacedBy } from './is-replaced-by.ts';
import { openRidesOfChild } from './open-rides.ts';
import { readStops } from './read-stops.ts';
import { type NewRide, RideWriter } from './ride-writer.service.ts';
import { RideEntity } from './ride.entity.ts';

@Injectable()
export class QuickRides {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly area: Area,
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
    private readonly orders: Orders,
    private readonly writer: RideWriter,
  ) {}

  async quote(parent: Member, input: QuickRideInput): Promise<QuickRideQuote> {
    const { ride, polyline } = await this.plan(this.db.manager, parent.id, input);
    return {
      fareMinor: ride.fareMinor,
      km: ride.km,
      polyline,
      scheduledAt: ride.scheduledAt.toISOString(),
      plannedEndAt: ride.plannedEndAt.toISOString(),
    };
  }

  /**
   * Makes an unpaid ride and its order, and gives the ride's id. Until the ride is paid for,
   * sending that id with other details replaces both.
   */
  order(parent: Member, { id = randomUUID(), ...input }: QuickRideInput): Promise<string> {
    return this.db.transaction(async (tx) => {
      await lockActiveAccount(tx, parent.id);
      const earlier = await tx.findOne(RideEntity, { where: { id }, lock: ROW_LOCK });
      if (earlier && !isReplacedBy(earlier, parent.id, input, this.area.timeZone)) return id;
      if (earlier) await this.discard(tx, earlier);

      const { ride } = await this.plan(tx, parent.id, input);
      const order = await this.orders.open(tx, {
        parentId: parent.id,
        rideId: id,
        description: `Quick ride, ${ride.km.toFixed(1)} km`,
        amountMinor: ride.fareMinor,
      });
      await this.writer.create(tx, [{ ...ride, id, orderId: order.id }], parent);
      return id;
    });
  }

  /** Opens the search for a ride that has just been paid for. */
  async start(tx: EntityManager, rideId: string): Promise<void> {
    const ride = await lockRide(tx, SYSTEM, rideId);
    const changes = searchWindowFor('quick', ride.scheduledAt, this.clock.now());
    await this.writer.changeStatus(tx, rideId, { to: 'searching', by: SYSTEM, changes });
  }

  private async discard(tx: EntityManager, { id, orderId }: RideEntity): Promise<void> {
    if (orderId) await this.orders.discard(tx, orderId);
    await tx.delete(RideEntity, id);
  }

  private async plan(tx: EntityManager, parentId: string, input: QuickRideInput) {
    const child = await findOwnChild(tx, parentId, input.childId);
    const stops = await readStops(tx, parentId, input.placeIds);

    const scheduledAt = this.pickupTimeFor(input.when);
    const route = await this.roads.route(stops);
    const ride: NewRide = {
      parentId,
      childId: child.id,
      type: 'quick',
      status: 'pendingPayment',
      stops,
      km: route.km,
      fareMinor: fareFor(this.config, route.km, stops.length - 2),
      scheduledAt,
      plannedEndAt: this.travelTimes.plannedEnd(route, scheduledAt),
      arriveBy: input.arriveBy,
      isUrgent: input.when === 'now',
    };
    const others = (await openRidesOfChild(tx, child.id)).filter(({ id }) => id !== input.id);
    enforce(checkClash(child.name, ride, others, this.area.timeZone));
    return { ride, polyline: route.polyline };
  }

  private pickupTimeFor(when: QuickRideInput['when']): Date {
    const now = this.clock.now();
    const { timeZone } = this.area;
    const pickupAt = when === 'now' ? now : fromWallTime(when, timeZone);
    const noticeMinutes = when === 'now' ? 0 : BOOKING_NOTICE_MINUTES;
    enforce(checkPickupTime(pickupAt, { now, timeZone, noticeMinutes }));
    return pickupAt;
  }
}
