import type { RideFrame, RideProgress } from '@homebell/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { LiveRide } from './live-ride.ts';
import { type RideAccess, rideChannel } from './ride-channel.ts';
import { trackingApi } from './tracking.api.ts';

/**
 * A part of a ride, kept fresh by its socket. The caller draws again only when that part changes,
 * so call it in the small component that shows it. `ride` stands in until the socket has spoken.
 */
export function useLiveRide<Part>(
  ride: RideAccess & RideProgress,
  select: (live: LiveRide) => Part,
): Part {
  const { status, signalLost, position, etaAt } = ride;
  const channel = rideChannel(ride);
  useEffect(() => channel.join(), [channel]);
  useEffect(
    () => channel.offer({ status, signalLost, position, etaAt }),
    [channel, status, signalLost, position, etaAt],
  );
  return useStore(
    channel.store,
    useShallow((heard) => select({ status, signalLost, position, etaAt, ...heard })),
  );
}

/** Hears every frame of a ride's socket. A `status` comes with each change and each connection. */
export function useRideFrames(
  ride: RideAccess | undefined,
  onFrame: (frame: RideFrame) => void,
): void {
  const channel = ride && rideChannel(ride);
  const hear = useEffectEvent(onFrame);
  useEffect(() => channel?.join((frame) => hear(frame)), [channel]);
}

export const useTrail = (rideId: string) =>
  useQuery({ queryKey: ['rides', rideId, 'trail'], queryFn: () => trackingApi.trail(rideId) });
