import { useCancellationCost } from '@homebell/client';
import { type LocalDate, type Ride, toWallTime } from '@homebell/domain';
import { useArea, useToday } from '../../common/index.ts';

/** Taking a ride out of today leaves a child at school just as cancelling it would. */
export function useStranding(ride: Ride, newDate: LocalDate | null) {
  const today = useToday();
  const { date } = toWallTime(ride.scheduledAt, useArea().timeZone);
  const cost = useCancellationCost(date === today && newDate !== today ? ride.id : null);
  return { strandsChild: !!cost.data?.strandsChild, isChecking: cost.isLoading };
}
