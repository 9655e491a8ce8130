import { addMinutes, max, subMinutes } from 'date-fns';
import type { RideType } from './ride.types.ts';

export const SEARCH_LEAD_MINUTES = 30;
export const SEARCH_MINUTES = 10;
const SCHOOL_SEARCH_CUTOFF_MINUTES = 10;
/** So long after its time, nobody is expecting a ride's car any more. */
const TOO_LATE_TO_RESUME_MINUTES = 120;

export interface SearchWindow {
  searchFrom: Date;
  searchUntil: Date;
}

/** When to look for the driver of a ride that is booked, paid for or moved at `now`. */
export function searchWindowFor(type: RideType, scheduledAt: Date, now: Date): SearchWindow {
  const searchFrom = max([now, subMinutes(scheduledAt, SEARCH_LEAD_MINUTES)]);
  const searchUntil =
    type === 'quick'
      ? addMinutes(searchFrom, SEARCH_MINUTES)
      : subMinutes(scheduledAt, SCHOOL_SEARCH_CUTOFF_MINUTES);
  return { searchFrom, searchUntil };
}

/** When to look again for the driver of a ride that is handed back at `now`. */
export function resumedSearchWindow(
  { scheduledAt, searchUntil }: { scheduledAt: Date; searchUntil: Date },
  now: Date,
): SearchWindow {
  const isTooLate = now > addMinutes(scheduledAt, TOO_LATE_TO_RESUME_MINUTES);
  return {
    searchFrom: now,
    searchUntil: isTooLate ? now : max([searchUntil, addMinutes(now, SEARCH_MINUTES)]),
  };
}
