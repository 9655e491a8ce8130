import type { AreaManifest, LatLng } from '@homebell/domain';
import type { Position } from 'geojson';
import type { OsmFeature } from './osm-feature.ts';

export type Bounds = AreaManifest['bounds'];

const toLatLng = ([lng = 0, lat = 0]: Position): LatLng => ({ lat, lng });

/** The points of a line, or of an outline without its holes. */
export function pointsOf({ geometry }: OsmFeature): LatLng[] {
  switch (geometry.type) {
    case 'Point':
      return [toLatLng(geometry.coordinates)];
    case 'LineString':
      return geometry.coordinates.map(toLatLng);
    case 'Polygon':
      return (geometry.coordinates[0] ?? []).map(toLatLng);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(([outer = []]) => outer.map(toLatLng));
  }
}

export function boundsOf(points: LatLng[]): Bounds {
  let [west, south, east, north] = [180, 90, -180, -90];
  for (const { lat, lng } of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function middleOf(points: LatLng[]): LatLng {
  const [west, south, east, north] = boundsOf(points);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Lies where the points are thickest, however far a few of them stray. */
export function medianOf(points: LatLng[]): LatLng {
  const median = (axis: keyof LatLng) =>
    Float64Array.from(points, (point) => point[axis]).sort()[Math.floor(points.length / 2)] ?? 0;
  return { lat: median('lat'), lng: median('lng') };
}
