import type { SharedRide } from '@homebell/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RequestError } from '../connection/request.error.ts';
import { useWrite } from '../queries/query.hooks.ts';
import { type RideAccess, rideChannel } from '../tracking/ride-channel.ts';
import { useRideFrames } from '../tracking/tracking.hooks.ts';
import { sharesApi } from './shares.api.ts';

export const useShares = (rideId: string) =>
  useQuery({ queryKey: ['shares', rideId], queryFn: () => sharesApi.list(rideId) });

export const useCreateShare = () => useWrite(sharesApi.create, ['shares']);

export const useRevokeShare = () => useWrite(sharesApi.revoke, ['shares']);

async function viewUnlessDead(shareToken: string): Promise<(SharedRide & RideAccess) | null> {
  try {
    return { ...(await sharesApi.view(shareToken)), shareToken };
  } catch (error) {
    if (error instanceof RequestError && error.status === 404) return null;
    throw error;
  }
}

/** The ride behind a share link, kept fresh. Its `data` becomes null when the link dies. */
export function useSharedRide(token: string) {
  const query = useQuery({
    queryKey: ['shares', 'view', token],
    queryFn: () => viewUnlessDead(token),
  });
  const { data: ride, refetch } = query;
  const store = ride && rideChannel(ride).store;

  useRideFrames(ride ?? undefined, ({ event }) => {
    if (event === 'status') void refetch();
  });
  useEffect(
    () =>
      store?.subscribe(({ connection }) => {
        if (connection === 'ended') void refetch();
      }),
    [store, refetch],
  );
  return query;
}
