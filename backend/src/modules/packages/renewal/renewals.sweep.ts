import { Injectable } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { SeriesEntity } from '../series.entity.ts';
import { sweepByAccount } from '../../accounts/sweep-by-account.ts';
import { Renewals } from './renewals.service.ts';

@Injectable()
@RunsEvery({ seconds: 2 })
export class RenewalsSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly renewals: Renewals,
  ) {}

  run(): Promise<number> {
    return sweepByAccount<SeriesEntity>(
      this.db,
      (tx, where) => tx.findBy(SeriesEntity, where),
      { renewAt: LessThanOrEqual(this.clock.now()) },
      (tx, series) => this.renewals.tryToRenew(tx, series),
    );
  }
}
