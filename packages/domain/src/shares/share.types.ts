import type { Ride, Stop } from '../rides/ride.types.ts';
import type { Instant } from '../time/local-time.ts';
import type { RideProgress } from '../tracking/tracking.types.ts';

export const MAX_SHARES_PER_RIDE = 20;

export interface ShareLink {
  id: string;
  rideId: string;
  token: string;
  url: string;
  createdBy: string;
  createdAt: Instant;
  /** An estimate until the ride ends. */
  expiresAt: Instant;
  revoked: boolean;
}

export type SharedStop = Pick<Stop, 'order' | 'kind' | 'lat' | 'lng' | 'doneAt'>;

/** All that the holder of a share link may see. */
export interface SharedRide
  extends RideProgress, Pick<Ride, 'id' | 'scheduledAt' | 'endedAt' | 'driver'> {
  childFirstName: string | null;
  stops: SharedStop[];
}
