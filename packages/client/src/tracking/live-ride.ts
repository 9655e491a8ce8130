import { isLiveStatus, type RideFrame, type RideProgress } from '@homebell/domain';
import type { SocketState } from '../sockets/server-socket.ts';

export interface LiveRide extends RideProgress {
  /** The road route of the present leg: to the pickup, then through the stops that are left. */
  polyline: string | null;
  /** This device's connection. The driver's is `signalLost`. */
  connection: SocketState;
}

const NOT_TRACKED = { position: null, etaAt: null, polyline: null };

/** A ride that isn't under way has no car to show. */
export const withoutStaleCar = (news: Pick<RideProgress, 'status'>): Partial<LiveRide> =>
  isLiveStatus(news.status) ? news : { ...news, ...NOT_TRACKED };

/** What a frame changes about a live ride. */
export function liveChangesIn(frame: RideFrame): Partial<LiveRide> {
  if (frame.event === 'ping') return { position: frame.data };
  if (frame.event === 'eta' || frame.event === 'route') return frame.data;
  return frame.event === 'status' ? withoutStaleCar(frame.data) : {};
}
