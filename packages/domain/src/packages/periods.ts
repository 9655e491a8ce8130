import { daysInWeek } from 'date-fns/constants';
import { addLocalDays, type LocalDate, type Weekday, weekdayOf } from '../time/local-time.ts';
import type { PackagePeriod, PeriodDates } from './package.types.ts';
import { SCHOOL_RIDE_TYPES, type SchoolLeg, type Timetable } from './times.types.ts';
import { schoolLegOn, timesOn } from './timetable.ts';

const WEEKS: Record<PackagePeriod, number> = { weekly: 1, monthly: 4 };

interface SchoolWeeks {
  period: PackagePeriod;
  weekdays: Weekday[];
}

export interface SchoolPattern extends SchoolWeeks {
  timetable: Timetable;
}

export const daysInPeriod = (period: PackagePeriod) => WEEKS[period] * daysInWeek;

export function periodFrom(startDate: LocalDate, period: PackagePeriod): PeriodDates {
  return { startDate, endDate: addLocalDays(startDate, daysInPeriod(period) - 1) };
}

export function ridesTotalFor({ weekdays, period }: SchoolWeeks): number {
  return weekdays.length * SCHOOL_RIDE_TYPES.length * WEEKS[period];
}

export function schoolDatesFrom(startDate: LocalDate, weeks: SchoolWeeks): LocalDate[] {
  const length = daysInPeriod(weeks.period);
  const dates = Array.from({ length }, (_, day) => addLocalDays(startDate, day));
  return dates.filter((date) => weeks.weekdays.includes(weekdayOf(date)));
}

/** Every leg of the period that starts on `startDate`, earliest first. */
export function schoolLegsFrom(startDate: LocalDate, pattern: SchoolPattern): SchoolLeg[] {
  return schoolDatesFrom(startDate, pattern).flatMap((date) =>
    SCHOOL_RIDE_TYPES.map((type) => schoolLegOn(timesOn(pattern.timetable, date), date, type)),
  );
}
