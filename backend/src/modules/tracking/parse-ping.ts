import { MAX_PINGS_PER_REQUEST, type Ping } from '@homebell/domain';
import { isObject } from 'class-validator';
import { badInput } from '../../common/errors/api.error.ts';
import { isInstant } from '../../common/input/field.decorators.ts';

// Pings are checked by hand, since the validation pipe would be a fifth of the server's work.

const MAX_HEADING_DEGREES = 360;
const MAX_SPEED_KPH = 400;

type Fields = Record<string, unknown>;

function coordinate(ping: Fields, name: string, limit: number): number {
  const degrees = ping[name];
  if (typeof degrees === 'number' && Math.abs(degrees) <= limit) return degrees;
  throw badInput(`${name} must be a number from -${limit} to ${limit}.`);
}

/** An impossible reading, such as the −1 for "unknown", is left out and the position is kept. */
function reading(ping: Fields, name: string, max: number): number | undefined {
  const value = ping[name] ?? -1;
  if (typeof value !== 'number') throw badInput(`${name} must be a number.`);
  return value >= 0 && value <= max ? value : undefined;
}

export function parsePing(ping: unknown): Ping {
  if (!isObject<Fields>(ping)) throw badInput('A ping must be an object.');
  if (typeof ping.at !== 'string' || !isInstant(ping.at)) {
    throw badInput('at must be an instant like 2027-03-15T07:30:00Z.');
  }
  return {
    lat: coordinate(ping, 'lat', 90),
    lng: coordinate(ping, 'lng', 180),
    at: new Date(ping.at).toISOString(),
    heading: reading(ping, 'heading', MAX_HEADING_DEGREES),
    speedKph: reading(ping, 'speedKph', MAX_SPEED_KPH),
    accuracyM: reading(ping, 'accuracyM', Number.MAX_VALUE),
  };
}

export function parsePingBatch(body: unknown): Ping[] {
  const pings = isObject<Fields>(body) && body.pings;
  if (!Array.isArray(pings) || pings.length === 0 || pings.length > MAX_PINGS_PER_REQUEST) {
    throw badInput(`pings must be a list of 1 to ${MAX_PINGS_PER_REQUEST} pings.`);
  }
  return pings.map(parsePing);
}
