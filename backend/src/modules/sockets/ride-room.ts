import { isLiveStatus, type RideFrame } from '@homebell/domain';
import type { ServerEvents } from '../../infra/events/server-events.ts';
import type { Peer } from './peer.ts';
import { framesBetween, type RideSnapshot } from './ride-snapshot.ts';

const MAX_HELD_MOVES = 10;

type Move = ServerEvents['carMoved'];

const isFormerDriver = ({ pass: { member } }: Peer, { driverId }: RideSnapshot) =>
  member?.role === 'driver' && member.id !== driverId;

/** A socket's first snapshot is one that was read after it joined. */
type Stage = 'joined' | 'awaitingSnapshot' | 'upToDate';

/** This server's sockets on one ride, and what they were last shown. */
export class RideRoom {
  private readonly peers = new Map<Peer, Stage>();
  private shown: RideSnapshot | null = null;
  private isHoldingMoves = false;
  private heldMoves: Move[] = [];

  get isEmpty(): boolean {
    return this.peers.size === 0;
  }

  join(peer: Peer): void {
    this.peers.set(peer, 'joined');
  }

  leave(peer: Peer): void {
    this.peers.delete(peer);
  }

  /** Makes moves wait for the next snapshot, so that it can't undo them. */
  holdMoves(): void {
    this.isHoldingMoves = true;
  }

  expectSnapshot(): void {
    this.holdMoves();
    for (const [peer, stage] of this.peers) {
      if (stage === 'joined') this.peers.set(peer, 'awaitingSnapshot');
    }
  }

  show(snapshot: RideSnapshot): void {
    for (const [peer, stage] of this.peers) {
      if (stage === 'joined') continue;
      if (isFormerDriver(peer, snapshot)) peer.endAccess();
      else peer.send(...framesBetween(stage === 'upToDate' ? this.shown : null, snapshot));
      this.peers.set(peer, 'upToDate');
    }
    this.shown = snapshot;
    this.isHoldingMoves = false;
    for (const move of this.heldMoves.splice(0)) this.move(move);
  }

  move(move: Move): void {
    if (this.isHoldingMoves) this.heldMoves = [...this.heldMoves, move].slice(-MAX_HELD_MOVES);
    else this.showMove(move);
  }

  /** The holder of a share link is no user, and so hears none of these. */
  tell(userIds: string[], frame: RideFrame): void {
    for (const peer of this.peers.keys()) {
      if (peer.pass.member && userIds.includes(peer.pass.member.id)) peer.send(frame);
    }
  }

  private showMove({ position, etaAt }: Move): void {
    const { shown } = this;
    if (!shown || !isLiveStatus(shown.status)) return;
    if (shown.position && shown.position.at >= position.at) return;

    shown.position = position;
    shown.etaAt = etaAt;
    const frames: RideFrame[] = [
      { event: 'ping', data: position },
      { event: 'eta', data: { etaAt } },
    ];
    for (const [peer, stage] of this.peers) {
      if (stage === 'upToDate') peer.send(...frames);
    }
  }
}
