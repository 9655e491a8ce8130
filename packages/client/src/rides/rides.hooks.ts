import type { LocalDate, QuickRideInput, RideFilter } from '@homebell/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { usePagedList, useWrite } from '../queries/query.hooks.ts';
import { ridesApi } from './rides.api.ts';

export const useRides = (filter: RideFilter) =>
  useQuery({ queryKey: ['rides', 'list', filter], queryFn: () => ridesApi.list(filter) });

/** `today` keeps out cancelled future rides. It isn't in the key, so the list still opens offline tomorrow. */
export const useRideHistory = (today: LocalDate, childId?: string) =>
  usePagedList(['rides', 'history', childId], (cursor) =>
    ridesApi.page({ phase: 'ended', to: today, childId, cursor }),
  );

export const useRide = (id: string | null) =>
  useQuery({ queryKey: ['rides', id], queryFn: id ? () => ridesApi.read(id) : skipToken });

/** Prices are never taken from the cache. */
export const useQuickRideQuote = (input: QuickRideInput | null) =>
  useQuery({
    queryKey: ['quote', 'quick', input],
    queryFn: input ? () => ridesApi.quote(input) : skipToken,
    gcTime: 0,
  });

export const useCancellationCost = (id: string | null) =>
  useQuery({
    queryKey: ['rides', id, 'cancellation'],
    queryFn: id ? () => ridesApi.cancellationCost(id) : skipToken,
    gcTime: 0,
  });

export const useOrderQuickRide = () => useWrite(ridesApi.order, ['rides']);

export const useCancelRide = () => useWrite(ridesApi.cancel, ['rides', 'packages', 'payments']);
