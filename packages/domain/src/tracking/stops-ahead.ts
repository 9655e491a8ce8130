import type { Ride, Stop } from '../rides/ride.types.ts';
import { destinationOf, pickupOf } from '../rides/stops.ts';

/** Where the ETA is for: the pickup until the child is aboard, then all the stops that are left. */
export function stopsAhead(ride: Pick<Ride, 'status' | 'stops'>): Stop[] {
  if (ride.status !== 'onboard') return [pickupOf(ride)];
  const between = ride.stops.filter(({ kind, doneAt }) => kind === 'stop' && !doneAt);
  return [...between, destinationOf(ride)];
}
