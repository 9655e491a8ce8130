import { renewalTimeFor } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { max } from 'date-fns';
import { DataSource, type EntityManager, LessThan } from 'typeorm';
import { refused } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { lockAccount, lockActiveAccount } from '../../accounts/lock-account.ts';
import { Area } from '../../area/area.ts';
import { Notifier } from '../../notifications/notifier.service.ts';
import { childNameOf } from '../../rides/child-name.ts';
import { findPackages, findPaidPackage } from '../find-package.ts';
import { PackageReader } from '../package-reader.service.ts';
import { PackageEntity } from '../package.entity.ts';
import { renewalNeededNotice } from '../package.notices.ts';
import { PackageOrders } from '../purchase/package-orders.service.ts';
import { requireRunningSeries } from '../running-series.ts';
import { SeriesEntity } from '../series.entity.ts';

const NOTHING_TO_RENEW = {
  code: 'nothingToRenew',
  message: 'This package has no renewal waiting for you.',
};

/** The parent's side of renewal: on, off, and "Renew now". */
@Injectable()
export class RenewalChoices {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly reader: PackageReader,
    private readonly orders: PackageOrders,
    private readonly notifier: Notifier,
  ) {}

  async set(parentId: string, packageId: string, renews: boolean): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockAccount(tx, parentId);
      const chosen = await findPaidPackage(tx, parentId, packageId);
      if (chosen.series.renews === renews) return;

      await requireRunningSeries(tx, chosen.series);
      if (renews) await this.turnOn(tx, chosen.series);
      else await this.turnOff(tx, chosen.series);
    });
  }

  /** Orders the period that is on offer, unless it is ordered already, and gives its package's id. */
  renewNow(parentId: string, packageId: string): Promise<string> {
    return this.db.transaction(async (tx) => {
      await lockActiveAccount(tx, parentId);
      const { series } = await findPaidPackage(tx, parentId, packageId);
      const renewalProblem = await this.reader.renewalProblemOf(tx, series);
      if (!renewalProblem) throw refused(NOTHING_TO_RENEW);

      const period = { seriesId: series.id, startDate: renewalProblem.startDate };
      const overdue = { expiresAt: LessThan(this.clock.now()) };
      await this.orders.discardAll(tx, { ...period, payment: overdue });
      const [ordered] = await findPackages(tx, period);
      return (ordered ?? (await this.orders.open(tx, series, period.startDate))).id;
    });
  }

  /** A period that is already bought stays. */
  async turnOff(tx: EntityManager, series: SeriesEntity): Promise<void> {
    await tx.update(SeriesEntity, series.id, { renews: false, renewAt: null, stalledBy: null });
    await this.orders.discardAll(tx, { seriesId: series.id });
  }

  /** Tells the parent of the series' renewal problem, and gives the id of its latest package. */
  async offerRenewal(tx: EntityManager, series: SeriesEntity): Promise<string> {
    const where = { seriesId: series.id, startDate: series.lastStartDate };
    const { id } = await tx.findOneByOrFail(PackageEntity, where);
    const latest = await this.reader.read(series.parentId, id, tx);
    if (latest.renewalProblem) {
      const childName = await childNameOf(tx, series);
      await this.notifier.notify(tx, renewalNeededNotice(latest, latest.renewalProblem, childName));
    }
    return id;
  }

  private async turnOn(tx: EntityManager, series: SeriesEntity): Promise<void> {
    const dueAt = renewalTimeFor(series.nextStartDate, this.area.timeZone);
    const renewAt = max([dueAt, this.clock.now()]);
    await tx.update(SeriesEntity, series.id, { renews: true, renewAt });
  }
}
