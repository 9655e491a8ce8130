import { KEEP_POSITIONS_HOURS } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import { DataSource, IsNull, LessThan, Not } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { sweepRows } from '../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { SosEntity } from './sos.entity.ts';

/** The record of an SOS stays, but its positions go when all others do. */
@Injectable()
@RunsEvery({ seconds: secondsInHour })
export class OldSosPositionsSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
  ) {}

  run(): Promise<number> {
    const receivedAt = LessThan(subHours(this.clock.now(), KEEP_POSITIONS_HOURS));
    const due = [
      { receivedAt, phonePosition: Not(IsNull()) },
      { receivedAt, carPosition: Not(IsNull()) },
    ];
    return sweepRows(this.db, SosEntity, due, (tx, { id }) =>
      tx.update(SosEntity, id, { phonePosition: null, carPosition: null }),
    );
  }
}
