import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { DataSource, LessThan } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';

const CODE_RECORD_HOURS = 24;

/** Forgets the codes that no limit counts any more. */
@Injectable()
@RunsEvery({ seconds: 600 })
export class OldCodesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
  ) {}

  async run(): Promise<number> {
    const sentAt = LessThan(subHours(this.clock.now(), CODE_RECORD_HOURS));
    const { affected } = await this.db.manager.delete(SignInCodeEntity, { sentAt });
    return affected ?? 0;
  }
}
