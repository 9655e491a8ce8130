import type { SignIn } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Session } from '../../common/access/caller.decorator.ts';
import { hashToken, newSecretToken } from '../../common/access/secret-token.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { shareLookups } from '../../infra/database/share-lookups.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { SessionEntity } from './session.entity.ts';
import { UserEntity } from './user.entity.ts';
import { presentUser } from './user.view.ts';

type SessionRow = Session & { tokenHash: string };

/** Plain SQL, because it runs for every request. */
const FIND_SESSIONS = `
  SELECT token_hash AS "tokenHash", id, phone, (
    SELECT json_build_object('id', users.id, 'role', users.role)
    FROM users WHERE users.phone = sessions.phone
  ) AS member
  FROM sessions WHERE token_hash = ANY($1)`;

@Injectable()
export class Sessions {
  private readonly findByHash = shareLookups((tokenHashes) => this.findAll(tokenHashes));

  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
  ) {}

  async open(phone: string): Promise<SignIn> {
    const token = newSecretToken();
    const session = { phone, tokenHash: hashToken(token), createdAt: this.clock.now() };
    await this.db.manager.insert(SessionEntity, session);
    const user = await this.db.manager.findOneBy(UserEntity, { phone });
    return { token, user: user && presentUser(user) };
  }

  find(token: string): Promise<Session | null> {
    return this.findByHash(hashToken(token));
  }

  signOut(sessionId: string): Promise<void> {
    return this.db.transaction((tx) => this.end(tx, { id: sessionId }));
  }

  /** Ends one sign-in, or all of a number's, and closes their sockets. */
  async end(tx: EntityManager, which: { id: string } | { phone: string }): Promise<void> {
    for (const { id } of await tx.findBy(SessionEntity, which)) {
      await tx.delete(SessionEntity, id);
      await this.events.publish(tx, 'accessEnded', { grantId: id });
    }
  }

  private async findAll(tokenHashes: string[]): Promise<Map<string, Session>> {
    const rows = await this.db.query<SessionRow[]>(FIND_SESSIONS, [tokenHashes]);
    return new Map(rows.map(({ tokenHash, ...session }) => [tokenHash, session]));
  }
}
