import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { AreaManifest } from '@homebell/domain';
import { GLYPHS_DIR, TILES_FILE } from '../../map/map-files.ts';
import type { OsmFeature } from '../osm/osm-feature.ts';
import { toMapFeatures } from './map-features.ts';
import { writeGlyphs } from './write-glyphs.ts';
import { writeTiles } from './write-tiles.ts';

export async function buildMap(
  features: OsmFeature[],
  area: AreaManifest,
  mapDir: string,
): Promise<void> {
  const drawn = features.flatMap(toMapFeatures);
  const names = drawn.flatMap(({ properties }) => properties.name ?? []);
  await mkdir(mapDir);
  await writeTiles(drawn, area, join(mapDir, TILES_FILE));
  await writeGlyphs(names, join(mapDir, GLYPHS_DIR));
}
