import type { Package, PackageFilter, Page, RenewalProblem } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { mapPage, readPage } from '../../common/paging/read-page.ts';
import { Config } from '../../config/config.ts';
import { findOwnPackage, findPackages } from './find-package.ts';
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
    return presentRenewalProblem({
      series,
      periods: await findPackages(tx, { seriesId: series.id, ...NOT_ENDED }),
      calendar: await this.calendars.read(tx, series),
      tariff: this.config,
    });
  }

  /** Reads all that a page of packages shows, in three queries. */
  private async presenterFor(tx: EntityManager, parentId: string, rows: PackageEntity[]) {
    const daysOff = await this.calendars.daysOffOfFamily(tx, parentId);
    const notEnded = await findPackages(tx, { parentId, ...NOT_ENDED });
    const rides = await countedRidesOf(tx, rows);
    return (row: PackageEntity) => {
      const facts = {
        series: row.series,
        periods: notEnded.filter(({ seriesId }) => seriesId === row.seriesId),
        calendar: this.calendars.ofChild(row.series.childId, daysOff),
        tariff: this.config,
      };
      const ownRides = rides.filter(({ packageId }) => packageId === row.id);
      return presentPackage(row, ownRides, {
        nextRenewal: presentNextRenewal(facts),
        renewalProblem: presentRenewalProblem(facts),
      });
    };
  }
}
