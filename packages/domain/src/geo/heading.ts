import type { LatLng } from './distance.ts';

export interface CarPosition extends LatLng {
  /** Degrees clockwise from north. Phones report −1 when they don't know. */
  heading?: number;
  speedKph?: number;
}

/** Below this speed, a phone's heading is mostly noise. */
const MOVING_KPH = 5;

/** The way the car is going, or null if it is standing or its phone doesn't know. */
export function knownHeading({ heading = -1, speedKph = -1 }: CarPosition): number | null {
  const isStanding = speedKph >= 0 && speedKph < MOVING_KPH;
  return heading < 0 || isStanding ? null : heading % 360;
}

/** The compass direction from one point to a nearby one. */
export function headingBetween(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  const degrees = (Math.atan2(east, to.lat - from.lat) * 180) / Math.PI;
  return (degrees + 360) % 360;
}

/** The angle between two headings, from 0 to 180. */
export function degreesApart(one: number, other: number): number {
  const apart = Math.abs(one - other) % 360;
  return Math.min(apart, 360 - apart);
}
