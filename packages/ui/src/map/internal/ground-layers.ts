import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, featuresOf } from './layer-parts.ts';
import type { MapColours } from './map-colours.ts';

/** Lowest first: a pitch lies on a school's grounds, which lie in a built-up district. */
const LAND_KINDS = ['built', 'sand', 'park', 'wood', 'school', 'pitch'] as const;

export function groundLayers(colours: MapColours): LayerSpecification[] {
  const land = LAND_KINDS.map((kind): LayerSpecification => ({
    id: `land-${kind}`,
    type: 'fill',
    ...featuresOf('land', kind),
    paint: { 'fill-color': colours[kind] },
  }));
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': colours.ground } },
    ...land,
    {
      id: 'waterway',
      type: 'line',
      ...featuresOf('waterway', 'river', 'stream'),
      paint: { 'line-color': colours.water, 'line-width': byZoom({ 10: 1, 18: 5 }) },
    },
    {
      id: 'water',
      type: 'fill',
      ...featuresOf('water', 'water'),
      paint: { 'fill-color': colours.water },
    },
    {
      id: 'building',
      type: 'fill',
      ...featuresOf('building', 'building'),
      paint: {
        'fill-color': colours.building,
        'fill-outline-color': colours.buildingEdge,
        'fill-opacity': byZoom({ 14: 0.55, 16: 1 }),
      },
    },
  ];
}
