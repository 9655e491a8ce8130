import { ridesApi } from '@homebell/client';
import {
  addLocalDays,
  isLiveStatus,
  type LocalDate,
  type Ride,
  toWallTime,
} from '@homebell/domain';
import { useQuery } from '@tanstack/react-query';
import { useArea } from '../session/signed-in.context.ts';
import { useToday } from '../time/use-now.ts';
import { wasBooked } from './was-booked.ts';

/** What was read on Friday still serves a phone with no signal on Monday. */
const READ_AHEAD_DAYS = 3;

async function readAround(today: LocalDate) {
  const to = addLocalDays(today, READ_AHEAD_DAYS);
  return { to, rides: await ridesApi.list({ from: addLocalDays(today, -1), to }) };
}

/** A family's rides today, with any that has run past midnight. */
export function useTodaysRides() {
  const today = useToday();
  const { timeZone } = useArea();
  const { data, error, refetch } = useQuery({
    queryKey: ['rides', 'aroundToday'],
    queryFn: () => readAround(today),
  });

  const isTodays = ({ status, scheduledAt }: Ride) =>
    isLiveStatus(status) || toWallTime(scheduledAt, timeZone).date === today;
  const known = data && today <= data.to ? data.rides : undefined;
  return { data: known?.filter(wasBooked).filter(isTodays), error, refetch };
}
