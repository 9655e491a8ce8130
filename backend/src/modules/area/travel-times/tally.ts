import { type LatLng, toWallTime, weekdayOf } from '@homebell/domain';

/** A running total over many rides, and all that is kept of them. */
export interface Tally {
  /** A square of the map and a direction, or an hour and a kind of day. */
  key: string;
  /** The time that cars really took. */
  seconds: number;
  /** What they took it for: metres in a square, and in an hour the seconds that were usual. */
  basis: number;
  /** When it was last added to, in months since year 0. A finer date could point to one ride. */
  month: number;
}

export type Tallies = ReadonlyMap<string, Tally>;

export interface HourOfDay {
  days: 'weekday' | 'weekend';
  hour: number;
}

/** 200 m. */
const SQUARE_DEGREES = 0.0018;

export function squareKey({ lat, lng }: LatLng, heading: number): string {
  const row = Math.floor(lat / SQUARE_DEGREES);
  const narrowing = Math.cos((row * SQUARE_DEGREES * Math.PI) / 180);
  const column = Math.floor((lng * narrowing) / SQUARE_DEGREES);
  return `${row},${column},${'NESW'.charAt(Math.round(heading / 90) % 4)}`;
}

export function hourOf(at: Date, timeZone: string): HourOfDay {
  const { date, time } = toWallTime(at, timeZone);
  return { days: weekdayOf(date) <= 5 ? 'weekday' : 'weekend', hour: Number(time.slice(0, 2)) };
}

export const hourKey = ({ days, hour }: HourOfDay) => `${days},${hour}`;
