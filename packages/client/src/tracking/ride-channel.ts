import type { ClientFrame, RideFrame, RideProgress } from '@homebell/domain';
import { createStore } from 'zustand/vanilla';
import { ridesApi } from '../rides/rides.api.ts';
import { sharesApi } from '../shares/shares.api.ts';
import { ServerSocket } from '../sockets/server-socket.ts';
import { liveChangesIn, type LiveRide } from './live-ride.ts';

/** A ride, as reached by the sign-in or by a share link. */
export interface RideAccess {
  id: string;
  shareToken?: string;
}

type Heard = Partial<RideProgress> & Pick<LiveRide, 'polyline' | 'connection'>;

/** One ride's socket, shared by everything in the app that follows that ride. */
class RideChannel {
  readonly store = createStore<Heard>(() => ({ polyline: null, connection: 'connecting' }));
  private readonly access: RideAccess;
  private readonly members = new Set<{ onFrame?: (frame: RideFrame) => void }>();
  private socket?: ServerSocket<RideFrame>;

  constructor(access: RideAccess) {
    this.access = access;
  }

  /** Keeps the socket open until the returned function is called. */
  join(onFrame?: (frame: RideFrame) => void): () => void {
    const member = { onFrame };
    this.members.add(member);
    this.socket ??= this.connect();
    return () => {
      this.members.delete(member);
      if (this.members.size === 0) this.disconnect();
    };
  }

  /** False if the socket isn't open. */
  send(frame: ClientFrame): boolean {
    return this.socket?.send(frame) ?? false;
  }

  /** Takes in a ride that was read over REST, unless the socket knows better. */
  offer(read: RideProgress): void {
    const { connection, position } = this.store.getState();
    const isOlder = position && read.position && read.position.at < position.at;
    if (connection !== 'open' && !isOlder) this.store.setState(read);
  }

  private connect(): ServerSocket<RideFrame> {
    const { id, shareToken } = this.access;
    return new ServerSocket<RideFrame>({
      path: `/ride/${id}`,
      shareToken,
      checkAccess: () => (shareToken ? sharesApi.view(shareToken) : ridesApi.read(id)),
      onState: (connection) => this.store.setState({ connection }),
      onFrame: (frame) => {
        this.store.setState(liveChangesIn(frame));
        for (const { onFrame } of this.members) onFrame?.(frame);
      },
    });
  }

  private disconnect(): void {
    this.socket?.close();
    this.socket = undefined;
    this.store.setState({ connection: 'connecting' });
  }
}

// A channel outlives its socket, so that a screen reopened offline still has the last position.
const channels = new Map<string, RideChannel>();

export function rideChannel({ id, shareToken }: RideAccess): RideChannel {
  const key = shareToken ?? id;
  const channel = channels.get(key) ?? new RideChannel({ id, shareToken });
  channels.set(key, channel);
  return channel;
}
