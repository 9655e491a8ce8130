import {
  addLocalDays,
  type EarningsWeek,
  type LocalDate,
  mondayOf,
  startOfLocalDay,
  toEarningsWeek,
  toWallTime,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { daysInWeek } from 'date-fns/constants';
import { And, DataSource, LessThan, MoreThanOrEqual } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { Area } from '../area/area.ts';
import { RideEntity } from '../rides/ride.entity.ts';
import { presentEarning } from './earning.view.ts';

/** Earnings are read from the rides, so the two can never disagree. */
@Injectable()
export class Earnings {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
  ) {}

  async readWeek(driverId: string, date?: LocalDate): Promise<EarningsWeek> {
    const { timeZone } = this.area;
    const monday = mondayOf(date ?? toWallTime(this.clock.now(), timeZone).date);
    const scheduledAt = And(
      MoreThanOrEqual(startOfLocalDay(monday, timeZone)),
      LessThan(startOfLocalDay(addLocalDays(monday, daysInWeek), timeZone)),
    );
    const rides = await this.db
      .createQueryBuilder(RideEntity, 'ride')
      .where({ driverId, scheduledAt })
      .andWhere("(ride.status = 'completed' OR ride.cancelFeeMinor > 0)")
      .orderBy('ride.scheduledAt')
      .getMany();
    return toEarningsWeek(rides.map(presentEarning), monday, timeZone);
  }
}
