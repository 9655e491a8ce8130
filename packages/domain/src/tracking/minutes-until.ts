import { differenceInMinutes } from 'date-fns';
import type { Instant } from '../time/local-time.ts';

/** Never less than one: a car that hasn't arrived is not "0 min" away. */
export function minutesUntil(etaAt: Date | Instant, now: Date): number {
  return Math.max(1, differenceInMinutes(etaAt, now, { roundingMethod: 'round' }));
}
