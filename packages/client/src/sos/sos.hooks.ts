import { skipToken, useQuery } from '@tanstack/react-query';
import { useRideFrames } from '../tracking/tracking.hooks.ts';
import { sosApi } from './sos.api.ts';

const REREAD_MS = 3000;

/** An SOS may have no ride and so no socket. It is read again until it is resolved. */
export const useOwnSos = (id: string | null) =>
  useQuery({
    queryKey: ['sos', id],
    queryFn: id ? () => sosApi.read(id) : skipToken,
    refetchInterval: ({ state }) => state.data?.status !== 'resolved' && REREAD_MS,
  });

/** A ride's newest unresolved SOS. Each connection rereads it, as a sleeping phone misses frames. */
export function useSosOnRide(rideId: string) {
  const { data, refetch } = useQuery({
    queryKey: ['sos', 'onRide', rideId],
    queryFn: () => sosApi.unresolvedOn(rideId),
  });
  useRideFrames({ id: rideId }, ({ event }) => {
    if (event === 'sos' || event === 'status') void refetch();
  });
  return data?.items[0];
}
