import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, featuresOf } from './layer-parts.ts';
import type { MapColours } from './map-colours.ts';

const REGULAR = ['Nunito-SemiBold'];
const BOLD = ['Nunito-Bold'];

interface Label extends Omit<SymbolLayerSpecification, 'type' | 'paint'> {
  colour: keyof MapColours;
}

/** Where labels collide, the later one stays. */
const LABELS: Label[] = [
  {
    id: 'house-number',
    ...featuresOf('label', 'number'),
    minzoom: 16.5,
    colour: 'quietText',
    layout: { 'text-size': byZoom({ 16: 10, 19: 13 }) },
  },
  {
    id: 'one-way-arrow',
    ...featuresOf('road'),
    filter: ['has', 'oneWay'],
    minzoom: 15.5,
    colour: 'quietText',
    layout: {
      'text-field': '»',
      'text-size': 14,
      'text-keep-upright': false,
      'symbol-placement': 'line',
      'symbol-spacing': 140,
    },
  },
  {
    id: 'river-name',
    ...featuresOf('waterway', 'river'),
    minzoom: 13,
    colour: 'waterText',
    layout: {
      'text-size': 12,
      'text-letter-spacing': 0.12,
      'symbol-placement': 'line',
      'symbol-spacing': 500,
    },
  },
  {
    id: 'street-name',
    ...featuresOf('road', 'street', 'service'),
    minzoom: 14.5,
    colour: 'quietText',
    layout: {
      'text-size': byZoom({ 14: 10.5, 18: 14 }),
      'symbol-placement': 'line',
      'symbol-spacing': 350,
    },
  },
  {
    id: 'road-name',
    ...featuresOf('road', 'through', 'main', 'motorway'),
    minzoom: 12.5,
    colour: 'quietText',
    layout: {
      'text-size': byZoom({ 12: 10.5, 15: 12, 18: 15 }),
      'symbol-placement': 'line',
      'symbol-spacing': 350,
    },
  },
  { id: 'park-name', ...featuresOf('label', 'park'), colour: 'parkText' },
  {
    id: 'venue-name',
    ...featuresOf('label', 'venue'),
    colour: 'quietText',
    layout: { 'text-font': BOLD },
  },
  {
    id: 'district-name',
    ...featuresOf('label', 'district'),
    maxzoom: 15.5,
    colour: 'quietText',
    layout: {
      'text-font': BOLD,
      'text-size': byZoom({ 11: 10, 15: 13 }),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
      'text-padding': 8,
    },
  },
  {
    id: 'school-name',
    ...featuresOf('label', 'school'),
    colour: 'schoolText',
    layout: { 'text-font': BOLD },
  },
  {
    id: 'town-name',
    ...featuresOf('label', 'town'),
    maxzoom: 14,
    colour: 'text',
    layout: { 'text-font': BOLD, 'text-size': byZoom({ 8: 14, 13: 19 }) },
  },
];

export function labelLayers(colours: MapColours): SymbolLayerSpecification[] {
  return LABELS.map(({ colour, layout, ...label }) => ({
    ...label,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': REGULAR,
      'text-size': 12,
      'text-max-width': 8,
      ...layout,
    },
    paint: {
      'text-color': colours[colour],
      'text-halo-color': colours.halo,
      'text-halo-width': 1.2,
    },
  }));
}
