import type { NoticeText, NotificationKind, PushToken } from '@homebell/domain';

/** A phone's token. It lasts as long as the sign-in that registered it. */
export interface SessionPushToken extends PushToken {
  userId: string;
  sessionId: string;
}

export abstract class PushGateway {
  abstract register(token: SessionPushToken): Promise<void>;

  /** Reaches all of the user's phones. Rejects if trying again might help. */
  abstract send(
    userId: string,
    kind: NotificationKind,
    rideId: string | null,
    text: NoticeText,
  ): Promise<void>;
}
