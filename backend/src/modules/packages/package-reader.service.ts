import type { Package, PackageFilter, Page, RenewalProblem } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { mapPage, readPage } from '../../common/paging/read-page.ts';
import { Config } from '../../config/config.ts';
import { findOwnPackage } from './find-package.ts';
import { countedRidesOf } from './package-rides.ts';
import { PackageEntity } from './package.entity.ts';
import { presentPackage } from './package.view.ts';
import { presentNextRenewal, presentRenewalProblem } from './renewal/renewal.view.ts';
import { NOT_ENDED } from './running-series.ts';
import { SchoolCalendars } from './school-calendars.service.ts';
import type { SeriesEntity } from './series.entity.ts';

@Injectable()
export class PackageReader {
  constructor(
    private readonly db: DataSource,
    private readonly config: Config,
    private readonly calendars: SchoolCalendars,
  ) {}

  async read(parentId: string, id: string, tx = this.db.manager): Promise<Package> {
    const row = await findOwnPackage(tx, parentId, id);
    const present = await this.presenterFor(tx, parentId, [row]);
    return present(row);
  }

  /** Oldest first. An unpaid renewal is left out: its series shows it as a `renewalProblem`. */
  async list(parentId: string, filter: PackageFilter): Promise<Page<Package>> {
    const query = this.db
      .createQueryBuilder(PackageEntity, 'package')
      .innerJoinAndSelect('package.series', 'series')
      .innerJoinAndSelect('package.payment', 'payment')
      .where({ parentId })
      .andWhere(
        `(package.status <> 'pendingPayment' OR package.startDate = series.firstStartDate)`,
      );
    if (filter.phase === 'current') {
      const isWaitingToRenew = 'series.renews AND package.startDate = series.lastStartDate';
      query.andWhere(`(package.status IN ('pendingPayment', 'active') OR (${isWaitingToRenew}))`);
    }
    const page = await readPage(query, { by: 'createdAt', direction: 'ASC' }, filter);
    return mapPage(page, await this.presenterFor(this.db.manager, parentId, page.items));
  }

  async renewalProblemOf(tx: EntityManager, series: SeriesEntity): Promise<RenewalProblem | null> {
    const factsOf = await this.readRenewalFacts(tx, series.parentId);
    return presentRenewalProblem(factsOf(series));
  }

  /** Reads all that a page of packages shows, in three queries. */
  private async presenterFor(tx: EntityManager, parentId: string, rows: PackageEntity[]) {
    const factsOf = await this.readRenewalFacts(tx, parentId);
    const rides = await countedRidesOf(tx, rows);
    return (row: PackageEntity) => {
      const facts = factsOf(row.series);
      const ownRides = rides.filter(({ packageId }) => packageId === row.id);
      return presentPackage(row, ownRides, {
        nextRenewal: presentNextRenewal(facts),
        renewalProblem: presentRenewalProblem(facts),
      });
    };
  }

  private async readRenewalFacts(tx: EntityManager, parentId: string) {
    const daysOff = await this.calendars.daysOffOfFamily(tx, parentId);
    const notEnded = await tx.find(PackageEntity, {
      where: { parentId, ...NOT_ENDED },
      relations: { payment: true },
    });
    return (series: SeriesEntity) => ({
      series,
      periods: notEnded.filter(({ seriesId }) => seriesId === series.id),
      calendar: this.calendars.ofChild(series.childId, daysOff),
      tariff: this.config,
    });
  }
}
