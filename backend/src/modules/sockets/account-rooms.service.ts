import type { AccountFrame } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { EventBus } from '../../infra/events/event-bus.ts';
import { PeerGroups } from './peer-groups.ts';
import type { Peer } from './peer.ts';

const AGENTS = 'agents';

function roomsOf({ pass: { member } }: Peer): string[] {
  if (!member) return [];
  return member.role === 'agent' ? [member.id, AGENTS] : [member.id];
}

/** This server's `/account` sockets: a room for each user, and one for all agents. */
@Injectable()
export class AccountRooms {
  private readonly peers = new PeerGroups();

  constructor(events: EventBus) {
    events.on('toUser', ({ userId, frame }) => this.tell(userId, frame));
    events.on('toAgents', ({ frame }) => this.tell(AGENTS, frame));
    events.on('rideChanged', ({ rideId, userIds }) => {
      for (const userId of userIds) this.tell(userId, { event: 'ride.changed', data: { rideId } });
    });
    events.on('resumed', () => {
      for (const peer of this.peers.everyone()) peer.send({ event: 'resumed', data: {} });
    });
  }

  join(peer: Peer): void {
    for (const room of roomsOf(peer)) this.peers.add(room, peer);
  }

  leave(peer: Peer): void {
    for (const room of roomsOf(peer)) this.peers.remove(room, peer);
  }

  private tell(room: string, frame: AccountFrame): void {
    for (const peer of this.peers.of(room)) peer.send(frame);
  }
}
