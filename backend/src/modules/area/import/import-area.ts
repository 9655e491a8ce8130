import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AreaManifest } from '@homebell/domain';
import { OperatorError } from '../../../common/errors/operator.error.ts';
import { writeAddressFile } from '../addresses/address-file.ts';
import { MANIFEST_FILE } from '../area.ts';
import { MAP_DIR } from '../map/map-files.ts';
import { buildRoads } from '../roads/build-roads.ts';
import { listAddresses } from './addresses/list-addresses.ts';
import { buildMap } from './map/build-map.ts';
import { isDrivable } from './osm/osm-feature.ts';
import { readExtract } from './osm/read-extract.ts';
import { boundsOf, medianOf, pointsOf } from './osm/shapes.ts';
import { replaceArea } from './replace-area.ts';

export interface AreaSource extends Pick<AreaManifest, 'country' | 'timeZone'> {
  pbfFile: string;
}

/** Turns an OpenStreetMap extract into roads, addresses and a map. A failure changes nothing. */
export async function importArea(
  { pbfFile, country, timeZone }: AreaSource,
  areaDir: string,
  report: (step: string) => void = () => {},
): Promise<void> {
  report(`Reading ${pbfFile}`);
  const features = await readExtract(pbfFile);

  // An extract's own bounding box can be far larger than its town.
  const roadPoints = features.filter(isDrivable).flatMap(pointsOf);
  if (roadPoints.length === 0) throw new OperatorError(`${pbfFile} holds no roads for cars.`);
  const bounds = boundsOf(roadPoints);
  const manifest: AreaManifest = { country, timeZone, bounds, center: medianOf(roadPoints) };

  await replaceArea(areaDir, async (draftDir) => {
    report('Building the roads');
    await buildRoads({ pbfFile, outDir: draftDir, country, bounds });

    report('Listing the addresses');
    const addresses = listAddresses(features, country);
    await writeAddressFile(draftDir, addresses);
    const count = (kind: string) => addresses.filter((address) => address.kind === kind).length;
    report(
      `Found ${count('house')} houses, ${count('street')} streets, ${count('school')} schools and ${count('venue')} other places`,
    );

    report('Drawing the map');
    await buildMap(features, manifest, join(draftDir, MAP_DIR));
    await writeFile(join(draftDir, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
  });
}
