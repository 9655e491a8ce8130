import { isWithinInterval, subHours } from 'date-fns';

const LONGEST_OFFLINE_HOURS = 7 * 24;

/** When an SOS was pressed: the phone's word where that is believable, and otherwise now. */
export function sosPressedAt(claimed: string | undefined, now: Date): Date {
  const at = new Date(claimed ?? now);
  return isWithinInterval(at, { start: subHours(now, LONGEST_OFFLINE_HOURS), end: now }) ? at : now;
}
