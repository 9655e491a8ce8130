import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { EventBus } from '../../infra/events/event-bus.ts';
import { CatchUpQueue } from './catch-up-queue.ts';
import type { Peer } from './peer.ts';
import { RideRoom } from './ride-room.ts';
import { readSnapshots } from './ride-snapshot.ts';

/** This server's `/ride/:id` sockets. A move is passed on as it is; other changes are read first. */
@Injectable()
export class RideRooms {
  private readonly rooms = new Map<string, RideRoom>();
  private readonly outdated = new CatchUpQueue((rideIds) => this.showSnapshots(rideIds));

  constructor(
    private readonly db: DataSource,
    events: EventBus,
  ) {
    events.on('carMoved', (move) => this.rooms.get(move.rideId)?.move(move));
    events.on('rideChanged', ({ rideId }) => this.refresh(rideId));
    events.on('routeChanged', ({ rideId }) => this.refresh(rideId));
    events.on('resumed', () => this.rooms.forEach((_, rideId) => this.refresh(rideId)));
    events.on('toRide', ({ rideId, userIds, frame }) => {
      this.rooms.get(rideId)?.tell(userIds, frame);
    });
  }

  join(peer: Peer, rideId: string): void {
    const room = this.rooms.get(rideId) ?? new RideRoom();
    this.rooms.set(rideId, room);
    room.join(peer);
    this.refresh(rideId);
  }

  leave(peer: Peer, rideId: string): void {
    const room = this.rooms.get(rideId);
    room?.leave(peer);
    if (room?.isEmpty) this.rooms.delete(rideId);
  }

  private refresh(rideId: string): void {
    const room = this.rooms.get(rideId);
    if (!room) return;
    room.holdMoves();
    this.outdated.add(rideId);
  }

  private async showSnapshots(rideIds: string[]): Promise<void> {
    const watched = rideIds.filter((rideId) => this.rooms.has(rideId));
    if (watched.length === 0) return;
    for (const rideId of watched) this.rooms.get(rideId)?.expectSnapshot();
    const snapshots = await readSnapshots(this.db, watched);
    for (const [rideId, snapshot] of snapshots) this.rooms.get(rideId)?.show(snapshot);
  }
}
