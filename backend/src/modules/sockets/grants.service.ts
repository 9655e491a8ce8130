import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DataSource } from 'typeorm';
import { notSignedIn, tooOften } from '../../common/errors/api.error.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { CatchUpQueue } from './catch-up-queue.ts';
import { PeerGroups } from './peer-groups.ts';
import type { Peer } from './peer.ts';

const MAX_SOCKETS_PER_GRANT = 100;
const MAX_ENDED_REMEMBERED = 10_000;

const FIND_ENDED = `
  SELECT grant_id AS "grantId" FROM unnest($1::uuid[]) AS grant_id
  WHERE NOT EXISTS (SELECT FROM sessions WHERE id = grant_id)
    AND NOT EXISTS (SELECT FROM share_links WHERE id = grant_id AND NOT revoked)`;

/** Knows the sign-in or share link behind every open socket, and closes the socket with it. */
@Injectable()
export class Grants {
  private readonly peers = new PeerGroups();
  /** A grant can end while a handshake that it allowed is still under way. */
  private readonly ended = new LRUCache<string, true>({ max: MAX_ENDED_REMEMBERED });
  private readonly doubtful = new CatchUpQueue((grantIds) => this.checkAgain(grantIds));

  constructor(
    private readonly db: DataSource,
    events: EventBus,
  ) {
    events.on('accessEnded', ({ grantId }) => this.end(grantId));
    events.on('resumed', () => this.peers.keys().forEach((id) => this.doubtful.add(id)));
  }

  requireUsable(grantId: string): void {
    if (this.ended.has(grantId)) throw notSignedIn();
    if (this.peers.of(grantId).length >= MAX_SOCKETS_PER_GRANT) {
      throw tooOften(`A token may hold at most ${MAX_SOCKETS_PER_GRANT} sockets open.`);
    }
  }

  add(peer: Peer): void {
    this.peers.add(peer.pass.grantId, peer);
  }

  remove(peer: Peer): void {
    this.peers.remove(peer.pass.grantId, peer);
  }

  everyone(): Peer[] {
    return this.peers.everyone();
  }

  private end(grantId: string): void {
    this.ended.set(grantId, true);
    for (const peer of this.peers.of(grantId)) peer.endAccess();
  }

  private async checkAgain(grantIds: string[]): Promise<void> {
    const inUse = grantIds.filter((id) => this.peers.of(id).length > 0);
    if (inUse.length === 0) return;
    const ended = await this.db.query<{ grantId: string }[]>(FIND_ENDED, [inUse]);
    for (const { grantId } of ended) this.end(grantId);
  }
}
