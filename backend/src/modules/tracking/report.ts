import type { Ping } from '@homebell/domain';
import type { Leg, LegRoute } from './eta/leg.ts';

export interface FoundRoute {
  id: string;
  route: LegRoute;
  leg: Leg;
}

/** Something that was learnt about a driver's car: where it has been, or its way from there. */
export interface Report {
  rideId: string;
  driverId: string;
  /** Oldest first. */
  pings: Ping[];
  route?: FoundRoute;
}
