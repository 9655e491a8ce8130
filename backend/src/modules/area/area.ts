import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AreaManifest } from '@homebell/domain';
import { OperatorError } from '../../common/errors/operator.error.ts';

export const MANIFEST_FILE = 'area.json';

export const holdsArea = (areaDir: string) => existsSync(join(areaDir, MANIFEST_FILE));

/** The one area that this deployment serves. */
export class Area implements AreaManifest {
  readonly country!: AreaManifest['country'];
  readonly timeZone!: string;
  readonly bounds!: AreaManifest['bounds'];
  readonly center!: AreaManifest['center'];
}

export function readArea(areaDir: string): Area {
  if (!holdsArea(areaDir)) {
    throw new OperatorError(`AREA_DIR (${areaDir}) holds no area. Run "npm run area:import".`);
  }
  return JSON.parse(readFileSync(join(areaDir, MANIFEST_FILE), 'utf8')) as Area;
}
