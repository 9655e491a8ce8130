import { MAX_LAPSES_IN_A_ROW } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Raw } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { takeOffline } from '../../drivers/take-offline.ts';
import { Notifier } from '../../notifications/notifier.service.ts';
import { offerCancelled } from '../notices/driver-notices.ts';
import { RideNotices } from '../notices/ride-notices.service.ts';
import { findOpenOffers, type OfferedRide } from './find-offer.ts';
import type { OfferState } from './offer.entity.ts';
import { Offers } from './offers.service.ts';

const HOLDERS_OF_SPENT_OFFERS = `
  SELECT offers.driver_id
  FROM offers
  JOIN rides ON rides.id = offers.ride_id
  JOIN drivers ON drivers.id = offers.driver_id
  WHERE offers.state = 'open'
    AND (offers.expires_at <= :now OR rides.status <> 'searching' OR NOT drivers.online)`;

/** An offer lapses only if the driver had all of its time in which to answer. */
function stateOf({ offer, ride }: OfferedRide, driver: DriverEntity, now: Date): OfferState {
  if (!driver.online) return 'withdrawn';
  const hasExpired = offer.expiresAt <= now;
  if (hasExpired && offer.expiresAt < (ride.endedAt ?? ride.searchUntil)) return 'lapsed';
  return hasExpired || ride.status !== 'searching' ? 'withdrawn' : 'open';
}

/** Closes the offers whose time is up, whose ride has ended, or whose driver has gone offline. */
@Injectable()
@RunsEvery({ seconds: 0.5 })
export class SpentOffersSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly offers: Offers,
    private readonly notices: RideNotices,
    private readonly notifier: Notifier,
  ) {}

  run(): Promise<number> {
    const now = this.clock.now();
    const holders = { id: Raw((id) => `${id} IN (${HOLDERS_OF_SPENT_OFFERS})`, { now }) };
    return sweepRows(this.db, DriverEntity, holders, (tx, driver) =>
      this.closeSpentOffers(tx, driver, now),
    );
  }

  private async closeSpentOffers(tx: EntityManager, driver: DriverEntity, now: Date) {
    let lapses = 0;
    for (const { offer, ride } of await findOpenOffers(tx, driver.id)) {
      const state = stateOf({ offer, ride }, driver, now);
      if (state === 'open') continue;

      await this.offers.close(tx, offer, state);
      if (state === 'lapsed') lapses += 1;
      if (ride.status === 'cancelled') {
        await this.notices.tellDriver(tx, ride, offerCancelled, driver.id);
      }
    }
    if (lapses > 0) await this.countLapses(tx, driver.id, driver.lapsesInARow + lapses);
  }

  private async countLapses(tx: EntityManager, driverId: string, lapsesInARow: number) {
    await tx.update(DriverEntity, driverId, { lapsesInARow });
    if (lapsesInARow < MAX_LAPSES_IN_A_ROW) return;

    await takeOffline(tx, driverId);
    await this.events.refreshUser(tx, driverId, 'driver');
    await this.notifier.notify(tx, {
      userId: driverId,
      kind: 'wentOffline',
      title: "You're now offline",
      body: `${MAX_LAPSES_IN_A_ROW} offers in a row went unanswered. Go online again when you're ready. Rides that you've accepted are still yours.`,
    });
  }
}
