import { randomUUID } from 'node:crypto';
import type { NoticeText, NotificationKind } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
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
  async notify(tx: EntityManager, notice: Notice): Promise<void> {
    const { userId } = notice;
    const sentAt = this.clock.now();
    const muted = await tx.findBy(MutedKindEntity, { userId });
    const notification: NotificationEntity = {
      ...notice,
      id: randomUUID(),
      rideId: notice.rideId ?? null,
      packageId: notice.packageId ?? null,
      sentAt,
      read: false,
      pushDueAt: muted.some(({ kind }) => kind === notice.kind) ? null : sentAt,
      pushTries: 0,
    };
    await tx.insert(NotificationEntity, notification);

    const data = presentNotification(notification);
    await this.events.publish(tx, 'toUser', { userId, frame: { event: 'notification', data } });
  }
}
