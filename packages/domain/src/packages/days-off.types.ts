import type { Repeatable } from '../api/api.types.ts';
import type { CancellationConsent } from '../rides/cancellation.ts';
import type { LocalDate } from '../time/local-time.ts';

/** Both days count. */
export interface DayRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

export interface DaysOff extends DayRange {
  id: string;
  childIds: string[];
}

export interface DaysOffInput extends DayRange, Repeatable, CancellationConsent {
  childIds: string[];
}

export interface DaysOffRemoval {
  ridesRebooked: number;
  /** Rides still ahead that stay unbooked, for want of a credit or of time, or for a clash. */
  ridesNotRebooked: number;
  /** The packages that now offer "Renew now" for a period that was skipped. */
  renewablePackageIds: string[];
}
