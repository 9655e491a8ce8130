import {
  addLocalDays,
  BOOKING_NOTICE_MINUTES,
  findSkipReason,
  ORDER_LIFE_MINUTES,
  renewalTimeFor,
  schoolLegsFrom,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Area } from '../../area/area.ts';
import { Notifier } from '../../notifications/notifier.service.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { openRidesOfChild } from '../../rides/open-rides.ts';
import { type NewRide, RideWriter } from '../../rides/ride-writer.service.ts';
import { Settlements } from '../ending/settlements.service.ts';
import { findPackages } from '../find-package.ts';
import { PackageEntity, type SkippedLeg } from '../package.entity.ts';
import { clashNotice, renewedNotice } from '../package.notices.ts';
import { SchoolCalendars } from '../school-calendars.service.ts';
import { rideForLeg, type SchoolRun, SchoolRuns } from '../school-runs.service.ts';
import { SeriesEntity } from '../series.entity.ts';

/** A ride that gave enough notice when it was ordered stands, however long paying took. */
const NOTICE_AT_PAYMENT_MINUTES = BOOKING_NOTICE_MINUTES - ORDER_LIFE_MINUTES;

/** Generates the rides of a package that has just been paid for, first period or renewal. */
@Injectable()
export class PackageStarts {
  constructor(
    private readonly area: Area,
    private readonly runs: SchoolRuns,
    private readonly calendars: SchoolCalendars,
    private readonly writer: RideWriter,
    private readonly settlements: Settlements,
    private readonly notifier: Notifier,
  ) {}

  async start(tx: EntityManager, orderId: string): Promise<void> {
    const [bought] = await findPackages(tx, { orderId });
    if (!bought) throw new Error(`Order ${orderId} has no package.`);

    const isRenewal = bought.startDate !== bought.series.firstStartDate;
    const run = await this.runs.read(tx, bought.series);
    const { rides, skippedLegs } = await this.planRides(tx, bought, run);
    await this.writer.create(tx, rides, SYSTEM);
    await tx.update(PackageEntity, bought.id, { status: 'active', skippedLegs });

    const clashes = skippedLegs.filter(({ reason }) => reason === 'clash');
    if (isRenewal) await this.notifier.notify(tx, renewedNotice(bought, run.child, rides.length));
    if (clashes.length > 0) await this.notifier.notify(tx, clashNotice(bought, run.child, clashes));

    if (isRenewal || rides.length > 0) await this.scheduleRenewal(tx, bought);
    else await this.takeBack(tx, bought);
  }

  private async planRides(tx: EntityManager, bought: PackageEntity, run: SchoolRun) {
    const calendar = await this.calendars.read(tx, bought.series);
    const limits = { ...calendar, noticeMinutes: NOTICE_AT_PAYMENT_MINUTES };
    const openRides = await openRidesOfChild(tx, run.child.id);
    const rides: NewRide[] = [];
    const skippedLegs: SkippedLeg[] = [];
    for (const leg of schoolLegsFrom(bought.startDate, bought.series)) {
      const planned = this.runs.plan(run, leg);
      const reason = findSkipReason(planned, { ...limits, busy: [...openRides, ...rides] });
      if (reason) skippedLegs.push({ ...leg, reason });
      else rides.push(rideForLeg(bought, run, planned));
    }
    return { rides, skippedLegs };
  }

  /** A skipped period that is bought after all leaves the next renewal as it was. */
  private async scheduleRenewal(tx: EntityManager, { series, startDate, endDate }: PackageEntity) {
    if (startDate > series.lastStartDate) {
      await tx.update(SeriesEntity, series.id, { lastStartDate: startDate });
    }
    const wasSkipped = startDate > series.firstStartDate && startDate < series.nextStartDate;
    if (wasSkipped) return;

    const nextStartDate = addLocalDays(endDate, 1);
    const renewAt = renewalTimeFor(nextStartDate, this.area.timeZone);
    await tx.update(SeriesEntity, series.id, { nextStartDate, renewAt, stalledBy: null });
  }

  /** Every leg clashed, so the same school run was ordered twice and both orders were paid. */
  private async takeBack(tx: EntityManager, bought: PackageEntity) {
    await tx.update(SeriesEntity, bought.seriesId, { renews: false });
    await this.settlements.settle(tx, bought, 'cancelled');
  }
}
