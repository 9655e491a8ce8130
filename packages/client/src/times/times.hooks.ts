import type { TimesChange, TimingRequest } from '@homebell/domain';
import { queryOptions, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { timesApi } from './times.api.ts';

const timingQuery = (request: TimingRequest | null) =>
  queryOptions({
    queryKey: ['quote', 'timing', request],
    queryFn: request ? () => timesApi.timing(request) : skipToken,
    gcTime: 0,
  });

/** The pickup for an arrival, or the drop-off for a pickup. */
export const useRideTiming = (request: TimingRequest | null) => useQuery(timingQuery(request));

export const useRideTimings = (requests: TimingRequest[]) =>
  useQueries({ queries: requests.map(timingQuery) });

export const useTimesPreview = (packageId: string, change: TimesChange | null) =>
  useQuery({
    queryKey: ['packages', packageId, 'times', change],
    queryFn: change ? () => timesApi.preview(packageId, change) : skipToken,
    gcTime: 0,
  });

export const useMoveRide = () => useWrite(timesApi.moveRide, ['rides', 'packages']);

export const useChangeTimes = () => useWrite(timesApi.change, ['rides', 'packages']);
