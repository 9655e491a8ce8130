import { useLiveRide, useRoadRoute, useTrail } from '@homebell/client';
import { type Ping, type Ride, RouteLine, type Stop, stopsAhead } from '@homebell/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { AreaMap } from '../../device/map/area-map.tsx';
import type { MapInsets } from '../../device/map/use-camera.ts';

interface RideMapProps {
  ride: Ride;
  insets: MapInsets;
}

/** The car and the rest of its leg, so the camera closes in as the car nears its stop. */
function wayAhead(car: Ping, stops: Stop[], polyline: string | null) {
  const line = polyline ? new RouteLine(polyline) : null;
  return [car, ...stops, ...(line?.slice(line.locate(car, null).alongMetres) ?? [])];
}

/** Until the driver's own route is known, it shows the way from stop to stop. */
export function OpenRideMap({ ride, insets }: RideMapProps) {
  const { t } = useTranslation();
  const planned = useRoadRoute(ride.stops).data?.polyline;
  const { position, polyline } = useLiveRide(ride, (live) => ({
    position: live.position,
    polyline: live.status === 'arrived' ? null : live.polyline,
  }));
  const stops = position ? stopsAhead(ride) : ride.stops;
  return (
    <AreaMap
      label={t('liveRide.map', namesIn(ride))}
      stops={stops}
      route={polyline ?? planned}
      car={position}
      focus={position ? wayAhead(position, stops, polyline) : undefined}
      insets={insets}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The way that the child was really driven, if they were. */
export function EndedRideMap({ ride, insets }: RideMapProps) {
  const { t } = useTranslation();
  return (
    <AreaMap
      label={t('liveRide.map', namesIn(ride))}
      stops={ride.stops}
      route={useTrail(ride.id).data?.withChild}
      insets={insets}
      style={StyleSheet.absoluteFill}
    />
  );
}
