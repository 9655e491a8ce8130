import {
  DELETION_GRACE_DAYS,
  type DeletionPreview,
  erasureTime,
  formatWallTime,
  toWallTime,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { refused } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { Area } from '../../area/area.ts';
import { ChatWriter } from '../../chat/chat-writer.service.ts';
import { StandDowns } from '../../dispatch/hand-backs/stand-downs.service.ts';
import { SeriesEndings } from '../../packages/ending/series-endings.service.ts';
import { Cancellations } from '../../rides/cancellations.service.ts';
import { isOwedBalance } from './is-owed-balance.ts';
import { hasChildAboard, openRidesOf } from './open-rides-of.ts';
import { previewDeletion } from './preview-deletion.ts';

const TOO_LATE = {
  code: 'tooLateToWithdraw',
  message: `The ${DELETION_GRACE_DAYS} days are over, and your account is being erased.`,
};

/** Making a request, and withdrawing it, are each harmless when sent again. */
@Injectable()
export class DeletionRequests {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly cancellations: Cancellations,
    private readonly endings: SeriesEndings,
    private readonly standDowns: StandDowns,
    private readonly chat: ChatWriter,
  ) {}

  preview(member: Member): Promise<DeletionPreview> {
    return previewDeletion(this.db.manager, member, this.clock.now(), this.area.timeZone);
  }

  make(member: Member): Promise<UserEntity> {
    return this.db.transaction(async (tx) => {
      const user = await lockAccount(tx, member.id);
      if (user.deletionRequestedAt) return user;

      const deletionRequestedAt = this.clock.now();
      await tx.update(UserEntity, user.id, { deletionRequestedAt });
      if (member.role === 'driver') {
        await this.standDowns.standDown(tx, member.id, member);
      } else {
        await this.cancelBookings(tx, member);
        await this.askForPayOut(tx, member, erasureTime(deletionRequestedAt));
      }
      return { ...user, deletionRequestedAt };
    });
  }

  /** What the request cancelled stays cancelled. */
  withdraw(member: Member): Promise<UserEntity> {
    return this.db.transaction(async (tx) => {
      const user = await lockAccount(tx, member.id);
      const requestedAt = user.deletionRequestedAt;
      if (requestedAt && erasureTime(requestedAt) < this.clock.now()) throw refused(TOO_LATE);

      await tx.update(UserEntity, user.id, { deletionRequestedAt: null });
      return { ...user, deletionRequestedAt: null };
    });
  }

  private async cancelBookings(tx: EntityManager, parent: Member): Promise<void> {
    const open = await openRidesOf(tx, parent, { lock: true });
    const givenUp = open.filter((ride) => !hasChildAboard(ride));
    await this.cancellations.cancelAll(
      tx,
      givenUp,
      { by: parent, reason: 'accountDeletion' },
      () => 0,
    );
    await this.endings.endForAccount(tx, parent);
  }

  /** Only an agent can pay a balance back, and only until erasure can one reach the parent. */
  private async askForPayOut(tx: EntityManager, parent: Member, eraseAt: Date): Promise<void> {
    if (!(await isOwedBalance(tx, parent.id))) return;
    const when = formatWallTime(toWallTime(eraseAt, this.area.timeZone));
    const text = `Sent automatically: this account will be erased on ${when}. Please pay back its prepaid balance before then.`;
    await this.chat.postForOwner(tx, parent, text);
  }
}
