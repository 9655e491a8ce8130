import { randomUUID } from 'node:crypto';
import type { NoticeText, NotificationKind } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { MutedKindEntity } from './muted-kind.entity.ts';
import { NotificationEntity } from './notification.entity.ts';
import { presentNotification } from './notification.view.ts';

/** Its text names no one outside the user's own family, so it outlives anyone else's erasure. */
export interface Notice extends NoticeText {
  userId: string;
  kind: NotificationKind;
  rideId?: string | null;
  packageId?: string | null;
}

@Injectable()
export class Notifier {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
  ) {}

  /** When `tx` commits, the notice reaches the user's list, open sockets and phones. */
  notify(tx: EntityManager, notice: Notice): Promise<void> {
    return this.notifyAll(tx, [notice]);
  }

  async notifyAll(tx: EntityManager, notices: Notice[]): Promise<void> {
    if (notices.length === 0) return;
    const userIds = notices.map(({ userId }) => userId);
    const muted = await tx.findBy(MutedKindEntity, { userId: Any(userIds) });
    const isMuted = (notice: Notice) =>
      muted.some(({ userId, kind }) => userId === notice.userId && kind === notice.kind);

    const sentAt = this.clock.now();
    const notifications: NotificationEntity[] = notices.map((notice) => ({
      ...notice,
      id: randomUUID(),
      rideId: notice.rideId ?? null,
      packageId: notice.packageId ?? null,
      sentAt,
      read: false,
      pushDueAt: isMuted(notice) ? null : sentAt,
      pushTries: 0,
    }));
    await tx.insert(NotificationEntity, notifications);

    const frames = notifications.map((notification) => ({
      userId: notification.userId,
      frame: { event: 'notification' as const, data: presentNotification(notification) },
    }));
    await this.events.publishAll(tx, 'toUser', frames);
  }
}
