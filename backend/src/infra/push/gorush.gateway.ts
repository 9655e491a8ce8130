import type { NoticeText, NotificationKind } from '@homebell/domain';
import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Config } from '../../config/config.ts';
import { ProductionConfig } from '../../config/production.config.ts';
import { takeTurn } from '../database/locks.ts';
import { type Push, toGorushMessage } from './gorush-message.ts';
import { PushTokenEntity } from './push-token.entity.ts';
import type { PushGateway, SessionPushToken } from './push.gateway.ts';

const TIMEOUT_MS = 5000;

/** How Apple and Google, by way of Gorush, say that a token will never work again. */
const DEAD_TOKEN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|entity was not found|not a valid FCM registration token/i;

/** Gorush answers 200 whatever happens, and lists failures only in its sync mode. */
interface GorushReply {
  logs?: { error: string }[] | null;
}

/** Sends through the operator's Gorush, to each phone's own Apple or Google token. */
@Injectable()
export class GorushGateway implements PushGateway {
  constructor(
    @Inject(Config) private readonly config: ProductionConfig,
    private readonly db: DataSource,
  ) {}

  /** A phone belongs to whoever signed in on it last. */
  async register(token: SessionPushToken): Promise<void> {
    await this.db.transaction(async (tx) => {
      await takeTurn(tx, `push token ${token.sessionId}`);
      await tx.delete(PushTokenEntity, { sessionId: token.sessionId });
      await tx.upsert(PushTokenEntity, token, ['token']);
    });
  }

  async send(userId: string, kind: NotificationKind, rideId: string | null, text: NoticeText) {
    const phones = await this.db.manager.findBy(PushTokenEntity, { userId });
    await Promise.all(phones.map((phone) => this.sendTo(phone, { ...text, kind, rideId })));
  }

  /** One request a phone, because Gorush masks the token in its list of failures. */
  private async sendTo(phone: PushTokenEntity, push: Push): Promise<void> {
    const { gorushUrl, iosBundleId } = this.config;
    const response = await fetch(new URL('/api/push', gorushUrl), {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: [toGorushMessage(phone, push, iosBundleId)] }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Gorush answered ${response.status}.`);

    const failure = ((await response.json()) as GorushReply).logs?.[0];
    if (!failure) return;
    // A network error quotes Apple's address, which ends in the token.
    if (!DEAD_TOKEN.test(failure.error)) throw new Error(failure.error.replaceAll(phone.token, ''));
    await this.db.manager.delete(PushTokenEntity, { token: phone.token });
  }
}
