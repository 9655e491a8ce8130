import type { Refusal } from '../api/api.types.ts';
import type { Instant, LocalDate, LocalTime, WallTime, Weekday } from '../time/local-time.ts';

export const SCHOOL_RIDE_TYPES = ['schoolAm', 'schoolPm'] as const;
export type SchoolRideType = (typeof SCHOOL_RIDE_TYPES)[number];

export interface LegTimes {
  amTime: LocalTime;
  pmTime: LocalTime;
  /** The arrival that `amTime` was worked back from, if it was. Only the pickup is promised. */
  amArriveBy?: LocalTime;
  pmArriveBy?: LocalTime;
}

/** A weekday's own times. A leg that it leaves out keeps the usual time. */
export interface DayTimes extends Partial<LegTimes> {
  weekday: Weekday;
}

export interface PackageTimes extends LegTimes {
  /** At most one for each of the package's weekdays. */
  dayTimes?: DayTimes[];
}

export interface TimesChange extends PackageTimes {
  fromDate: LocalDate;
}

/** A series' times as they change, latest first. */
export type Timetable = [TimesChange, ...TimesChange[]];

/** One direction on one day. */
export interface SchoolLeg extends WallTime {
  type: SchoolRideType;
  arriveBy: LocalTime | null;
}

/** `tooLate`: the ride is inside 60 minutes. `tooSoon`: its new time would be. */
export type StayReason = 'cancelled' | 'moved' | 'makeUp' | 'tooLate' | 'tooSoon';

interface PreviewedRide extends WallTime {
  rideId: string;
  type: SchoolRideType;
}

export interface TimesPreview {
  moving: (PreviewedRide & { newTime: LocalTime; plannedEndAt: Instant })[];
  staying: (PreviewedRide & { reason: StayReason })[];
  /** Why nothing at all would change, such as a clash. */
  refusal: Refusal | null;
}
