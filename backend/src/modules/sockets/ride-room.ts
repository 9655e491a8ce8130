import { isLiveStatus, type RideFrame } from '@homebell/domain';
import type { ServerEvents } from '../../infra/events/server-events.ts';
import type { Peer } from './peer.ts';
import { framesBetween, type RideSnapshot } from './ride-snapshot.ts';

type Move = ServerEvents['carMoved'];

const isFormerDriver = ({ pass: { member } }: Peer, { driverId }: RideSnapshot) =>
  member?.role === 'driver' && member.id !== driverId;

/** This server's sockets on one ride, and what they were last shown. */
export class RideRoom {
  /** Each socket, and whether it has had its first snapshot. */
  private readonly peers = new Map<Peer, boolean>();
  private shown: RideSnapshot | null = null;
  /** While a snapshot is on its way, moves wait here so that it can't undo them. */
  private heldMove: Move | null = null;
  private isAwaitingSnapshot = false;

  get isEmpty(): boolean {
    return this.peers.size === 0;
  }

  join(peer: Peer): void {
    this.peers.set(peer, false);
  }

  leave(peer: Peer): void {
    this.peers.delete(peer);
  }

  holdMoves(): void {
    this.isAwaitingSnapshot = true;
  }

  releaseMoves(): void {
    this.isAwaitingSnapshot = false;
    if (this.heldMove) this.move(this.heldMove);
    this.heldMove = null;
  }

  show(snapshot: RideSnapshot): void {
    for (const [peer, isUpToDate] of this.peers) {
      if (isFormerDriver(peer, snapshot)) peer.endAccess();
      else peer.send(...framesBetween(isUpToDate ? this.shown : null, snapshot));
      this.peers.set(peer, true);
    }
    this.shown = snapshot;
  }

  move(move: Move): void {
    if (this.isAwaitingSnapshot) {
      this.heldMove = move;
      return;
    }
    const { shown } = this;
    const { position, etaAt } = move;
    if (!shown || !isLiveStatus(shown.status)) return;
    if (shown.position && shown.position.at >= position.at) return;

    this.shown = { ...shown, position, etaAt };
    for (const peer of this.peers.keys()) {
      peer.send({ event: 'ping', data: position }, { event: 'eta', data: { etaAt } });
    }
  }

  /** The holder of a share link is no user, and so hears none of these. */
  tell(userIds: string[], frame: RideFrame): void {
    for (const peer of this.peers.keys()) {
      if (peer.pass.member && userIds.includes(peer.pass.member.id)) peer.send(frame);
    }
  }
}
