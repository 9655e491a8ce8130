import { type RideAccess, useLiveRide } from '@homebell/client';
import type { RideProgress } from '@homebell/domain';
import { AreaMap } from './area-map.tsx';
import type { MapPin } from './map.types.ts';

export function LiveRideMap({ ride, pins }: { ride: RideAccess & RideProgress; pins: MapPin[] }) {
  const live = useLiveRide(ride, ({ position, polyline }) => ({ car: position, route: polyline }));
  return <AreaMap pins={pins} {...live} />;
}
