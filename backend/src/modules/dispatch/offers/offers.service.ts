import type { Offer } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Config } from '../../../config/config.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { findOpenOffers } from './find-offer.ts';
import { OfferEntity, type OfferState } from './offer.entity.ts';
import { presentOffer } from './offer.view.ts';

@Injectable()
export class Offers {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly events: EventBus,
  ) {}

  /** Leaves out the offers that are spent, even if the sweep hasn't closed them yet. */
  async list(driverId: string): Promise<Offer[]> {
    const { manager } = this.db;
    if (!(await manager.existsBy(DriverEntity, { id: driverId, online: true }))) return [];

    const now = this.clock.now();
    return (await findOpenOffers(manager, driverId))
      .filter(({ offer, ride }) => ride.status === 'searching' && offer.expiresAt > now)
      .map((offered) => presentOffer(offered, this.config.driverSharePercent));
  }

  /** The caller has locked the offer's driver. */
  async close(tx: EntityManager, offer: OfferEntity, state: OfferState): Promise<void> {
    await tx.update(OfferEntity, offer.id, { state });
    await this.events.refreshUser(tx, offer.driverId, 'offers');
  }

  /** The same, for an offer that the driver answered, which shows that they are there. */
  async closeAnswered(tx: EntityManager, offer: OfferEntity, state: OfferState): Promise<void> {
    await this.close(tx, offer, state);
    await tx.update(DriverEntity, offer.driverId, { lapsesInARow: 0 });
  }
}
