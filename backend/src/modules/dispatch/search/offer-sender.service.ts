import { offerExpiry, toWallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { Area } from '../../area/area.ts';
import { type Notice, Notifier } from '../../notifications/notifier.service.ts';
import type { Match } from './driver-chooser.service.ts';

/**
 * Leaves out a ride that has ended, or a driver who has gone offline, since the round began.
 * It needs no locks: accepting checks everything again, and the sweep closes a spent offer.
 */
const INSERT_OFFERS = `
  INSERT INTO offers (state, ride_id, driver_id, offered_at, expires_at, pickup_at,
                      km_to_pickup, seconds_to_pickup, is_previous_driver)
  SELECT 'open', ride_id, driver_id, offered_at, expires_at, pickup_at,
         km_to_pickup, seconds_to_pickup, is_previous_driver
  FROM json_populate_recordset(NULL::offers, $1) AS offer
  WHERE (SELECT status FROM rides WHERE id = offer.ride_id) = 'searching'
    AND (SELECT online FROM drivers WHERE id = offer.driver_id)
    AND expires_at > offered_at
  RETURNING ride_id AS "rideId"`;

function rowFor({ ride, driver, approach }: Match, now: Date) {
  const isPreviousDriver = driver.id === ride.previousDriverId;
  return {
    ride_id: ride.id,
    driver_id: driver.id,
    offered_at: now,
    expires_at: offerExpiry(ride, isPreviousDriver, now),
    pickup_at: approach.pickupAt,
    km_to_pickup: approach.km,
    seconds_to_pickup: Math.round(approach.seconds),
    is_previous_driver: isPreviousDriver,
  };
}

@Injectable()
export class OfferSender {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly notifier: Notifier,
  ) {}

  /** Offers each ride to its driver, and gives how many offers went out. */
  async send(matches: Match[]): Promise<number> {
    if (matches.length === 0) return 0;
    return this.db.transaction(async (tx) => {
      const now = this.clock.now();
      const rows = JSON.stringify(matches.map((match) => rowFor(match, now)));
      const inserted = await tx.query<{ rideId: string }[]>(INSERT_OFFERS, [rows]);
      const sent = matches.filter(({ ride }) => inserted.some(({ rideId }) => rideId === ride.id));
      const notices = sent.map((match) => this.noticeOf(match));
      await this.notifier.notifyAll(tx, notices);
      return sent.length;
    });
  }

  private noticeOf({ ride, driver, approach }: Match): Notice {
    const { time } = toWallTime(approach.pickupAt, this.area.timeZone);
    return {
      userId: driver.id,
      kind: 'offer',
      rideId: ride.id,
      title: ride.type === 'quick' ? 'A quick ride for you' : 'A school ride for you',
      body: `Pickup at ${time}, ${Math.max(0.1, approach.km).toFixed(1)} km away.`,
    };
  }
}
