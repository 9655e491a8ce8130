import { addMinutes, max, subMinutes } from 'date-fns';
import type { RideType } from './ride.types.ts';

export const SEARCH_LEAD_MINUTES = 30;
export const SEARCH_MINUTES = 10;
const SCHOOL_SEARCH_CUTOFF_MINUTES = 10;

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
