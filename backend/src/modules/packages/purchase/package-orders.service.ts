import { randomUUID } from 'node:crypto';
import {
  formatLocalDate,
  formatMoney,
  type LocalDate,
  type PackageInput,
  type PackagePeriod,
  periodFrom,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { enforce, refused } from '../../../common/errors/api.error.ts';
import { Config } from '../../../config/config.ts';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { lockAccount, lockActiveAccount } from '../../accounts/lock-account.ts';
import { Orders } from '../../payments/orders.service.ts';
import { findOwnPackage, findPackages } from '../find-package.ts';
import { PackageEntity } from '../package.entity.ts';
import { pricePeriod } from '../price-period.ts';
import { SeriesEntity } from '../series.entity.ts';
import { PackageQuotes } from './package-quotes.service.ts';

const TITLES: Record<PackagePeriod, string> = {
  weekly: 'Weekly school package',
  monthly: 'Monthly school package',
};

const PACKAGE_PAID = {
  code: 'packagePaid',
  message: 'This package has been paid for. To end it, cancel it.',
};

/** Makes and discards unpaid packages. */
@Injectable()
export class PackageOrders {
  constructor(
    private readonly db: DataSource,
    private readonly config: Config,
    private readonly events: EventBus,
    private readonly orders: Orders,
    private readonly quotes: PackageQuotes,
  ) {}

  /** Makes a series with its first package, unpaid, and gives the package's id. */
  order(parentId: string, { id = randomUUID(), ...input }: PackageInput): Promise<string> {
    return this.db.transaction(async (tx) => {
      await lockActiveAccount(tx, parentId);
      if (await tx.existsBy(PackageEntity, { id })) return id;

      const { series, quotedLegs } = await this.quotes.draft(tx, parentId, input);
      for (const { clash } of quotedLegs) enforce(clash);
      await this.open(tx, await tx.save(SeriesEntity, series), input.startDate, { id });
      return id;
    });
  }

  /** Fixes the period's price, by today's tariff. */
  async open(
    tx: EntityManager,
    series: SeriesEntity,
    startDate: LocalDate,
    { id = randomUUID(), ...terms }: { id?: string; expiresAt?: Date } = {},
  ): Promise<Pick<PackageEntity, 'id' | 'orderId'>> {
    const { parentId, period } = series;
    const { fareMinor, ridesTotal, priceMinor } = pricePeriod(this.config, series);
    const sum = `${ridesTotal} rides × ${formatMoney(fareMinor, this.config.currency)}`;
    const order = await this.orders.open(tx, {
      parentId,
      packageId: id,
      description: `${TITLES[period]} from ${formatLocalDate(startDate, 'd MMM')}, ${sum}`,
      amountMinor: priceMinor,
      ...terms,
    });
    await tx.insert(PackageEntity, {
      id,
      parentId,
      seriesId: series.id,
      orderId: order.id,
      status: 'pendingPayment',
      ...periodFrom(startDate, period),
      ridesTotal,
      fareMinor,
      skippedLegs: [],
      dayOffRideIds: [],
      createdAt: order.createdAt,
    });
    return { id, orderId: order.id };
  }

  async discardAsParent(parentId: string, packageId: string): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockAccount(tx, parentId);
      const chosen = await findOwnPackage(tx, parentId, packageId);
      if (chosen.status !== 'pendingPayment') throw refused(PACKAGE_PAID);
      await this.discard(tx, chosen);
    });
  }

  /** A series that was never paid for goes with its first package. */
  async discard(tx: EntityManager, unpaid: PackageEntity): Promise<void> {
    const { series } = unpaid;
    await this.orders.discard(tx, unpaid.orderId);
    if (unpaid.startDate === series.firstStartDate) await tx.delete(SeriesEntity, series.id);
    else await tx.delete(PackageEntity, unpaid.id);
    await this.events.refreshUser(tx, unpaid.parentId, 'packages');
  }

  /** Leaves alone any of them that is paid. */
  async discardAll(tx: EntityManager, where: FindOptionsWhere<PackageEntity>): Promise<void> {
    for (const unpaid of await findPackages(tx, { ...where, status: 'pendingPayment' })) {
      await this.discard(tx, unpaid);
    }
  }
}
