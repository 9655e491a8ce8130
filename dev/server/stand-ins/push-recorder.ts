import type { PushGateway, SessionPushToken } from '@homebell/backend/infra/push/push.gateway';
import type { NotificationKind } from '@homebell/domain';

export class PushRecorder implements PushGateway {
  readonly tokens: SessionPushToken[] = [];
  readonly pushes: { userId: string; kind: NotificationKind; rideId: string | null }[] = [];

  register(token: SessionPushToken): Promise<void> {
    this.tokens.push(token);
    return Promise.resolve();
  }

  send(userId: string, kind: NotificationKind, rideId: string | null): Promise<void> {
    this.pushes.push({ userId, kind, rideId });
    return Promise.resolve();
  }
}
