import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { AreaManifest } from '@homebell/domain';
import { GLYPHS_DIR, TILES_FILE } from '../../map/map-files.ts';
import type { OsmFeature } from '../osm/osm-feature.ts';
import type { Bounds } from '../osm/shapes.ts';
import { toMapFeatures } from './map-features.ts';
import { findSeas } from './sea.ts';
import { writeGlyphs } from './write-glyphs.ts';
import { writeTiles } from './write-tiles.ts';

/** About 2 km, so that a map of the outermost street still fills the screen. */
const MARGIN_DEGREES = 0.02;

const withMargin = ([west, south, east, north]: Bounds): Bounds => [
  west - MARGIN_DEGREES,
  south - MARGIN_DEGREES,
  east + MARGIN_DEGREES,
  north + MARGIN_DEGREES,
];

export async function buildMap(
  features: OsmFeature[],
  area: AreaManifest,
  mapDir: string,
): Promise<void> {
  const drawn = [...findSeas(features), ...features].flatMap(toMapFeatures);
  const names = drawn.flatMap(({ properties }) => properties.name ?? []);
  await mkdir(mapDir);
  await writeTiles(drawn, { ...area, bounds: withMargin(area.bounds) }, join(mapDir, TILES_FILE));
  await writeGlyphs(names, join(mapDir, GLYPHS_DIR));
}
