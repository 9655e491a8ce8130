import type { LineString, MultiPolygon, Point, Polygon } from 'geojson';

export type Tags = Record<string, string | undefined>;

/** A tagged node, way or multipolygon, with its shape worked out. */
export interface OsmFeature {
  tags: Tags;
  geometry: Point | LineString | Polygon | MultiPolygon;
}

const DRIVABLE_HIGHWAY =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road)$/;

export function isDrivable({ tags, geometry }: OsmFeature): boolean {
  return geometry.type === 'LineString' && DRIVABLE_HIGHWAY.test(tags.highway ?? '');
}

export function isOutline({ geometry }: OsmFeature): boolean {
  return geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
}

export function isSchool({ tags }: OsmFeature): boolean {
  return (tags.amenity ?? tags.building) === 'school';
}
