import { ORDER_LIFE_MINUTES } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { DataSource, IsNull, LessThan } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { sweepByAccount } from '../accounts/sweep-by-account.ts';
import { SYSTEM } from './actor.ts';
import { Cancellations } from './cancellations.service.ts';
import { RideEntity } from './ride.entity.ts';

/** Discards the quick rides that weren't paid for in time. */
@Injectable()
@RunsEvery({ seconds: 5 })
export class UnpaidRidesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly cancellations: Cancellations,
  ) {}

  run(): Promise<number> {
    const createdAt = LessThan(subMinutes(this.clock.now(), ORDER_LIFE_MINUTES));
    const overdue = { status: 'pendingPayment' as const, endedAt: IsNull(), createdAt };
    return sweepByAccount<RideEntity>(
      this.db,
      (tx, where) => tx.findBy(RideEntity, where),
      overdue,
      (tx, ride) =>
        this.cancellations.cancel(tx, ride, { by: SYSTEM, reason: 'unpaid', feeMinor: 0 }),
    );
  }
}
