import { randomUUID } from 'node:crypto';
import {
  cancellationFee,
  type CancellationPreview,
  checkConsent,
  checkDaysOff,
  type DaysOffInput,
  isDayOff,
  toWallTime,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { badInput, enforce, notFound, refused } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { Area } from '../../area/area.ts';
import { findOwnChild } from '../../children/find-own-child.ts';
import { Cancellations } from '../../rides/cancellations.service.ts';
import { openRidesOfPackages } from '../package-rides.ts';
import { PackageEntity } from '../package.entity.ts';
import { isCancellable, previewCancelling } from '../preview-cancelling.ts';
import { Renewals } from '../renewal/renewals.service.ts';
import { SchoolCalendars } from '../school-calendars.service.ts';
import { DaysOffEntity } from './days-off.entity.ts';
import { findPeriodsDuring } from './periods-during.ts';

const MAX_RANGES_AHEAD = 100;

const TOO_MANY_RANGES = {
  code: 'tooManyDaysOff',
  message: `You can have at most ${MAX_RANGES_AHEAD} sets of days off ahead. Remove one first.`,
};

@Injectable()
export class FamilyDaysOff {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly calendars: SchoolCalendars,
    private readonly cancellations: Cancellations,
    private readonly renewals: Renewals,
  ) {}

  list(parent: Member): Promise<DaysOffEntity[]> {
    return this.calendars.daysOffOfFamily(this.db.manager, parent.id);
  }

  async preview(parent: Member, input: DaysOffInput): Promise<CancellationPreview> {
    const { manager } = this.db;
    const { rides } = await this.findAffected(manager, parent, input, { lock: false });
    return previewCancelling(manager, rides, this.clock.now(), this.area.timeZone);
  }

  add(parent: Member, { id = randomUUID(), ...input }: DaysOffInput): Promise<DaysOffEntity> {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, parent.id);
      const repeated = await tx.findOneBy(DaysOffEntity, { id });
      if (repeated && repeated.parentId !== parent.id) throw notFound('time off');
      if (repeated) return repeated;

      await this.cancelRides(tx, parent, input);
      const { fromDate, toDate } = input;
      const childIds = [...new Set(input.childIds)];
      const range = await this.keep(tx, { id, parentId: parent.id, childIds, fromDate, toDate });
      await this.renewals.reviewStalled(tx, parent.id);
      return range;
    });
  }

  private async findAffected(
    tx: EntityManager,
    parent: Member,
    input: DaysOffInput,
    options: { lock: boolean },
  ) {
    if (input.toDate < input.fromDate) throw badInput('toDate must not be before fromDate.');
    for (const childId of input.childIds) await findOwnChild(tx, parent.id, childId);
    enforce(checkDaysOff(input, this.calendars.today()));

    const periods = await findPeriodsDuring(tx, parent.id, input);
    const rides = (await openRidesOfPackages(tx, periods, options)).filter(({ scheduledAt }) =>
      isDayOff(toWallTime(scheduledAt, this.area.timeZone).date, [input]),
    );
    return { periods, rides };
  }

  private async cancelRides(tx: EntityManager, parent: Member, input: DaysOffInput) {
    const { periods, rides } = await this.findAffected(tx, parent, input, { lock: true });
    const now = this.clock.now();
    const cost = await previewCancelling(tx, rides, now, this.area.timeZone);
    enforce(checkConsent(input, cost.feeMinor));

    const cancelling = rides.filter(isCancellable);
    const dayOff = { by: parent, reason: 'dayOff' } as const;
    await this.cancellations.cancelAll(tx, cancelling, dayOff, (ride) =>
      cancellationFee(ride, now),
    );
    for (const period of periods) {
      const own = cancelling.filter(({ packageId }) => packageId === period.id);
      const dayOffRideIds = [...period.dayOffRideIds, ...own.map(({ id }) => id)];
      await tx.update(PackageEntity, period.id, { dayOffRideIds });
    }
  }

  /** The same days taken twice are kept once, so that removing them once is enough. */
  private async keep(tx: EntityManager, range: DaysOffEntity): Promise<DaysOffEntity> {
    const ahead = await this.calendars.daysOffOfFamily(tx, range.parentId);
    const same = ahead.find(
      ({ fromDate, toDate, childIds }) =>
        fromDate === range.fromDate &&
        toDate === range.toDate &&
        range.childIds.every((childId) => childIds.includes(childId)),
    );
    if (same) return same;
    if (ahead.length >= MAX_RANGES_AHEAD) throw refused(TOO_MANY_RANGES);
    await tx.insert(DaysOffEntity, range);
    return range;
  }
}
