import {
  areSameDetails,
  checkLicenceExpiry,
  checkLicenceNo,
  checkPlate,
  detailsOf,
  type DriverDetails,
  readsTheSame,
  tidyDetails,
  toWallTime,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { badInput } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { lockAccount, lockActiveAccount } from '../accounts/lock-account.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { Area } from '../area/area.ts';
import { StandDowns } from '../dispatch/hand-backs/stand-downs.service.ts';
import { DriverEntity } from '../drivers/driver.entity.ts';
import { lockDriver } from '../drivers/lock-driver.ts';
import { SYSTEM } from '../rides/actor.ts';
import { requireNotDriving } from '../rides/require-not-driving.ts';
import type { NewDocuments } from './prepare-documents.ts';
import { storeDocuments } from './store-documents.ts';

type Submitted = Partial<DriverEntity> & { id: string };

/** New documents answer a rejection or an expired licence. Only an agent lifts an agent's suspension. */
function standingAfterChange(driver: DriverEntity | null): Partial<DriverEntity> {
  const staysSuspended =
    driver?.verificationStatus === 'suspended' && driver.suspendedBy !== 'system';
  return staysSuspended ? {} : { verificationStatus: 'pending', rejectReason: null };
}

@Injectable()
export class Submissions {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly events: EventBus,
    private readonly standDowns: StandDowns,
  ) {}

  /** A document that is left out stays as it is. What an agent has already seen changes nothing. */
  async submit(id: string, typed: DriverDetails, documents: NewDocuments): Promise<void> {
    this.check(typed);
    await this.db.transaction(async (tx) => {
      await lockActiveAccount(tx, id);
      const held = await lockDriver(tx, id);
      const replaced = await storeDocuments(tx, id, held ?? {}, documents);
      const hasNewFiles = Object.keys(replaced).length > 0;
      if (held && !hasNewFiles && areSameDetails(detailsOf(held), typed)) return;

      const { licenceNo, licenceExpiry, ...vehicle } = tidyDetails(typed);
      await this.sendForReview(tx, held, { id, licenceNo, licenceExpiry, vehicle, ...replaced });
    });
  }

  rename(id: string, name: string): Promise<UserEntity> {
    return this.db.transaction(async (tx) => {
      const user = await lockAccount(tx, id);
      const held = await lockDriver(tx, id);
      if (held && !readsTheSame(user.name, name)) await this.sendForReview(tx, held, { id });
      await tx.update(UserEntity, id, { name });
      return { ...user, name };
    });
  }

  private async sendForReview(tx: EntityManager, held: DriverEntity | null, changed: Submitted) {
    // The family would be shown a name, a face or a plate that nobody has checked.
    await requireNotDriving(tx, changed.id, ['onboard']);
    const submittedAt = this.clock.now();
    await tx.save(DriverEntity, { ...changed, ...standingAfterChange(held), submittedAt });
    await this.standDowns.standDown(tx, changed.id, SYSTEM);
    await this.events.refreshQueue(tx, 'drivers');
  }

  private check({ licenceNo, licenceExpiry, plate }: DriverDetails): void {
    const today = toWallTime(this.clock.now(), this.area.timeZone).date;
    const problem =
      checkLicenceNo(licenceNo) ?? checkLicenceExpiry(licenceExpiry, today) ?? checkPlate(plate);
    if (problem) throw badInput(problem.message, problem.code);
  }
}
