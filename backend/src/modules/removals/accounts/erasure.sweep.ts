import { DELETION_GRACE_DAYS } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { DataSource, type EntityManager, IsNull, LessThan, Not } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { Sessions } from '../../accounts/sessions.service.ts';
import { SignInCodeEntity } from '../../accounts/sign-in-code.entity.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { readBalance } from '../../balances/ledger.ts';
import { ChatWriter } from '../../chat/chat-writer.service.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import { eraseRecordsOf } from './erase-records.ts';
import { openRidesOf } from './open-rides-of.ts';

const ERASED = { name: 'Deleted account', phone: null };
const BALANCE_LEFT =
  'Sent automatically: this account has been erased, and its prepaid balance is still owed.';

/** Erases each account whose request can no longer be withdrawn. Its payments keep a nameless row. */
@Injectable()
@RunsEvery({ seconds: 60 })
export class ErasureSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly sessions: Sessions,
    private readonly writer: RideWriter,
    private readonly chat: ChatWriter,
  ) {}

  run(): Promise<number> {
    const requestedBefore = subHours(this.clock.now(), DELETION_GRACE_DAYS * 24);
    const due = { deletionRequestedAt: LessThan(requestedBefore), phone: Not(IsNull()) };
    return sweepRows(this.db, UserEntity, due, (tx, user) => this.erase(tx, user));
  }

  private async erase(tx: EntityManager, user: UserEntity): Promise<void> {
    await this.completeForgottenRides(tx, user);
    await eraseRecordsOf(tx, user);
    if (user.phone) await this.forgetPhone(tx, user.phone);
    await tx.update(UserEntity, user.id, ERASED);

    if (await readBalance(tx, user.id)) await this.chat.postForOwner(tx, user, BALANCE_LEFT);
    await this.events.refreshQueue(tx, 'tickets');
  }

  /** The request spared only a ride with a child aboard. By now it lacks nothing but its last tap. */
  private async completeForgottenRides(tx: EntityManager, user: UserEntity): Promise<void> {
    for (const { id } of await openRidesOf(tx, user, { lock: true })) {
      await this.writer.changeStatus(tx, id, { to: 'completed', by: SYSTEM });
    }
  }

  private async forgetPhone(tx: EntityManager, phone: string): Promise<void> {
    await this.sessions.end(tx, { phone });
    await tx.delete(SignInCodeEntity, { phone });
  }
}
