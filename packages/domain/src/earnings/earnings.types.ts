import type { RideType } from '../rides/ride.types.ts';
import type { Instant, LocalDate } from '../time/local-time.ts';

/** The driver's share of one ride's fare, or of the fee for cancelling it late. */
export interface Earning {
  rideId: string;
  source: 'fare' | 'lateFee';
  type: RideType;
  scheduledAt: Instant;
  km: number;
  amountMinor: number;
}

export interface EarningsDay {
  date: LocalDate;
  totalMinor: number;
  /** Earliest first. */
  earnings: Earning[];
}

export interface EarningsWeek {
  totalMinor: number;
  /** Monday to Sunday. */
  days: EarningsDay[];
}
