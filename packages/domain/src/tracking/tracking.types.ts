import type { Ping, Ride } from '../rides/ride.types.ts';

export const PING_INTERVAL_SECONDS = 5;
export const SIGNAL_LOST_SECONDS = 60;
export const MAX_PINGS_PER_REQUEST = 500;

export interface PingBatch {
  pings: Ping[];
}

/** The part of a ride that its socket keeps fresh. */
export type RideProgress = Pick<Ride, 'status' | 'signalLost' | 'position' | 'etaAt'>;

/** Where the car really went, as polylines. Each is null if too few positions are kept. */
export interface Trail {
  toPickup: string | null;
  withChild: string | null;
}
