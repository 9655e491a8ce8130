import {
  addLocalDays,
  checkClash,
  checkFirstRide,
  checkSchoolDays,
  daysInPeriod,
  findNextPeriod,
  firstName,
  isDayOff,
  overlaps,
  type PackageInput,
  type PackageQuote,
  periodFrom,
  type PlannedLeg,
  type QuotedLeg,
  renewalTimeFor,
  schoolLegsFrom,
  WEEKDAYS,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { enforce, refused } from '../../../common/errors/api.error.ts';
import { Config } from '../../../config/config.ts';
import type { ChildEntity } from '../../children/child.entity.ts';
import { openRidesOfChild } from '../../rides/open-rides.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { pricePeriod } from '../price-period.ts';
import { SchoolCalendars } from '../school-calendars.service.ts';
import { type SchoolRun, SchoolRuns } from '../school-runs.service.ts';
import type { SeriesEntity } from '../series.entity.ts';
import { readTimes } from '../times/read-times.ts';

const START_HAS_PASSED = { code: 'tooSoon', message: "A package can't start before today." };

function seriesFor(input: PackageInput, { child, schoolAm, schoolPm }: SchoolRun) {
  const { homePlaceId, schoolPlaceId, period, startDate } = input;
  const weekdays = WEEKDAYS.filter((weekday) => input.weekdays.includes(weekday));
  return {
    parentId: child.parentId,
    childId: child.id,
    homePlaceId,
    schoolPlaceId,
    period,
    weekdays,
    timetable: [readTimes(input, weekdays, startDate)],
    km: (schoolAm.route.km + schoolPm.route.km) / 2,
    firstStartDate: startDate,
    lastStartDate: startDate,
    nextStartDate: addLocalDays(startDate, daysInPeriod(period)),
  } satisfies Partial<SeriesEntity>;
}

/** Works out what a package would be, for the review step and for the order alike. */
@Injectable()
export class PackageQuotes {
  constructor(
    private readonly db: DataSource,
    private readonly config: Config,
    private readonly runs: SchoolRuns,
    private readonly calendars: SchoolCalendars,
  ) {}

  async quote(parentId: string, input: PackageInput): Promise<PackageQuote> {
    const draft = await this.draft(this.db.manager, parentId, input);
    const { series, run, calendar } = draft;
    const { fareMinor, ridesTotal, priceMinor } = pricePeriod(this.config, series);
    const nextStartDate = findNextPeriod(series, calendar);
    const chargeAt = renewalTimeFor(nextStartDate, calendar.timeZone).toISOString();
    return {
      ...periodFrom(input.startDate, series.period),
      km: series.km,
      polyline: run.schoolAm.route.polyline,
      ridesTotal,
      fareBaseMinor: this.config.fareBaseMinor,
      fareMinor,
      priceMinor,
      currency: this.config.currency,
      legs: draft.quotedLegs,
      nextRenewal: { ...periodFrom(nextStartDate, series.period), chargeAt, priceMinor },
      siblings: await this.findSiblingsRidingAt(draft.legs, run.child),
    };
  }

  /** Refuses all that is wrong but a clash, which each leg reports for itself. */
  async draft(tx: EntityManager, parentId: string, input: PackageInput) {
    const run = await this.runs.read(tx, { ...input, parentId });
    const series = seriesFor(input, run);
    const legs = schoolLegsFrom(input.startDate, series).map((leg) => this.runs.plan(run, leg));
    const calendar = await this.calendars.read(tx, series);
    const { now, timeZone, daysOff } = calendar;
    if (input.startDate < this.calendars.today()) throw refused(START_HAS_PASSED);
    enforce(checkSchoolDays(legs, timeZone) ?? checkFirstRide(legs, daysOff, now));

    const openRides = await openRidesOfChild(tx, run.child.id);
    const quotedLegs = legs.map((leg): QuotedLeg => {
      const { type, date, time, arriveBy } = leg;
      const isOff = isDayOff(date, daysOff);
      const clash = isOff ? null : checkClash(run.child.name, leg, openRides, timeZone);
      const plannedEndAt = leg.plannedEndAt.toISOString();
      return { type, date, time, arriveBy, plannedEndAt, isDayOff: isOff, clash };
    });
    return { series, run, calendar, legs, quotedLegs };
  }

  private async findSiblingsRidingAt(legs: PlannedLeg[], { id, parentId }: ChildEntity) {
    const rides = await this.db.manager.find(RideEntity, {
      where: { parentId, childId: Not(id), type: Not('quick'), endedAt: IsNull() },
      select: { id: true, scheduledAt: true, plannedEndAt: true, child: { id: true, name: true } },
      relations: { child: true },
      order: { child: { name: 'ASC' } },
    });
    const names = rides
      .filter((ride) => legs.some((leg) => overlaps(leg, ride)))
      .flatMap(({ child }) => (child ? [firstName(child.name)] : []));
    return [...new Set(names)];
  }
}
