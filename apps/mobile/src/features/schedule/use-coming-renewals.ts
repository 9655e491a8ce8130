import { useChildren, useDaysOff, usePackages } from '@homebell/client';
import { type Child, isDayOff, type LocalDate, weekdayOf } from '@homebell/domain';

/**
 * The children whose rides on a date don't exist yet, and will once their package renews.
 * Without them, every week after the paid ones would look as if nobody rides.
 */
export function useComingRenewals(childId: string | undefined): (date: LocalDate) => Child[] {
  const family = useChildren().data ?? [];
  const packages = usePackages().data ?? [];
  const daysOff = useDaysOff().data ?? [];

  function willRide({ id }: Child, date: LocalDate): boolean {
    const ownDaysOff = daysOff.filter(({ childIds }) => childIds.includes(id));
    if (isDayOff(date, ownDaysOff)) return false;
    return packages
      .filter((one) => one.childId === id && one.weekdays.includes(weekdayOf(date)))
      .some((one) => !one.renewalProblem && one.nextRenewal && date >= one.nextRenewal.startDate);
  }

  const shown = family.filter(({ id }) => !childId || id === childId);
  return (date) => shown.filter((child) => willRide(child, date));
}
