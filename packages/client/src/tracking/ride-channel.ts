import type { RideFrame, RideProgress } from '@homebell/domain';
import { createStore, type StoreApi } from 'zustand';
import { ridesApi } from '../rides/rides.api.ts';
import { sharesApi } from '../shares/shares.api.ts';
import { Channel } from '../sockets/channel.ts';
import { liveChangesIn, type LiveRide, withoutStaleCar } from './live-ride.ts';

/** A ride, as reached by the sign-in or by a share link. */
export interface RideAccess {
  id: string;
  shareToken?: string;
}

type Heard = Partial<RideProgress> & Pick<LiveRide, 'polyline' | 'connection'>;

/** A ride's socket, with a store of the latest that it has said. */
class RideChannel extends Channel<RideFrame> {
  readonly store: StoreApi<Heard>;

  constructor({ id, shareToken }: RideAccess) {
    const store = createStore<Heard>(() => ({ polyline: null, connection: 'connecting' }));
    super({
      path: `/ride/${id}`,
      shareToken,
      checkAccess: () => (shareToken ? sharesApi.view(shareToken) : ridesApi.read(id)),
      onState: (connection) => store.setState({ connection }),
      onFrame: (frame) => store.setState(liveChangesIn(frame)),
    });
    this.store = store;
  }

  /** Takes in a ride that was read over REST, unless the socket knows better. */
  offer(read: RideProgress): void {
    const { connection, position } = this.store.getState();
    const isOlder = position && read.position && read.position.at < position.at;
    if (connection !== 'open' && !isOlder) this.store.setState(withoutStaleCar(read));
  }
}

// A channel outlives its socket, so that a screen reopened offline still has the last position.
const channels = new Map<string, RideChannel>();

export function rideChannel(access: RideAccess): RideChannel {
  const key = access.shareToken ?? access.id;
  const channel = channels.get(key) ?? new RideChannel(access);
  channels.set(key, channel);
  return channel;
}
