import { KEEP_POSITIONS_HOURS } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { DataSource } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';

const MAX_PINGS_PER_RUN = 10_000;

const DELETE_OLDEST = `
  DELETE FROM pings WHERE ctid = ANY(ARRAY(
    SELECT ctid FROM pings WHERE at < $1 ORDER BY at LIMIT $2 FOR UPDATE SKIP LOCKED
  ))`;

@Injectable()
@RunsEvery({ seconds: 5 })
export class OldPingsSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
  ) {}

  async run(): Promise<number> {
    const before = subHours(this.clock.now(), KEEP_POSITIONS_HOURS);
    const [, deleted] = await this.db.query<[[], number]>(DELETE_OLDEST, [
      before,
      MAX_PINGS_PER_RUN,
    ]);
    return deleted;
  }
}
