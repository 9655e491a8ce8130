import { countRides } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere, LessThan, MoreThan } from 'typeorm';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { findPackages } from '../find-package.ts';
import { countedRidesOf } from '../package-rides.ts';
import { PackageEntity } from '../package.entity.ts';
import { SchoolCalendars } from '../school-calendars.service.ts';
import { sweepByAccount } from '../../accounts/sweep-by-account.ts';
import { Settlements } from './settlements.service.ts';

/** PostgreSQL expects many to be over, and would join whole tables only to find none. */
async function findOver(tx: EntityManager, where: FindOptionsWhere<PackageEntity>) {
  return (await tx.countBy(PackageEntity, where)) > 0 ? findPackages(tx, where) : [];
}

async function findWithNewlyEndedRides(tx: EntityManager, where: FindOptionsWhere<PackageEntity>) {
  const packages = await findPackages(tx, where);
  const rides = await countedRidesOf(tx, packages);
  return packages.filter(({ id, ridesTotal, unsettledRides }) => {
    const own = rides.filter(({ packageId }) => packageId === id);
    return countRides(ridesTotal, own).ridesBooked < unsettledRides;
  });
}

/** Settles a package when its last day is over, and again whenever a ride that outlasted it ends. */
@Injectable()
@RunsEvery({ seconds: 5 })
export class SettlementsSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly calendars: SchoolCalendars,
    private readonly settlements: Settlements,
  ) {}

  async run(): Promise<number> {
    const expired = await sweepByAccount(
      this.db,
      findOver,
      { status: 'active', endDate: LessThan(this.calendars.today()) },
      (tx, over) => this.settlements.settle(tx, over, 'expired'),
    );
    const settledAgain = await sweepByAccount(
      this.db,
      findWithNewlyEndedRides,
      { unsettledRides: MoreThan(0) },
      (tx, ended) => this.settlements.settle(tx, ended, ended.status),
    );
    return expired + settledAgain;
  }
}
