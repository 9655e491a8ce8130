import { isLiveStatus, type RideFrame, type RideProgress } from '@homebell/domain';
import type { SocketState } from '../sockets/server-socket.ts';

export interface LiveRide extends RideProgress {
  /** The road route of the present leg: to the pickup, then through the stops that are left. */
  polyline: string | null;
  /** This device's connection. The driver's is `signalLost`. */
  connection: SocketState;
}

const NOT_TRACKED = { position: null, etaAt: null, polyline: null };

/** What a frame changes about a live ride. */
export function liveChangesIn(frame: RideFrame): Partial<LiveRide> {
  if (frame.event === 'ping') return { position: frame.data };
  if (frame.event === 'eta' || frame.event === 'route') return frame.data;
  if (frame.event !== 'status') return {};
  return isLiveStatus(frame.data.status) ? frame.data : { ...frame.data, ...NOT_TRACKED };
}
