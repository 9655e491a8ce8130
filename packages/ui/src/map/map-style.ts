import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { groundLayers } from './internal/ground-layers.ts';
import { labelLayers } from './internal/label-layers.ts';
import { SOURCE } from './internal/layer-parts.ts';
import { MAP_COLOURS } from './internal/map-colours.ts';
import { roadLayers } from './internal/road-layers.ts';

/** OpenStreetMap's licence asks for this on every map. */
export const MAP_CREDIT = '© OpenStreetMap contributors';

interface MapStyleOptions {
  /** The absolute URL of `tiles.pmtiles`, on a server or on the phone's disk. */
  tilesUrl: string;
  /** The absolute URL of the folder that holds `{fontstack}/{range}.pbf`. */
  glyphsUrl: string;
  scheme: 'light' | 'dark';
}

/** The look of every map: on the phone, in the console and on the share page. */
export function mapStyle({ tilesUrl, glyphsUrl, scheme }: MapStyleOptions): StyleSpecification {
  const colours = MAP_COLOURS[scheme];
  return {
    version: 8,
    glyphs: `${glyphsUrl.replace(/\/$/, '')}/{fontstack}/{range}.pbf`,
    sources: {
      [SOURCE]: { type: 'vector', url: `pmtiles://${tilesUrl}`, attribution: MAP_CREDIT },
    },
    layers: [...groundLayers(colours), ...roadLayers(colours), ...labelLayers(colours)],
  };
}
