import { holdsArea } from '@homebell/backend/modules/area/area';
import { type AreaSource, importArea } from '@homebell/backend/modules/area/import/import-area';

/** The path is from the repository's root, where every command runs. */
export const SAMPLE_TOWN: AreaSource = {
  pbfFile: 'dev/town/bellford.osm.pbf',
  country: 'GB',
  timeZone: 'Europe/London',
};

/** Imports the sample town, unless the folder already holds an area. */
export async function ensureArea(areaDir: string): Promise<void> {
  if (holdsArea(areaDir)) return;
  console.log(`Importing the sample town into ${areaDir}`);
  await importArea(SAMPLE_TOWN, areaDir);
}
