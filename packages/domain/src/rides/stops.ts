import type { Place } from '../places/place.types.ts';
import type { Stop } from './ride.types.ts';

function kindOfStop(order: number, count: number): Stop['kind'] {
  if (order === 0) return 'pickup';
  return order === count - 1 ? 'dropoff' : 'stop';
}

/** Copies places into a ride, so that editing a place never changes the ride. */
export function stopsThrough(places: Place[]): Stop[] {
  return places.map(({ id, label, addressText, lat, lng }, order) => ({
    order,
    kind: kindOfStop(order, places.length),
    placeId: id,
    label,
    addressText,
    lat,
    lng,
    arrivedAt: null,
    doneAt: null,
  }));
}

function requireStop(stop: Stop | undefined): Stop {
  if (!stop) throw new Error('This ride no longer has its stops.');
  return stop;
}

export const pickupOf = (ride: { stops: Stop[] }) => requireStop(ride.stops[0]);
export const destinationOf = (ride: { stops: Stop[] }) => requireStop(ride.stops.at(-1));
