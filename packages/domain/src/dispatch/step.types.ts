import type { LatLng } from '../geo/distance.ts';
import type { RideStatus, Stop } from '../rides/ride.types.ts';
import type { Instant } from '../time/local-time.ts';

/** What a driver does after accepting. `childAbsent` takes the place of `pickUp`. */
export type StepKind = 'start' | 'arrive' | 'pickUp' | 'stopDone' | 'dropOff' | 'childAbsent';

/** Each step is posted to `/rides/:id/` and its path. */
export const STEP_PATHS: Record<StepKind, string> = {
  start: 'start',
  arrive: 'arrive',
  pickUp: 'pick-up',
  stopDone: 'stop-done',
  dropOff: 'drop-off',
  childAbsent: 'child-absent',
};

/** Where and when the driver tapped. With no time, it is now. */
export interface StepInput extends LatLng {
  at?: Instant;
  /** For `stopDone`: the `order` of the stop, so that a resend can't finish the one after it. */
  stopOrder?: number;
  /** For a `dropOff` away from the destination. */
  reason?: string;
}

export interface DriverStep extends StepInput {
  kind: StepKind;
  at: Instant;
}

export interface NextStep {
  kind: Exclude<StepKind, 'childAbsent'>;
  /** Where the driver is heading for, or waiting. */
  stop: Stop;
}

/** The part of a ride that steps change. */
export interface RideSoFar {
  status: RideStatus;
  stops: Stop[];
}
