import type { Refusal } from '../api/api.types.ts';
import { firstName } from '../text/text-rules.ts';
import { formatWallTime, type Instant, toWallTime } from '../time/local-time.ts';
import type { Stop } from './ride.types.ts';
import { destinationOf } from './stops.ts';

export interface PlannedSpan {
  scheduledAt: Date | Instant;
  plannedEndAt: Date | Instant;
}

const startsBeforeEndOf = (one: PlannedSpan, other: PlannedSpan) =>
  new Date(one.scheduledAt).getTime() < new Date(other.plannedEndAt).getTime();

/** One ride may start at the very moment that another is planned to end. */
export function overlaps(one: PlannedSpan, other: PlannedSpan): boolean {
  return startsBeforeEndOf(one, other) && startsBeforeEndOf(other, one);
}

export function checkClash(
  childName: string,
  wanted: PlannedSpan,
  openRides: (PlannedSpan & { stops: Stop[] })[],
  timeZone: string,
): Refusal | null {
  const clash = openRides.find((ride) => overlaps(ride, wanted));
  if (!clash) return null;
  const from = formatWallTime(toWallTime(clash.scheduledAt, timeZone));
  const until = toWallTime(clash.plannedEndAt, timeZone).time;
  const ride = `a ride to ${destinationOf(clash).label} on ${from}, until about ${until}`;
  return { code: 'clash', message: `${firstName(childName)} already has ${ride}.` };
}
