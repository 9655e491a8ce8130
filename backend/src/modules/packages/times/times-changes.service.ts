import {
  checkSchoolDays,
  checkTimesChangeDate,
  findStayReason,
  schoolLegOn,
  schoolLegsFrom,
  searchWindowFor,
  type TimesChange,
  type TimesPreview,
  toWallTime,
  withTimesChange,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { enforce } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { Area } from '../../area/area.ts';
import { openRidesOfChild } from '../../rides/open-rides.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import type { RideChanges } from '../../rides/ride.entity.ts';
import { findPaidPackage } from '../find-package.ts';
import { ridesOfPackages, type SchoolRide } from '../package-rides.ts';
import { PackageEntity } from '../package.entity.ts';
import { requireRunningSeries } from '../running-series.ts';
import { SchoolCalendars } from '../school-calendars.service.ts';
import { type SchoolRun, SchoolRuns } from '../school-runs.service.ts';
import { SeriesEntity } from '../series.entity.ts';
import { readTimes } from './read-times.ts';
import { checkRetimings, isMoving, presentRetimings, type Retiming } from './retiming.ts';

function changesFor(retiming: Retiming, now: Date): RideChanges | null {
  const { ride, stayReason } = retiming;
  const { scheduledAt, plannedEndAt, arriveBy } = retiming.leg;
  if (isMoving(retiming)) {
    return { scheduledAt, plannedEndAt, arriveBy, ...searchWindowFor(ride.type, scheduledAt, now) };
  }
  // A ride that was moved on its own stays, and is put back to the new time from now on.
  if (stayReason === 'moved') return { movedFrom: scheduledAt, usualArriveBy: arriveBy };
  return !stayReason && arriveBy !== ride.arriveBy ? { arriveBy } : null;
}

/** Changes a series' times from a date on: all of the rides that can move, or none. */
@Injectable()
export class TimesChanges {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly calendars: SchoolCalendars,
    private readonly runs: SchoolRuns,
    private readonly writer: RideWriter,
  ) {}

  async preview(parentId: string, packageId: string, input: TimesChange): Promise<TimesPreview> {
    const chosen = await findPaidPackage(this.db.manager, parentId, packageId);
    const { retimings, refusal } = await this.plan(this.db.manager, chosen, input, { lock: false });
    return { ...presentRetimings(retimings, this.area.timeZone), refusal };
  }

  async apply(parentId: string, packageId: string, input: TimesChange): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockAccount(tx, parentId);
      const chosen = await findPaidPackage(tx, parentId, packageId);
      const { timetable, retimings, refusal } = await this.plan(tx, chosen, input, { lock: true });
      enforce(refusal);

      await tx.update(SeriesEntity, chosen.seriesId, { timetable });
      const amendments = retimings.flatMap((retiming) => {
        const changes = changesFor(retiming, this.clock.now());
        return changes ? { ride: retiming.ride, changes } : [];
      });
      await this.writer.amendEach(tx, amendments);
    });
  }

  private async plan(
    tx: EntityManager,
    chosen: PackageEntity,
    input: TimesChange,
    options: { lock: boolean },
  ) {
    const { series } = chosen;
    const { timeZone } = this.area;
    await requireRunningSeries(tx, series);
    const change = this.readChange(chosen, input);
    const timetable = withTimesChange(series.timetable, change);
    const run = await this.runs.read(tx, series);
    const week = schoolLegsFrom(change.fromDate, { ...series, timetable, period: 'weekly' });
    const plannedWeek = week.map((leg) => this.runs.plan(run, leg));
    enforce(checkSchoolDays(plannedWeek, timeZone));

    const periods = await tx.findBy(PackageEntity, { seriesId: series.id, status: 'active' });
    const retimings = this.retime(await ridesOfPackages(tx, periods, options), run, change);
    const child = { name: run.child.name, openRides: await openRidesOfChild(tx, run.child.id) };
    return { timetable, retimings, refusal: checkRetimings(retimings, child, timeZone) };
  }

  /** A change reaches back no further than today, nor into an earlier period. */
  private readChange({ series, startDate }: PackageEntity, input: TimesChange): TimesChange {
    const today = this.calendars.today();
    const earliest = today > startDate ? today : startDate;
    enforce(checkTimesChangeDate(input.fromDate, earliest));
    return readTimes(input, series.weekdays, input.fromDate > earliest ? input.fromDate : earliest);
  }

  private retime(rides: SchoolRide[], run: SchoolRun, change: TimesChange): Retiming[] {
    const now = this.clock.now();
    return rides
      .filter(({ status }) => status !== 'completed' && status !== 'noDriver')
      .flatMap((ride) => {
        const { date } = toWallTime(ride.movedFrom ?? ride.scheduledAt, this.area.timeZone);
        if (date < change.fromDate) return [];
        const leg = this.runs.plan(run, schoolLegOn(change, date, ride.type));
        return { ride, leg, stayReason: findStayReason(ride, leg.scheduledAt, now) };
      });
  }
}
