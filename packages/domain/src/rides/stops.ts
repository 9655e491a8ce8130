import type { Refusal } from '../api/api.types.ts';
import { metresBetween } from '../geo/distance.ts';
import type { Address, Place } from '../places/place.types.ts';
import type { Stop } from './ride.types.ts';

const SAME_PLACE_METRES = 5;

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

export function checkStops(stops: Address[]): Refusal | null {
  const repeated = stops.find((stop, order) => {
    const previous = stops[order - 1];
    return previous && metresBetween(previous, stop) < SAME_PLACE_METRES;
  });
  if (!repeated) return null;
  const message = `The ride would go from ${repeated.label} to the same place. Choose another.`;
  return { code: 'samePlace', message };
}

function requireStop(stop: Stop | undefined): Stop {
  if (!stop) throw new Error('This ride no longer has its stops.');
  return stop;
}

export const pickupOf = (ride: { stops: Stop[] }) => requireStop(ride.stops[0]);
export const destinationOf = (ride: { stops: Stop[] }) => requireStop(ride.stops.at(-1));
