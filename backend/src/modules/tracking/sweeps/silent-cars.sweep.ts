import { LIVE_STATUSES, SIGNAL_LOST_SECONDS } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subSeconds } from 'date-fns';
import { DataSource, In, IsNull, Raw } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { Alerts } from '../../alerts/alerts.service.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import { RideEntity } from '../../rides/ride.entity.ts';

/** Marks "Signal lost", and alerts support, when a live ride's good pings stop. */
@Injectable()
@RunsEvery({ seconds: 2 })
export class SilentCarsSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly rides: RideWriter,
    private readonly alerts: Alerts,
  ) {}

  run(): Promise<number> {
    const since = subSeconds(this.clock.now(), SIGNAL_LOST_SECONDS);
    const silent = {
      id: Raw((id) => `${id} IN (SELECT id FROM tracks WHERE heard_at <= :since)`, { since }),
      status: In(LIVE_STATUSES),
      endedAt: IsNull(),
      signalLost: false,
    };
    return sweepRows(this.db, RideEntity, silent, async (tx, ride) => {
      await this.rides.amend(tx, ride, { signalLost: true });
      await this.alerts.raise(tx, ride.id, 'signalLost');
    });
  }
}
