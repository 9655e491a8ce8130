import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { OperatorError } from '../../../../common/errors/operator.error.ts';
import { FeatureAssembler, type OsmElement } from './feature-assembler.ts';
import type { OsmFeature } from './osm-feature.ts';

/** Each megabyte takes about 110 MB of memory, and Node allows itself about 4 GB. */
const MAX_EXTRACT_MB = 30;

async function checkFile(file: string): Promise<void> {
  const opening = await text(createReadStream(file, { end: 31 })).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new OperatorError(
        code === 'ENOENT' ? `There is no file ${file}.` : `Can't read ${file} (${code}).`,
      );
    },
  );
  if (!opening.includes('OSMHeader')) {
    throw new OperatorError(`${file} is not an OpenStreetMap extract in the .osm.pbf format.`);
  }
  if ((await stat(file)).size > MAX_EXTRACT_MB * 1e6) {
    throw new OperatorError(
      `${file} is larger than ${MAX_EXTRACT_MB} MB. Cut out the town that you serve, for example with "osmium extract".`,
    );
  }
}

export async function readExtract(file: string): Promise<OsmFeature[]> {
  await checkFile(file);
  const assembler = new FeatureAssembler();
  async function collect(blocks: AsyncIterable<OsmElement[]>) {
    for await (const block of blocks) block.forEach((element) => assembler.add(element));
  }
  // The parser throws from write(). Fed by an iterator that rejects; piped, it would crash.
  await pipeline(createReadStream(file).iterator(), new OSMTransform(), collect).catch(
    (error: Error) => {
      throw new OperatorError(`${file} is damaged or cut short (${error.message}).`);
    },
  );
  return assembler.assemble();
}
