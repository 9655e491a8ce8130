import { useRides } from '@homebell/client';
import { addLocalDays, type LocalDate, mondayOf, type Ride, toWallTime } from '@homebell/domain';
import { compareAsc } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { useArea } from '../../common/index.ts';
import { wasBooked } from '../../common/rides/was-booked.ts';

const byTimeThenChild = (one: Ride, other: Ride) =>
  compareAsc(one.scheduledAt, other.scheduledAt) ||
  (one.child?.colorIndex ?? 0) - (other.child?.colorIndex ?? 0);

/** Rides are read a week at a time, so the strip, the month and the day's list share their replies. */
export function useWeekRides(dayInWeek: LocalDate, childId: string | undefined) {
  const { timeZone } = useArea();
  const from = mondayOf(dayInWeek);
  const { data, error, isLoadingError } = useRides({
    from,
    to: addLocalDays(from, daysInWeek - 1),
  });

  const shown = data?.filter(wasBooked).filter((ride) => !childId || ride.childId === childId);
  const ridesOn = (date: LocalDate): Ride[] | undefined =>
    shown
      ?.filter(({ scheduledAt }) => toWallTime(scheduledAt, timeZone).date === date)
      .sort(byTimeThenChild);

  return { ridesOn, error, isLoadingError };
}
