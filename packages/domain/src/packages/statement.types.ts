import type { CancelReason } from '../rides/ride.types.ts';
import type { WallTime } from '../time/local-time.ts';
import type { SchoolRideType } from './times.types.ts';

/** Why a leg became a credit in place of a ride. */
export type SkipReason = 'dayOff' | 'clash' | 'tooLate';

export type RideOutcome = 'booked' | 'completed' | 'lateFee' | 'credit';

export interface StatementLine extends WallTime {
  /** Null for a leg that was never booked. */
  rideId: string | null;
  type: SchoolRideType;
  isMakeUp: boolean;
  outcome: RideOutcome;
  /** Given for a late fee and for a credit. */
  reason: CancelReason | SkipReason | 'noDriver' | null;
  costMinor: number;
}

export interface PackageStatement {
  /** Earliest first. */
  lines: StatementLine[];
  priceMinor: number;
  completedMinor: number;
  lateFeesMinor: number;
  bookedMinor: number;
  /** What is left of the price after those three. It is refunded when the package ends. */
  unusedMinor: number;
  refundedMinor: number;
}
