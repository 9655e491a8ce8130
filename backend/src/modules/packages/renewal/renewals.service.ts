import {
  addLocalDays,
  findDuePeriod,
  nextRenewalTry,
  periodFrom,
  renewalTimeFor,
  startOfLocalDay,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { type EntityManager, IsNull, MoreThan, Not } from 'typeorm';
import { ApiError } from '../../../common/errors/api.error.ts';
import { Config } from '../../../config/config.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { Area } from '../../area/area.ts';
import { Notifier } from '../../notifications/notifier.service.ts';
import type { PaymentEntity } from '../../payments/payment.entity.ts';
import { childNameOf } from '../../rides/child-name.ts';
import { findPackages } from '../find-package.ts';
import { PackageEntity } from '../package.entity.ts';
import { renewalStoppedNotice } from '../package.notices.ts';
import { pricePeriod } from '../price-period.ts';
import { PackageOrders } from '../purchase/package-orders.service.ts';
import { SchoolCalendars } from '../school-calendars.service.ts';
import { SchoolRuns } from '../school-runs.service.ts';
import { SeriesEntity } from '../series.entity.ts';
import { RenewalChargeEntity } from './renewal-charge.entity.ts';
import { RenewalChoices } from './renewal-choices.service.ts';

/** Its fare is the highest that the parent has agreed to, and its means of payment is used again. */
async function findLastPurchase(tx: EntityManager, seriesId: string) {
  const last = await tx.findOneOrFail(PackageEntity, {
    where: { seriesId, status: Not('pendingPayment') },
    relations: { payment: true },
    order: { createdAt: 'DESC' },
  });
  const { providerRef } = last.payment;
  if (!providerRef) throw new Error(`Package ${last.id} was started without a purchase.`);
  return { ...last, providerRef };
}

/** Decides what each noon's try does. `RenewalChargesSweep` takes the charge to the provider. */
@Injectable()
export class Renewals {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly area: Area,
    private readonly calendars: SchoolCalendars,
    private readonly runs: SchoolRuns,
    private readonly orders: PackageOrders,
    private readonly choices: RenewalChoices,
    private readonly notifier: Notifier,
  ) {}

  async tryToRenew(tx: EntityManager, series: SeriesEntity): Promise<void> {
    if (await this.passOverEmptyPeriods(tx, series)) return;
    const last = await findLastPurchase(tx, series.id);
    if (await this.stopIfUnreachable(tx, series, last)) return;

    const [ordered] = await findPackages(tx, {
      seriesId: series.id,
      startDate: series.nextStartDate,
    });
    const fareMinor = ordered?.fareMinor ?? pricePeriod(this.config, series).fareMinor;
    if (fareMinor > last.fareMinor) return this.stall(tx, series, 'priceRise');

    const { orderId } = ordered ?? (await this.orderNextPeriod(tx, series));
    if (!(await tx.existsBy(RenewalChargeEntity, { orderId }))) {
      await tx.insert(RenewalChargeEntity, { orderId, previousProviderRef: last.providerRef });
    }
    const renewAt = nextRenewalTry(this.clock.now(), this.area.timeZone);
    await tx.update(SeriesEntity, series.id, { renewAt });
  }

  /** It no longer matters if the parent has paid the order, or given it up, in the meantime. */
  async recordDecline(tx: EntityManager, order: PaymentEntity): Promise<void> {
    await lockAccount(tx, order.parentId);
    const [unpaid] = await findPackages(tx, { orderId: order.id, status: 'pendingPayment' });
    if (unpaid) await this.stall(tx, unpaid.series, 'declined');
  }

  /** New days off may have emptied the very period that a renewal is stalled on. */
  async reviewStalled(tx: EntityManager, parentId: string): Promise<void> {
    const stalled = await tx.findBy(SeriesEntity, {
      parentId,
      stalledBy: Not(IsNull()),
      nextStartDate: MoreThan(this.calendars.today()),
    });
    for (const series of stalled) await this.passOverEmptyPeriods(tx, series);
  }

  private async passOverEmptyPeriods(tx: EntityManager, series: SeriesEntity): Promise<boolean> {
    const nextStartDate = findDuePeriod(series, await this.calendars.read(tx, series));
    if (nextStartDate === series.nextStartDate) return false;

    await this.orders.discardAll(tx, { seriesId: series.id, startDate: series.nextStartDate });
    const renewAt = renewalTimeFor(nextStartDate, this.area.timeZone);
    await tx.update(SeriesEntity, series.id, { nextStartDate, renewAt, stalledBy: null });
    return true;
  }

  /** A newly imported area may have no road to a place. Nothing is charged for such a run. */
  private async stopIfUnreachable(tx: EntityManager, series: SeriesEntity, last: PackageEntity) {
    try {
      await this.runs.read(tx, series);
      return false;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await this.choices.turnOff(tx, series);
      const childName = await childNameOf(tx, series);
      await this.notifier.notify(tx, renewalStoppedNotice(last, childName, error.refusal));
      return true;
    }
  }

  /** The order stays open for every retry, and for "Renew now", until its period is over. */
  private orderNextPeriod(tx: EntityManager, series: SeriesEntity) {
    const { startDate, endDate } = periodFrom(series.nextStartDate, series.period);
    const expiresAt = startOfLocalDay(addLocalDays(endDate, 1), this.area.timeZone);
    return this.orders.open(tx, series, startDate, { expiresAt });
  }

  private async stall(
    tx: EntityManager,
    series: SeriesEntity,
    stalledBy: SeriesEntity['stalledBy'],
  ) {
    const { timeZone } = this.area;
    const nextTry = nextRenewalTry(this.clock.now(), timeZone);
    const renewAt = nextTry < startOfLocalDay(series.nextStartDate, timeZone) ? nextTry : null;
    await tx.update(SeriesEntity, series.id, { stalledBy, renewAt });
    await this.choices.offerRenewal(tx, series);
  }
}
