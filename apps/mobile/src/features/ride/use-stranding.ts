import { useCancellationCost } from '@homebell/client';
import { type LocalDate, type Ride, toWallTime } from '@homebell/domain';
import { useArea, useToday } from '../../common/index.ts';

/** Taking a ride out of today leaves a child at school just as cancelling it would. */
export function useStranding(ride: Ride, newDate: LocalDate | null) {
  const today = useToday();
  const { date } = toWallTime(ride.scheduledAt, useArea().timeZone);
  const leavesToday = date === today && newDate !== today;
  const cost = useCancellationCost(leavesToday ? ride.id : null);

  return {
    /** The move must wait until this is true. */
    isKnown: !leavesToday || cost.isSuccess,
    strandsChild: !!cost.data?.strandsChild,
    error: cost.error,
    retry: () => void cost.refetch(),
  };
}
