import { type RideAccess, useLiveRide } from '@homebell/client';
import type { RideProgress } from '@homebell/domain';
import { AreaMap } from './area-map.tsx';
import type { MapContent } from './map.types.ts';

interface LiveRideMapProps extends Pick<MapContent, 'pins' | 'fillsPage'> {
  ride: RideAccess & RideProgress;
}

export function LiveRideMap({ ride, ...map }: LiveRideMapProps) {
  const live = useLiveRide(ride, ({ position, polyline }) => ({ car: position, route: polyline }));
  return <AreaMap {...map} {...live} />;
}
