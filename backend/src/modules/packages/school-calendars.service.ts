import { type LocalDate, type SchoolCalendar, toWallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { type EntityManager, MoreThanOrEqual } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { Area } from '../area/area.ts';
import { DaysOffEntity } from './days-off/days-off.entity.ts';
import type { SeriesEntity } from './series.entity.ts';

/** Today in the area, and the days off that lie ahead. */
@Injectable()
export class SchoolCalendars {
  constructor(
    private readonly clock: Clock,
    private readonly area: Area,
  ) {}

  today(): LocalDate {
    return toWallTime(this.clock.now(), this.area.timeZone).date;
  }

  daysOffOfFamily(tx: EntityManager, parentId: string): Promise<DaysOffEntity[]> {
    return tx.find(DaysOffEntity, {
      where: { parentId, toDate: MoreThanOrEqual(this.today()) },
      order: { fromDate: 'ASC', id: 'ASC' },
    });
  }

  async read(
    tx: EntityManager,
    { parentId, childId }: Pick<SeriesEntity, 'parentId' | 'childId'>,
  ): Promise<SchoolCalendar> {
    return this.ofChild(childId, await this.daysOffOfFamily(tx, parentId));
  }

  ofChild(childId: string | null, familyDaysOff: DaysOffEntity[]): SchoolCalendar {
    const daysOff = familyDaysOff.filter(({ childIds }) => childIds.some((id) => id === childId));
    return { now: this.clock.now(), timeZone: this.area.timeZone, daysOff };
  }
}
