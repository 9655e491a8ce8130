import { path, pointAt, routeOf } from '../roads/roads.fixtures.ts';

/** A Monday, at an hour that is neither quiet nor busy by default. */
export const NOON = new Date('2027-03-08T12:00:00Z');

/** 2 km, or 200 s on empty roads. */
export const EASTWARD = routeOf(path([0, 0], [2000, 0]));

/** A ride along `EASTWARD` that took so many seconds. */
export function driveOf(seconds, at = NOON) {
  return Array.from({ length: 80 }, (_, index) => ({
    ...pointAt(index * 25 + 12),
    heading: 90,
    metres: 25,
    seconds: seconds / 80,
    at,
  }));
}
