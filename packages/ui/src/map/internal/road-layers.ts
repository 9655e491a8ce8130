import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, featuresOf } from './layer-parts.ts';
import type { MapColours } from './map-colours.ts';

/** Smallest first, so that a larger road runs unbroken through a junction. */
const ROADS = [
  { kind: 'service', tone: 'street', widths: { 14: 1, 16: 3.5, 19: 20 } },
  { kind: 'street', tone: 'street', widths: { 11: 0.5, 14: 3, 16: 9, 19: 48 } },
  { kind: 'through', tone: 'street', widths: { 10: 0.8, 14: 5, 16: 12, 19: 56 } },
  { kind: 'main', tone: 'main', widths: { 8: 0.8, 14: 6.5, 16: 14, 19: 64 } },
  { kind: 'motorway', tone: 'motorway', widths: { 6: 1, 14: 7, 16: 16, 19: 70 } },
] as const;

function line(
  id: string,
  kind: string,
  paint: LineLayerSpecification['paint'],
): LayerSpecification {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return { id, type: 'line', ...featuresOf('road', kind), layout, paint };
}

export function roadLayers(colours: MapColours): LayerSpecification[] {
  const casings = ROADS.map(({ kind, tone, widths }) =>
    line(`road-${kind}-casing`, kind, {
      'line-color': colours[`${tone}Edge`],
      'line-gap-width': byZoom(widths),
      'line-width': byZoom({ 11: 0.4, 14: 0.9, 18: 1.5 }),
    }),
  );
  const surfaces = ROADS.map(({ kind, tone, widths }) =>
    line(`road-${kind}`, kind, { 'line-color': colours[tone], 'line-width': byZoom(widths) }),
  );
  return [
    line('path', 'path', {
      'line-color': colours.path,
      'line-width': byZoom({ 15: 0.8, 19: 2.5 }),
      'line-dasharray': [1.5, 2.5],
    }),
    line('rail', 'rail', { 'line-color': colours.rail, 'line-width': byZoom({ 10: 0.6, 18: 3 }) }),
    ...casings,
    ...surfaces,
  ];
}
