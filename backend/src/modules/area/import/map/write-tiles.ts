import type { AreaManifest } from '@homebell/domain';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import { S2PMTilesWriter, TileType } from 's2-pmtiles';
import { FileWriter } from 's2-pmtiles/file';
import type { Bounds } from '../osm/shapes.ts';
import type { MapFeature } from './map-features.ts';
import { LAYERS, type Placement } from './map-rules.ts';

/** Tiles of this zoom are exact to about 20 cm, so closer views just enlarge them. */
const MAX_ZOOM = 15;
const OPENING_ZOOM = 13;
const HEADER_BOUNDS_OFFSET = 102;

type TileId = [zoom: number, x: number, y: number];

function* tilesCovering([west, south, east, north]: Bounds): Generator<TileId> {
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom += 1) {
    const column = (lng: number) => Math.floor((0.5 + lng / 360) * 2 ** zoom);
    const row = (lat: number) =>
      Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** zoom);
    for (let x = column(west); x <= column(east); x += 1) {
      for (let y = row(north); y <= row(south); y += 1) yield [zoom, x, y];
    }
  }
}

/** One index for each placement, so that a tile leaves out what is too small for its zoom. */
function indexFeatures(all: MapFeature[]): Map<Placement, GeoJSONVT> {
  const indexes = new Map<Placement, GeoJSONVT>();
  for (const placement of new Set(all.map((feature) => feature.placement))) {
    const features = all.filter((feature) => feature.placement === placement);
    const index = new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: MAX_ZOOM });
    indexes.set(placement, index);
  }
  return indexes;
}

function encodeTile(indexes: Map<Placement, GeoJSONVT>, [zoom, x, y]: TileId): Uint8Array {
  const layers: Record<string, LegacyTile> = {};
  for (const [{ layer, minZoom }, index] of indexes) {
    const features = zoom >= minZoom ? (index.getTile(zoom, x, y)?.features ?? []) : [];
    if (features.length === 0) continue;
    layers[layer] = { features: [...(layers[layer]?.features ?? []), ...features] };
  }
  return fromGeojsonVt(layers, { version: 2, extent: 4096 });
}

/** The end of a PMTiles header, which the writer leaves at zero. Maps draw nothing outside it. */
function encodeBounds({ bounds, center }: AreaManifest): Buffer {
  const degrees = (value: number) => {
    const bytes = Buffer.alloc(4);
    bytes.writeInt32LE(Math.round(value * 1e7));
    return bytes;
  };
  const opening = [Buffer.of(OPENING_ZOOM), degrees(center.lng), degrees(center.lat)];
  return Buffer.concat([...bounds.map(degrees), ...opening]);
}

export async function writeTiles(
  features: MapFeature[],
  area: AreaManifest,
  tilesFile: string,
): Promise<void> {
  const indexes = indexFeatures(features);
  const file = new FileWriter(tilesFile);
  const archive = new S2PMTilesWriter(file, TileType.Pbf);
  for (const tile of tilesCovering(area.bounds)) {
    const encoded = encodeTile(indexes, tile);
    if (encoded.length > 0) await archive.writeTileXYZ(...tile, encoded);
  }
  await archive.commit({ vector_layers: LAYERS.map((id) => ({ id, fields: {} })) });
  await file.write(encodeBounds(area), HEADER_BOUNDS_OFFSET);
  // The writer starts the file with "PM" alone. Browsers accept that, but phones don't.
  await file.write(Buffer.from('PMTiles'), 0);
}
