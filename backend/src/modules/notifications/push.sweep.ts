import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns';
import { DataSource } from 'typeorm';
import { logFailure } from '../../common/errors/log-failure.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { queryPrepared } from '../../infra/database/query-prepared.ts';
import { PushGateway } from '../../infra/push/push.gateway.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { NotificationEntity } from './notification.entity.ts';

const MAX_TRIES = 3;
/** Longer than a gateway's timeout, so that no other server repeats a push still under way. */
const RETRY_SECONDS = 10;
const MAX_PUSHES_PER_RUN = 1000;

type Push = Pick<NotificationEntity, 'id' | 'userId' | 'kind' | 'rideId' | 'title' | 'body'>;

const CLAIM_PUSHES = {
  name: 'claim pushes',
  text: `
    WITH due AS (
      SELECT id, user_id AS "userId", kind, ride_id AS "rideId", title, body
      FROM notifications WHERE push_due_at <= $1 AND id <> ALL($3)
      ORDER BY push_due_at LIMIT ${MAX_PUSHES_PER_RUN}
      FOR NO KEY UPDATE SKIP LOCKED
    ), booked AS (
      UPDATE notifications
      SET push_tries = push_tries + 1,
        push_due_at = CASE WHEN push_tries + 1 < ${MAX_TRIES} THEN $2::timestamptz END
      WHERE id = ANY(ARRAY(SELECT id FROM due))
    )
    SELECT * FROM due`,
};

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
    const due = await this.claimDue();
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
  private claimDue(): Promise<Push[]> {
    const now = this.clock.now();
    const nextTryAt = addSeconds(now, RETRY_SECONDS);
    const underWayIds = [...this.underWay.keys()];
    return queryPrepared<Push>(this.db.manager, CLAIM_PUSHES, [now, nextTryAt, underWayIds]);
  }

  private async push({ id, userId, kind, rideId, title, body }: Push) {
    await this.gateway.send(userId, kind, rideId, { title, body });
    await this.db.manager.update(NotificationEntity, id, { pushDueAt: null });
  }
}
