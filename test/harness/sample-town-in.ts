import { cp, mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MANIFEST_FILE, readArea } from '@homebell/backend/modules/area/area';
import { inject } from 'vitest';

/** The folder of a copy of the sample town that keeps another zone's time. */
export async function sampleTownIn(timeZone) {
  const areaDir = await mkdtemp(inject('areaDir'));
  await cp(inject('areaDir'), areaDir, { recursive: true });
  await writeFile(join(areaDir, MANIFEST_FILE), JSON.stringify({ ...readArea(areaDir), timeZone }));
  return areaDir;
}
