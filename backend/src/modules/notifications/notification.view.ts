import type { Notification } from '@homebell/domain';
import type { NotificationEntity } from './notification.entity.ts';

export function presentNotification(notification: NotificationEntity): Notification {
  const { id, userId, kind, rideId, packageId, title, body, read, sentAt } = notification;
  return { id, userId, kind, rideId, packageId, title, body, read, sentAt: sentAt.toISOString() };
}
