import { DRIVER_LATE_MINUTES, handBackDeadline, promisedPickup } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { DataSource, In, IsNull, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { Alerts } from '../../alerts/alerts.service.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { HandBacks } from '../hand-backs/hand-backs.service.ts';
import { timeToStart } from '../notices/driver-notices.ts';
import { driverLate } from '../notices/parent-notices.ts';
import { RideNotices } from '../notices/ride-notices.service.ts';

const NOT_STARTED = { status: 'assigned' as const, endedAt: IsNull() };

/** Watches over the drivers who have accepted a ride, and haven't yet reached its pickup. */
@Injectable()
@RunsEvery({ seconds: 2 })
export class LateDriversSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly handBacks: HandBacks,
    private readonly notices: RideNotices,
    private readonly alerts: Alerts,
  ) {}

  async run(): Promise<number> {
    const now = this.clock.now();
    const reminded = await this.remindToStart(now);
    const handedBack = await this.handBackUnstarted(now);
    return reminded + handedBack + (await this.reportLate(now));
  }

  private remindToStart(now: Date): Promise<number> {
    const due = { ...NOT_STARTED, startBy: LessThanOrEqual(now), handBackAt: IsNull() };
    return sweepRows(this.db, RideEntity, due, async (tx, ride) => {
      const handBackAt = handBackDeadline(ride.startBy ?? now, promisedPickup(ride), now);
      await tx.update(RideEntity, ride.id, { handBackAt });
      if (handBackAt > now) await this.notices.tellDriver(tx, ride, timeToStart(handBackAt));
    });
  }

  private handBackUnstarted(now: Date): Promise<number> {
    const due = { ...NOT_STARTED, handBackAt: LessThanOrEqual(now) };
    const note = "The driver didn't set off in time.";
    return sweepRows(this.db, RideEntity, due, (tx, ride) =>
      this.handBacks.handBack(tx, ride, { by: SYSTEM, note }),
    );
  }

  private reportLate(now: Date): Promise<number> {
    const due = {
      status: In(['assigned', 'driverArriving']),
      endedAt: IsNull(),
      promisedAt: LessThanOrEqual(subMinutes(now, DRIVER_LATE_MINUTES)),
      isReportedLate: false,
    };
    return sweepRows(this.db, RideEntity, due, async (tx, ride) => {
      await tx.update(RideEntity, ride.id, { isReportedLate: true });
      await this.notices.tellParent(tx, ride, driverLate);
      await this.alerts.raise(tx, ride.id, 'driverLate');
    });
  }
}
