import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCommand } from '@homebell/backend/cli/run-command';
import { OperatorError } from '@homebell/backend/common/errors/operator.error';

const BUNDLES_DIR = 'apps/mobile/dist/_expo/static/js';
const ENTRY_POINT = '/apps/mobile/index.ts';
const NOT_PRODUCT = /^\/(dev|test)\/|\.(test|fixtures)\.tsx?$/;

async function sourcesOf(platform: string): Promise<string[]> {
  const folder = join(BUNDLES_DIR, platform);
  const sourceMap = (await readdir(folder)).find((file) => file.endsWith('.map'));
  if (!sourceMap) throw new OperatorError('Export the bundles with --source-maps first.');
  const text = await readFile(join(folder, sourceMap), 'utf8');
  return (JSON.parse(text) as { sources: string[] }).sources;
}

await runCommand(async () => {
  for (const platform of ['ios', 'android']) {
    const sources = await sourcesOf(platform);
    // Proves that paths start at the repository's root, as the next check assumes.
    if (!sources.includes(ENTRY_POINT))
      throw new OperatorError(`${platform} lacks ${ENTRY_POINT}.`);

    const strays = sources.filter((source) => NOT_PRODUCT.test(source));
    if (strays.length > 0) throw new OperatorError(`${platform} holds ${strays.join(', ')}.`);
    console.log(`The ${platform} bundle's ${sources.length} modules hold no dev or test code.`);
  }
});
