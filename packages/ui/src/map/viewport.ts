import type { AreaManifest, LatLng } from '@homebell/domain';

export const CAMERA_MOVE_MS = 800;

/** About 170 m each way, so that a single point shows a few streets around it. */
const LEAST_REACH_DEGREES = 0.0015;

function spanOf(degrees: number[]): [low: number, high: number] {
  const low = Math.min(...degrees);
  const high = Math.max(...degrees);
  const middle = (low + high) / 2;
  return [
    Math.min(low, middle - LEAST_REACH_DEGREES),
    Math.max(high, middle + LEAST_REACH_DEGREES),
  ];
}

export function boundsAround(points: LatLng[]): AreaManifest['bounds'] {
  const [west, east] = spanOf(points.map(({ lng }) => lng));
  const [south, north] = spanOf(points.map(({ lat }) => lat));
  return [west, south, east, north];
}
