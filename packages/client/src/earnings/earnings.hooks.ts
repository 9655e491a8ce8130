import { type LocalDate, mondayOf } from '@homebell/domain';
import { useQuery } from '@tanstack/react-query';
import { earningsApi } from './earnings.api.ts';

/** The week that holds this date. */
export function useEarnings(date: LocalDate) {
  const monday = mondayOf(date);
  return useQuery({ queryKey: ['earnings', monday], queryFn: () => earningsApi.week(monday) });
}
