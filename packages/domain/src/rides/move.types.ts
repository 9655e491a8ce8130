import type { LocalDate, LocalTime, WallTime, Weekday } from '../time/local-time.ts';

/** Moving a ride to its `movedFrom` puts it back. */
export interface RideMove extends WallTime {
  arriveBy?: LocalTime;
}

export const TIMING_MODES = ['pickUpAt', 'arriveBy'] as const;
export type TimingMode = (typeof TIMING_MODES)[number];

export interface TimingRequest {
  /** The pickup, any stops between, and the destination. */
  placeIds: string[];
  date: LocalDate;
  /** For a package's leg. The answer then holds on each of these days in the week from `date`. */
  weekdays?: Weekday[];
  mode: TimingMode;
  time: LocalTime;
}

export interface RideTiming {
  pickupTime: LocalTime;
  /** By the cautious travel time. */
  dropOffTime: LocalTime;
}
