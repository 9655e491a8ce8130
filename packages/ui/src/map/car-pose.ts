import {
  type CarPosition,
  headingBetween,
  knownHeading,
  type LatLng,
  ON_ROUTE_METRES,
  type RouteLine,
} from '@homebell/domain';

/** The car faces from this far behind it to this far ahead, so it swings round a corner. */
const TURNING_METRES = 10;

/** Where the car is drawn, and which way it faces. */
export interface CarPose extends LatLng {
  heading: number;
  line: RouteLine | null;
  /** How much of the line is behind the car. It holds still while the car is off the line. */
  alongMetres: number;
  isOnLine: boolean;
}

function poseOn(line: RouteLine, alongMetres: number): CarPose {
  const heading = headingBetween(
    line.pointAt(alongMetres - TURNING_METRES),
    line.pointAt(alongMetres + TURNING_METRES),
  );
  return { ...line.pointAt(alongMetres), heading, line, alongMetres, isOnLine: true };
}

/** A car near its route is drawn on it. One that has left it is drawn where it really is. */
export function poseFor(car: CarPosition, line: RouteLine | null, last: CarPose | null): CarPose {
  const lastMetres = last?.line === line ? last.alongMetres : null;
  const match = line?.locate(car, lastMetres);
  if (line && match && match.offMetres <= ON_ROUTE_METRES) return poseOn(line, match.alongMetres);
  return {
    lat: car.lat,
    lng: car.lng,
    heading: knownHeading(car) ?? last?.heading ?? 0,
    line,
    alongMetres: lastMetres ?? 0,
    isOnLine: false,
  };
}

/** Part of the way between two poses: by the road if both are on it, and otherwise straight. */
export function poseBetween(from: CarPose, to: CarPose, share: number): CarPose {
  const between = (start: number, end: number) => start + (end - start) * share;
  if (to.line && from.line === to.line && from.isOnLine && to.isOnLine) {
    return poseOn(to.line, between(from.alongMetres, to.alongMetres));
  }
  const shortestTurn = ((to.heading - from.heading + 540) % 360) - 180;
  return {
    ...to,
    lat: between(from.lat, to.lat),
    lng: between(from.lng, to.lng),
    heading: (from.heading + shortestTurn * share + 360) % 360,
  };
}
