import { toWallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { fromUnixTime, getUnixTime } from 'date-fns';
import { DataSource, type EntityManager, In, IsNull, LessThanOrEqual, MoreThan } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { ROW_LOCK, takeTurn } from '../../../infra/database/locks.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { Area } from '../../area/area.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { DriverChooser } from './driver-chooser.service.ts';
import { Fleet } from './fleet.ts';
import { OfferRound } from './offer-round.ts';
import { OfferSender } from './offer-sender.service.ts';
import { findOnlineDrivers } from './online-drivers.ts';
import { RetryQueue } from './retry-queue.ts';
import { findWaitingRides } from './waiting-rides.ts';

const SEARCHES_OPENED_PER_COMMIT = 250;

/** Opens the searches that are due, then offers each waiting ride to one driver. */
@Injectable()
@RunsEvery({ seconds: 1 })
export class SearchSweep implements Sweep {
  private readonly retries = new RetryQueue();

  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly writer: RideWriter,
    private readonly chooser: DriverChooser,
    private readonly sender: OfferSender,
  ) {}

  /** Servers take turns: a round must see all the rides due, to keep each one's previous driver. */
  async run(): Promise<number> {
    if (!(await this.isAnySearchDue())) return 0;
    return this.db.transaction(async (turn) => {
      await takeTurn(turn, 'offer round');
      const now = this.clock.now();
      const opened = await this.openSearches(now);
      return opened + (await this.makeOffers(turn, now));
    });
  }

  private isAnySearchDue(): Promise<boolean> {
    return this.db.manager.existsBy(RideEntity, {
      status: In(['scheduled', 'searching']),
      endedAt: IsNull(),
      searchFrom: LessThanOrEqual(this.clock.now()),
    });
  }

  private async openSearches(now: Date): Promise<number> {
    const opened = await this.db.transaction(async (tx) => {
      const due = await tx.find(RideEntity, {
        where: {
          status: 'scheduled',
          endedAt: IsNull(),
          searchFrom: LessThanOrEqual(now),
          searchUntil: MoreThan(now),
        },
        take: SEARCHES_OPENED_PER_COMMIT,
        lock: { ...ROW_LOCK, onLocked: 'skip_locked' },
      });
      if (due.length > 0)
        await this.writer.changeStatuses(tx, due, { to: 'searching', by: SYSTEM });
      return due.length;
    });
    return opened < SEARCHES_OPENED_PER_COMMIT ? opened : opened + (await this.openSearches(now));
  }

  private async makeOffers(turn: EntityManager, now: Date): Promise<number> {
    const waiting = await findWaitingRides(turn, now);
    if (waiting.length === 0) return 0;

    const drivers = await findOnlineDrivers(turn, toWallTime(now, this.area.timeZone).date);
    // Travel times are whole seconds, and a driver exactly 30 minutes away is near enough.
    const fleet = new Fleet(drivers, fromUnixTime(getUnixTime(now)));
    const round = new OfferRound(fleet, this.chooser, this.sender);
    const withoutPrevious = await round.offerTo('previous', waiting);
    const withNobodyNew = await round.offerTo('nearest', this.retries.takeDue(withoutPrevious));
    this.retries.add(await round.offerTo('askedBefore', withNobodyNew));
    return round.offersSent;
  }
}
