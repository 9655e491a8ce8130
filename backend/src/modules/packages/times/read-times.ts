import {
  checkPackageHours,
  type LocalDate,
  type PackageTimes,
  type TimesChange,
  type Weekday,
} from '@homebell/domain';
import { badInput, enforce } from '../../../common/errors/api.error.ts';

/** Checks the times in a request, and gives them as a timetable keeps them. */
export function readTimes(
  input: PackageTimes,
  weekdays: Weekday[],
  fromDate: LocalDate,
): TimesChange {
  const { amTime, pmTime, amArriveBy, pmArriveBy, dayTimes = [] } = input;
  const named = weekdays.filter((weekday) => dayTimes.some((day) => day.weekday === weekday));
  if (named.length !== dayTimes.length) {
    throw badInput("dayTimes may name only the package's weekdays, each once.");
  }
  enforce(checkPackageHours(input));
  return { fromDate, amTime, pmTime, amArriveBy, pmArriveBy, dayTimes };
}
