import type { CarPosition, RouteLine } from '@homebell/domain';
import { CAR_SHAPE } from '@homebell/ui/map/car-shape';
import { lineLayer } from '@homebell/ui/map/line-layer';
import { useGlidingPose } from '@homebell/ui/map/use-gliding-pose';
import { useReducedMotion } from '@mantine/hooks';
import { Layer, Marker, Source } from '@vis.gl/react-maplibre';
import { memo } from 'react';
import classes from './map.module.css';
import type { MapPin } from './map.types.ts';

/** The route shortens in steps that the car covers, so most frames redraw only the car. */
const ROUTE_STEP_METRES = 15;

interface RouteProps {
  id: string;
  line: RouteLine | null;
  fromMetres: number;
  color: string;
  opacity?: number;
}

export const Route = memo(function Route({ line, fromMetres, ...look }: RouteProps) {
  const { data, layer } = lineLayer({ ...look, points: line?.slice(fromMetres) ?? [] });
  return (
    <Source id={look.id} type="geojson" data={data}>
      <Layer id={look.id} {...layer} />
    </Source>
  );
});

/** A label beside its pin lies towards the map's middle, where there is room for it. */
export function Pin({ pin, middleLng }: { pin: MapPin; middleLng: number }) {
  const { lat, lng, label, tone, isFilled, side = 'above' } = pin;
  const inwards = lng > middleLng ? 'left' : 'right';
  return (
    <Marker latitude={lat} longitude={lng}>
      <div data-tone={tone} className={classes.pin}>
        <span
          data-side={side === 'beside' ? inwards : side}
          data-filled={isFilled}
          className={classes.label}
        >
          {label}
        </span>
      </div>
    </Marker>
  );
}

interface MovingCarProps {
  car: CarPosition;
  line: RouteLine | null;
  routeColor: string;
}

export function MovingCar({ car, line, routeColor }: MovingCarProps) {
  const pose = useGlidingPose(car, line, useReducedMotion());
  const fromMetres = Math.floor(pose.alongMetres / ROUTE_STEP_METRES) * ROUTE_STEP_METRES;
  return (
    <>
      <Route id="route-ahead" line={pose.line} fromMetres={fromMetres} color={routeColor} />
      <Marker
        latitude={pose.lat}
        longitude={pose.lng}
        rotation={pose.heading}
        rotationAlignment="map"
        subpixelPositioning
        style={{ zIndex: 1 }}
      >
        <svg role="img" aria-label="The car" width={48} height={48} className={classes.car}>
          <path d={CAR_SHAPE.body} fill="var(--live)" stroke="var(--card)" strokeWidth={2} />
          <path d={CAR_SHAPE.windows} fill="var(--live-tint)" />
          <rect x={21} y={25.5} width={6} height={3.5} rx={1.5} fill="var(--bell)" />
        </svg>
      </Marker>
    </>
  );
}
