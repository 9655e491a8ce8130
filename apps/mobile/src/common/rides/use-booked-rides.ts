import { useRides } from '@homebell/client';
import { addLocalDays, isOpenStatus, type LocalDate, toWallTime } from '@homebell/domain';
import { useArea } from '../session/signed-in.context.ts';
import { useToday } from '../time/use-now.ts';

/** A family's rides between two dates. An order that was never paid for isn't one. */
export function useBookedRides(from: LocalDate, to: LocalDate) {
  const { data, error, refetch } = useRides({ from, to });
  return { data: data?.filter(({ cancelReason }) => cancelReason !== 'unpaid'), error, refetch };
}

/** With any of yesterday's that has run past midnight. */
export function useTodaysRides() {
  const today = useToday();
  const { timeZone } = useArea();
  const query = useBookedRides(addLocalDays(today, -1), today);
  const data = query.data?.filter(
    ({ status, scheduledAt }) =>
      isOpenStatus(status) || toWallTime(scheduledAt, timeZone).date === today,
  );
  return { ...query, data };
}
