import type { PageRequest, Refusal, Repeatable } from '../api/api.types.ts';
import type { CancellationCost } from '../rides/cancellation.ts';
import type { Instant, LocalDate, LocalTime, WallTime, Weekday } from '../time/local-time.ts';
import type {
  DayTimes,
  PackageTimes,
  SchoolLeg,
  SchoolRideType,
  Timetable,
} from './times.types.ts';

export const PACKAGE_PERIODS = ['weekly', 'monthly'] as const;
export type PackagePeriod = (typeof PACKAGE_PERIODS)[number];

export type PackageStatus = 'pendingPayment' | 'active' | 'expired' | 'cancelled';

/** Both days count. */
export interface PeriodDates {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface PackageInput extends PackageTimes, Repeatable {
  childId: string;
  homePlaceId: string;
  schoolPlaceId: string;
  weekdays: Weekday[];
  period: PackagePeriod;
  startDate: LocalDate;
}

/** The three always add up to `ridesTotal`. */
export interface RideCounts {
  ridesUsed: number;
  ridesBooked: number;
  credits: number;
}

export interface NextRenewal extends PeriodDates {
  chargeAt: Instant;
  priceMinor: number;
}

/** A period that "Renew now" would buy. `skipped`: its days off have since been removed. */
export interface RenewalProblem extends PeriodDates {
  kind: 'declined' | 'priceRise' | 'skipped';
  priceMinor: number;
  declineReason: string | null;
}

/** One period of a series. Each renewal adds a package with the same `seriesId`. */
export interface Package extends PackageTimes, PeriodDates, RideCounts {
  id: string;
  seriesId: string;
  parentId: string;
  /** These three are null once the child or place is deleted. */
  childId: string | null;
  homePlaceId: string | null;
  schoolPlaceId: string | null;
  orderId: string;
  status: PackageStatus;
  period: PackagePeriod;
  weekdays: Weekday[];
  dayTimes: DayTimes[];
  /** The package's own times are the latest. This also has those that hold until then. */
  timetable: Timetable;
  ridesTotal: number;
  km: number;
  fareMinor: number;
  priceMinor: number;
  refundedMinor: number;
  currency: string;
  /** No later period is bought. What follows is the same on every package of the series. */
  isLatest: boolean;
  renews: boolean;
  nextRenewal: NextRenewal | null;
  renewalProblem: RenewalProblem | null;
}

export interface PackageFilter extends PageRequest {
  /** Unpaid and active packages, and the latest of a series that is waiting to renew. */
  phase?: 'current';
}

export interface QuotedLeg extends SchoolLeg {
  plannedEndAt: Instant;
  /** It becomes a credit. */
  isDayOff: boolean;
  /** While any leg has one, the package can't be ordered. */
  clash: Refusal | null;
}

export interface PackageQuote extends PeriodDates {
  /** The mean of the two directions. */
  km: number;
  /** From home to school. */
  polyline: string;
  ridesTotal: number;
  /** The part of `fareMinor` that doesn't depend on the distance. */
  fareBaseMinor: number;
  fareMinor: number;
  priceMinor: number;
  currency: string;
  legs: QuotedLeg[];
  nextRenewal: NextRenewal;
  /** First names of the siblings who ride at the same time, each in a car of their own. */
  siblings: string[];
}

export interface MakeUpRideInput extends WallTime, Repeatable {
  type: SchoolRideType;
  arriveBy?: LocalTime;
}

export interface RenewalChoice {
  renews: boolean;
}

export interface RideToCancel {
  rideId: string;
  childId: string | null;
  type: SchoolRideType;
  scheduledAt: Instant;
  feeMinor: number;
}

/** What cancelling a series, or taking days off, would do right now. */
export interface CancellationPreview extends CancellationCost {
  rides: RideToCancel[];
  /** A ride with a child in the car goes on, and is paid for. */
  hasChildAboard: boolean;
}
