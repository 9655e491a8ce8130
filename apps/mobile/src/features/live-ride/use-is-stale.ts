import { useLiveRide } from '@homebell/client';
import type { Ride } from '@homebell/domain';

/** No news of the car is arriving, whether its signal or this phone's is to blame. */
export function useIsStale(ride: Ride): boolean {
  return useLiveRide(ride, (live) => live.signalLost || live.connection === 'reconnecting');
}
