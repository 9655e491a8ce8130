import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, IsNull, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { Alerts } from '../../alerts/alerts.service.ts';
import { Refunds } from '../../payments/refunds.service.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { isRideFromSchool } from '../../rides/is-ride-from-school.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { noDriverFound } from '../notices/parent-notices.ts';
import { RideNotices } from '../notices/ride-notices.service.ts';

/** Ends the rides whose search is over, or whose whole search the server was down for. */
@Injectable()
@RunsEvery({ seconds: 1 })
export class NoDriverSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly writer: RideWriter,
    private readonly notices: RideNotices,
    private readonly alerts: Alerts,
    private readonly refunds: Refunds,
  ) {}

  run(): Promise<number> {
    const now = this.clock.now();
    const overdue = {
      status: In(['scheduled', 'searching']),
      endedAt: IsNull(),
      searchFrom: LessThanOrEqual(now),
      searchUntil: LessThanOrEqual(now),
    };
    return sweepRows(this.db, RideEntity, overdue, (tx, ride) => this.giveUp(tx, ride));
  }

  /** A package ride's credit follows from its status. */
  private async giveUp(tx: EntityManager, ride: RideEntity): Promise<void> {
    const { id, orderId, fareMinor, searchUntil } = ride;
    await this.writer.changeStatus(tx, id, { to: 'noDriver', by: SYSTEM, at: searchUntil });
    await this.notices.tellParent(tx, ride, noDriverFound);
    if (await isRideFromSchool(tx, ride)) await this.alerts.raise(tx, id, 'noDriver');
    if (orderId) {
      await this.refunds.giveBack(tx, orderId, { amountMinor: fareMinor, reason: 'noDriver' });
    }
  }
}
