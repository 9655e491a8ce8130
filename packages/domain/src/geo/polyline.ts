import polyline from '@mapbox/polyline';
import type { LatLng } from './distance.ts';

export function encodePolyline(points: LatLng[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encoded: string, precision = 5): LatLng[] {
  return polyline.decode(encoded, precision).map(([lat, lng]) => ({ lat, lng }));
}
