import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { takeTurn } from '../../../infra/database/locks.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { Area } from '../area.ts';
import { type DrivenStretch, lessonOf, talliesAfter } from './lesson.ts';
import type { Tally } from './tally.ts';
import { TravelTallyEntity } from './travel-tally.entity.ts';
import { TravelTimes } from './travel-times.ts';

const byKey = (tallies: Tally[]) => new Map(tallies.map((tally) => [tally.key, tally]));

/** Keeps what rides have taught in the database, and this server's `TravelTimes` up to date. */
@Injectable()
@RunsEvery({ seconds: 600 })
export class TravelHistory implements Sweep, OnModuleInit {
  constructor(
    private readonly db: DataSource,
    private readonly area: Area,
    private readonly travelTimes: TravelTimes,
  ) {}

  /** Rides are learnt one at a time, so call this from timed work and not from a request. */
  async learn(tx: EntityManager, driven: DrivenStretch[]): Promise<void> {
    const lesson = lessonOf(driven, this.area);
    if (!lesson) return;
    await takeTurn(tx, TravelHistory.name);
    const keys = [lesson.hourKey, ...lesson.squares.keys()];
    const known = await tx.findBy(TravelTallyEntity, { key: In(keys) });
    await tx.upsert(TravelTallyEntity, talliesAfter(lesson, byKey(known)), ['key']);
  }

  async onModuleInit(): Promise<void> {
    await this.run();
  }

  /** Reads what all servers have learnt. The area's size bounds the table, whatever the rides. */
  async run(): Promise<number> {
    const rows = this.db.createQueryBuilder().from(TravelTallyEntity, 'tally');
    this.travelTimes.setTallies(byKey(await rows.getRawMany<Tally>()));
    return 0;
  }
}
