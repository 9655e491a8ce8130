import { LATE_NOTICE_MINUTES } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { DataSource, In, IsNull, LessThan, Raw } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { EtaNotices } from '../eta-notices.service.ts';
import { lockTracks } from '../track.queries.ts';

const notYetTold = (rideId: string) =>
  `NOT EXISTS (SELECT FROM tracks WHERE id = ${rideId} AND 'late' = ANY(sent_notices))`;

/** Sends the "late" notice where no ping has come to send it. */
@Injectable()
@RunsEvery({ seconds: 5 })
export class LateNoticesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly notices: EtaNotices,
  ) {}

  run(): Promise<number> {
    const late = {
      id: Raw(notYetTold),
      status: In(['assigned', 'driverArriving']),
      endedAt: IsNull(),
      promisedAt: LessThan(subMinutes(this.clock.now(), LATE_NOTICE_MINUTES)),
    };
    return sweepRows(this.db, RideEntity, late, async (tx, { id }) => {
      await tx.query('INSERT INTO tracks (id) VALUES ($1) ON CONFLICT DO NOTHING', [id]);
      await this.notices.sendDue(tx, await lockTracks(tx, [id]));
    });
  }
}
