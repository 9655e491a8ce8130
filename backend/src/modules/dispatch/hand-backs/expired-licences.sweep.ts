import { toWallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { Area } from '../../area/area.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { StandDowns } from './stand-downs.service.ts';

const REASON = 'Your licence has expired. Send us your new one to drive again.';

/** Suspends a driver as the day of their licence's expiry begins. */
@Injectable()
@RunsEvery({ seconds: 30 })
export class ExpiredLicencesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly standDowns: StandDowns,
  ) {}

  run(): Promise<number> {
    const licenceExpiry = LessThanOrEqual(toWallTime(this.clock.now(), this.area.timeZone).date);
    const expired = { verificationStatus: 'approved' as const, licenceExpiry };
    return sweepRows(this.db, DriverEntity, expired, (tx, driver) =>
      this.standDowns.suspend(tx, driver.id, { by: SYSTEM, reason: REASON }),
    );
  }
}
