import type { LatLng } from '../geo/distance.ts';
import type { AreaManifest } from './area.types.ts';

export function isInBounds([west, south, east, north]: AreaManifest['bounds'], point: LatLng) {
  return point.lat >= south && point.lat <= north && point.lng >= west && point.lng <= east;
}
