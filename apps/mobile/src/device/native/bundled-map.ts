/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { useEffect, useState } from 'react';

/** scripts/copy-area-map.mjs fills this folder. */
const bundled = require.context('../../../assets/area', true, /\.(pmtiles|pbf)$/);

async function onDisk(path: string): Promise<File> {
  const { localUri } = await Asset.fromModule(bundled<number>(path)).downloadAsync();
  if (!localUri) throw new Error(`The map's ${path} is missing from this build.`);
  return new File(localUri);
}

/**
 * MapLibre reads glyphs from a folder with a file for each range, and Android renames bundled
 * files, so the folder is laid out again in the cache.
 */
async function unpack() {
  const folder = new Directory(Paths.cache, 'map');
  for (const path of bundled.keys().filter((key) => key.endsWith('.pbf'))) {
    const copy = new File(folder, path);
    copy.parentDirectory.create({ intermediates: true, idempotent: true });
    await (await onDisk(path)).copy(copy, { overwrite: true });
  }
  const tiles = await onDisk('./tiles.pmtiles');
  return { tilesUrl: tiles.uri, glyphsUrl: Paths.join(folder, 'glyphs') };
}

type MapSources = Awaited<ReturnType<typeof unpack>>;

let unpacking: Promise<MapSources> | undefined;

/** Null until the files are ready. After a failure, such as a full disk, the next map tries again. */
export function useBundledMap(): MapSources | null {
  const [sources, setSources] = useState<MapSources | null>(null);
  useEffect(() => {
    unpacking ??= unpack();
    unpacking.then(setSources, () => (unpacking = undefined));
  }, []);
  return sources;
}
