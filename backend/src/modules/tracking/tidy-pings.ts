import type { Ping } from '@homebell/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { isFromFuture, secondsBetween } from './eta/fix-filter.ts';

const MAX_AGE_MS = millisecondsInDay;
const MAX_HEADING_DEGREES = 360;
const MAX_SPEED_KPH = 400;

const isAncient = (ping: Ping, now: Date) => now.getTime() - Date.parse(ping.at) > MAX_AGE_MS;

/** Phones report a reading that they don't have as a negative number. */
const ifKnown = (reading = -1, max = Infinity) =>
  reading >= 0 && reading <= max ? reading : undefined;

/** Oldest first, in UTC, and without the pings whose time can't be true. */
export function tidyPings(pings: Ping[], now: Date): Ping[] {
  return pings
    .filter((ping) => !isFromFuture(ping, now) && !isAncient(ping, now))
    .sort((one, other) => secondsBetween(other, one))
    .map((ping) => ({
      lat: ping.lat,
      lng: ping.lng,
      at: new Date(ping.at).toISOString(),
      heading: ifKnown(ping.heading, MAX_HEADING_DEGREES),
      speedKph: ifKnown(ping.speedKph, MAX_SPEED_KPH),
      accuracyM: ifKnown(ping.accuracyM),
    }));
}
