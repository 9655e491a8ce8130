import {
  checkApproval,
  checkVerdict,
  type DriverApproval,
  type DriverRejection,
  toWallTime,
  type Verdict,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { enforce, notFound, refused } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { ROW_LOCK } from '../../../infra/database/locks.ts';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { Area } from '../../area/area.ts';
import { StandDowns } from '../../dispatch/hand-backs/stand-downs.service.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { lockDriver } from '../../drivers/lock-driver.ts';
import { Notifier } from '../../notifications/notifier.service.ts';
import { AgentActions } from '../agent-actions.service.ts';
import { versionOf } from './version-of.ts';

export const VERDICT_ACTIONS = {
  approved: 'driverApproved',
  rejected: 'driverRejected',
  suspended: 'driverSuspended',
} as const;

const DOCUMENTS_CHANGED = {
  code: 'documentsChanged',
  message: 'The driver has changed their documents since you opened them. Check them again.',
};

interface Review extends Partial<DriverRejection> {
  agent: Member;
  verdict: Verdict;
}

@Injectable()
export class Verdicts {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly events: EventBus,
    private readonly notifier: Notifier,
    private readonly standDowns: StandDowns,
    private readonly actions: AgentActions,
  ) {}

  approve(agent: Member, id: string, { version, backgroundCheckDate }: DriverApproval) {
    return this.give(id, { agent, verdict: 'approved', version }, async (tx, { licenceExpiry }) => {
      const today = toWallTime(this.clock.now(), this.area.timeZone).date;
      enforce(checkApproval({ licenceExpiry, backgroundCheckDate }, today));
      await tx.update(DriverEntity, id, {
        verificationStatus: 'approved',
        rejectReason: null,
        backgroundCheckDate,
      });
      await this.notifier.notify(tx, {
        userId: id,
        kind: 'verification',
        title: "You're approved",
        body: 'Go online to start getting rides.',
      });
    });
  }

  reject(agent: Member, id: string, { version, note }: DriverRejection) {
    return this.give(id, { agent, verdict: 'rejected', version, note }, async (tx) => {
      await tx.update(DriverEntity, id, { verificationStatus: 'rejected', rejectReason: note });
      await this.notifier.notify(tx, {
        userId: id,
        kind: 'verification',
        title: "Your documents weren't approved",
        body: note,
      });
    });
  }

  suspend(agent: Member, id: string, note: string) {
    return this.give(id, { agent, verdict: 'suspended', note }, (tx) =>
      this.standDowns.suspend(tx, id, { by: agent, reason: note }),
    );
  }

  private give(
    id: string,
    { agent, verdict, version, note }: Review,
    change: (tx: EntityManager, driver: DriverEntity) => Promise<unknown>,
  ): Promise<void> {
    return this.db.transaction(async (tx) => {
      const user = await tx.findOne(UserEntity, { where: { id }, lock: ROW_LOCK });
      const driver = await lockDriver(tx, id);
      if (!user || !driver) throw notFound('driver');
      if (version && version !== versionOf(driver, user.name)) throw refused(DOCUMENTS_CHANGED);
      enforce(checkVerdict(driver.verificationStatus, verdict));

      await change(tx, driver);
      const kind = VERDICT_ACTIONS[verdict];
      await this.actions.record(tx, agent, { kind, subjectId: id, aboutUserId: id, note });
      await this.events.refreshQueue(tx, 'drivers');
    });
  }
}
