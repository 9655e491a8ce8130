import { Injectable } from '@nestjs/common';
import { DataSource, LessThan } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { findPackages } from '../find-package.ts';
import { sweepByAccount } from '../../accounts/sweep-by-account.ts';
import { PackageOrders } from './package-orders.service.ts';

/** Discards the packages that weren't paid for in time. */
@Injectable()
@RunsEvery({ seconds: 5 })
export class UnpaidPackagesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly orders: PackageOrders,
  ) {}

  run(): Promise<number> {
    return sweepByAccount(
      this.db,
      findPackages,
      { status: 'pendingPayment', payment: { expiresAt: LessThan(this.clock.now()) } },
      (tx, unpaid) => this.orders.discard(tx, unpaid),
    );
  }
}
