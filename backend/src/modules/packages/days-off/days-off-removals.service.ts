import {
  BOOKING_NOTICE_MINUTES,
  countRides,
  type DayRange,
  type DaysOffRemoval,
  findSkipReason,
  fromWallTime,
  isDayOff,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { notFound } from '../../../common/errors/api.error.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { openRidesOfChild } from '../../rides/open-rides.ts';
import { type NewRide, RideWriter } from '../../rides/ride-writer.service.ts';
import { PackageReader } from '../package-reader.service.ts';
import { ridesOfPackages } from '../package-rides.ts';
import { PackageEntity } from '../package.entity.ts';
import { RenewalChoices } from '../renewal/renewal-choices.service.ts';
import { SchoolCalendars } from '../school-calendars.service.ts';
import { rideForLeg, SchoolRuns } from '../school-runs.service.ts';
import { SeriesEntity } from '../series.entity.ts';
import { DaysOffEntity } from './days-off.entity.ts';
import { listLostLegs, type LostLeg } from './lost-legs.ts';
import { findPeriodsDuring } from './periods-during.ts';

/** Takes days off back: books their rides again, and offers the periods that they emptied. */
@Injectable()
export class DaysOffRemovals {
  constructor(
    private readonly db: DataSource,
    private readonly calendars: SchoolCalendars,
    private readonly runs: SchoolRuns,
    private readonly reader: PackageReader,
    private readonly renewal: RenewalChoices,
    private readonly writer: RideWriter,
  ) {}

  remove(parent: Member, id: string): Promise<DaysOffRemoval> {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, parent.id);
      const range = await tx.findOneBy(DaysOffEntity, { id, parentId: parent.id });
      if (!range) throw notFound('time off');
      await tx.delete(DaysOffEntity, id);

      const counts = { ridesRebooked: 0, ridesNotRebooked: 0 };
      for (const period of await findPeriodsDuring(tx, parent.id, range)) {
        const { wanted, booked } = await this.rebook(tx, parent, period, range);
        counts.ridesRebooked += booked;
        counts.ridesNotRebooked += wanted - booked;
      }
      return { ...counts, renewablePackageIds: await this.offerSkippedPeriods(tx, range) };
    });
  }

  private async rebook(tx: EntityManager, parent: Member, period: PackageEntity, range: DayRange) {
    const calendar = await this.calendars.read(tx, period.series);
    const { now, timeZone, daysOff } = calendar;
    const rides = await ridesOfPackages(tx, [period]);
    const wanted = listLostLegs(period, rides, timeZone)
      .filter(({ leg }) => isDayOff(leg.date, [range]) && !isDayOff(leg.date, daysOff))
      .filter(({ leg }) => fromWallTime(leg, timeZone) > now);
    if (wanted.length === 0) return { wanted: 0, booked: 0 };

    const run = await this.runs.read(tx, period.series);
    const openRides = await openRidesOfChild(tx, run.child.id);
    const limits = { ...calendar, noticeMinutes: BOOKING_NOTICE_MINUTES };
    const { credits } = countRides(period.ridesTotal, rides);
    const booked = new Map<LostLeg['entry'], NewRide>();
    for (const { entry, leg, marks } of wanted) {
      if (booked.size === credits) break;
      const planned = this.runs.plan(run, leg);
      const busy = [...openRides, ...booked.values()];
      if (findSkipReason(planned, { ...limits, busy })) continue;
      booked.set(entry, { ...rideForLeg(period, run, planned), ...marks });
    }

    await this.writer.create(tx, [...booked.values()], parent);
    await tx.update(PackageEntity, period.id, {
      skippedLegs: period.skippedLegs.filter((entry) => !booked.has(entry)),
      dayOffRideIds: period.dayOffRideIds.filter((entry) => !booked.has(entry)),
    });
    return { wanted: wanted.length, booked: booked.size };
  }

  private async offerSkippedPeriods(
    tx: EntityManager,
    { childIds, fromDate, toDate }: DaysOffEntity,
  ) {
    const packageIds: string[] = [];
    for (const series of await tx.findBy(SeriesEntity, { childId: In(childIds), renews: true })) {
      const offer = await this.reader.renewalProblemOf(tx, series);
      const wasSkippedForThem =
        offer?.kind === 'skipped' && offer.startDate <= toDate && offer.endDate >= fromDate;
      if (wasSkippedForThem) packageIds.push(await this.renewal.offerRenewal(tx, series));
    }
    return packageIds;
  }
}
