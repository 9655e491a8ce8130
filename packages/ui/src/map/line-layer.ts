import type { LatLng } from '@homebell/domain';

export interface MapLine {
  points: LatLng[];
  color: string;
  opacity?: number;
}

const LINE_WIDTH = 5;

/** A line as MapLibre's source data and layer style. */
export function lineLayer({ points, color, opacity = 1 }: MapLine) {
  const coordinates = points.map(({ lat, lng }) => [lng, lat]);
  const line = {
    type: 'Feature' as const,
    properties: {},
    geometry: { type: 'LineString' as const, coordinates },
  };
  return {
    data: { type: 'FeatureCollection' as const, features: points.length >= 2 ? [line] : [] },
    layer: {
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-opacity': opacity, 'line-width': LINE_WIDTH },
    } as const,
  };
}
