import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns';
import { Any, DataSource, type EntityManager, LessThanOrEqual, Not } from 'typeorm';
import { logFailure } from '../../common/errors/log-failure.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { PushGateway } from '../../infra/push/push.gateway.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { NotificationEntity } from './notification.entity.ts';

const MAX_TRIES = 3;
/** Longer than a gateway's timeout, so that no other server repeats a push still under way. */
const RETRY_SECONDS = 10;
const MAX_PUSHES_PER_RUN = 1000;

/** Starts the pushes that are due and waits for none, so a slow one delays nobody else's. */
@Injectable()
@RunsEvery({ seconds: 0.5 })
export class PushSweep implements Sweep, BeforeApplicationShutdown {
  private readonly underWay = new Map<string, Promise<void>>();

  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly gateway: PushGateway,
  ) {}

  async run(): Promise<number> {
    const due = await this.db.transaction((tx) => this.claimDue(tx));
    for (const notification of due) {
      const push = this.push(notification)
        .catch((error: unknown) => logFailure(PushGateway.name, error))
        .finally(() => this.underWay.delete(notification.id));
      this.underWay.set(notification.id, push);
    }
    return due.length;
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.underWay.values());
  }

  /** The next try is booked before this one starts, so a failure and a crash end alike. */
  private async claimDue(tx: EntityManager): Promise<NotificationEntity[]> {
    const now = this.clock.now();
    const due = await tx.find(NotificationEntity, {
      where: { pushDueAt: LessThanOrEqual(now), id: Not(Any([...this.underWay.keys()])) },
      order: { pushDueAt: 'ASC' },
      take: MAX_PUSHES_PER_RUN,
      lock: { ...ROW_LOCK, onLocked: 'skip_locked' },
    });
    if (due.length === 0) return due;

    await tx.query(
      `UPDATE notifications
       SET push_tries = push_tries + 1,
           push_due_at = CASE WHEN push_tries + 1 < $2 THEN $3::timestamptz END
       WHERE id = ANY($1)`,
      [due.map(({ id }) => id), MAX_TRIES, addSeconds(now, RETRY_SECONDS)],
    );
    return due;
  }

  private async push({ id, userId, kind, rideId, title, body }: NotificationEntity) {
    await this.gateway.send(userId, kind, rideId, { title, body });
    await this.db.manager.update(NotificationEntity, id, { pushDueAt: null });
  }
}
