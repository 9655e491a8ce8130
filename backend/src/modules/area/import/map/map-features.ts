import type { Feature, Geometry, Point } from 'geojson';
import { isOutline, type OsmFeature } from '../osm/osm-feature.ts';
import { middleOf, pointsOf } from '../osm/shapes.ts';
import {
  HOUSE_NUMBER,
  LABEL_RULES,
  LINE_RULES,
  OUTLINE_RULES,
  type Placement,
} from './map-rules.ts';

interface Details {
  name?: string;
  oneWay?: boolean;
}

export interface MapFeature extends Feature<Geometry, Details & { kind: string }> {
  placement: Placement;
}

function place(placement: Placement, geometry: Geometry, details?: Details): MapFeature {
  return { type: 'Feature', placement, geometry, properties: { kind: placement.kind, ...details } };
}

function drawOutline({ tags, geometry }: OsmFeature): MapFeature[] {
  const rule = OUTLINE_RULES.find(({ matches }) => matches(tags));
  return rule ? [place(rule, geometry)] : [];
}

function drawLine({ tags, geometry }: OsmFeature): MapFeature[] {
  const rule = LINE_RULES.find(({ matches }) => matches(tags));
  // A road in a tunnel stays, because a route may follow it.
  const isHidden = !tags.highway && (tags.tunnel ?? 'no') !== 'no';
  if (!rule || isHidden) return [];
  const { name, oneway } = tags;
  return [
    place(rule, geometry, { ...(name && { name }), ...(oneway === 'yes' && { oneWay: true }) }),
  ];
}

function middlePoint(feature: OsmFeature): Point {
  const { lat, lng } = middleOf(pointsOf(feature));
  return { type: 'Point', coordinates: [lng, lat] };
}

function drawLabel(feature: OsmFeature): MapFeature[] {
  const { name, 'addr:housenumber': number } = feature.tags;
  const rule = name && LABEL_RULES.find(({ matches }) => matches(feature.tags));
  if (rule) return [place(rule, middlePoint(feature), { name })];
  return number ? [place(HOUSE_NUMBER, middlePoint(feature), { name: number })] : [];
}

/** What the map shows of an OpenStreetMap feature: its shape, its label, both or neither. */
export function toMapFeatures(feature: OsmFeature): MapFeature[] {
  if (feature.geometry.type === 'LineString') return drawLine(feature);
  return [...(isOutline(feature) ? drawOutline(feature) : []), ...drawLabel(feature)];
}
