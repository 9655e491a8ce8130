import { randomUUID } from 'node:crypto';
import {
  BOOKING_NOTICE_MINUTES,
  countRides,
  type MakeUpRideInput,
  type PackageStatement,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { refused } from '../../../common/errors/api.error.ts';
import { lockActiveAccount } from '../../accounts/lock-account.ts';
import { Area } from '../../area/area.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { findOwnPackage, findPaidPackage } from '../find-package.ts';
import { countedRidesOf, ridesOfPackages } from '../package-rides.ts';
import type { PackageEntity } from '../package.entity.ts';
import { PACKAGE_ENDED } from '../running-series.ts';
import { rideForLeg, SchoolRuns } from '../school-runs.service.ts';
import { Slots } from '../times/slots.service.ts';
import { presentStatement } from './statement.view.ts';

const NO_CREDIT = { code: 'noCredit', message: 'This package has no credits left.' };

async function requireCredit(tx: EntityManager, bought: PackageEntity): Promise<void> {
  if (bought.status !== 'active') throw refused(PACKAGE_ENDED);
  const { credits } = countRides(bought.ridesTotal, await countedRidesOf(tx, [bought]));
  if (credits === 0) throw refused(NO_CREDIT);
}

/** Says where a package's credits came from, and spends them. */
@Injectable()
export class Credits {
  constructor(
    private readonly db: DataSource,
    private readonly area: Area,
    private readonly runs: SchoolRuns,
    private readonly slots: Slots,
    private readonly writer: RideWriter,
  ) {}

  async statement(parent: Member, packageId: string): Promise<PackageStatement> {
    const bought = await findOwnPackage(this.db.manager, parent.id, packageId);
    const rides = await ridesOfPackages(this.db.manager, [bought]);
    return presentStatement(bought, rides, this.area.timeZone);
  }

  /** Gives the ride's id. */
  bookMakeUp(parent: Member, packageId: string, input: MakeUpRideInput): Promise<string> {
    const { id = randomUUID(), type, date, time, arriveBy = null } = input;
    return this.db.transaction(async (tx) => {
      await lockActiveAccount(tx, parent.id);
      if (await tx.existsBy(RideEntity, { id })) return id;

      const bought = await findPaidPackage(tx, parent.id, packageId);
      await requireCredit(tx, bought);
      const run = await this.runs.read(tx, bought.series);
      const ride = { id, type, packageId, parentId: parent.id, childId: run.child.id };
      const { route } = run[type];
      await this.slots.require(tx, ride, {
        date,
        time,
        route,
        noticeMinutes: BOOKING_NOTICE_MINUTES,
      });

      const leg = this.runs.plan(run, { type, date, time, arriveBy });
      await this.writer.create(
        tx,
        [{ ...rideForLeg(bought, run, leg), id, isMakeUp: true }],
        parent,
      );
      return id;
    });
  }
}
