import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import type { AreaManifest } from '@homebell/domain';
import { OperatorError } from '../../../common/errors/operator.error.ts';
import { countryOutline } from './country-outline.ts';
import { buildingConfig, graphDirOf } from './valhalla-config.ts';

interface RoadsSource extends Pick<AreaManifest, 'country' | 'bounds'> {
  pbfFile: string;
  /** The area's folder. It can be moved or copied afterwards. */
  outDir: string;
}

const run = promisify(execFile);

const MAX_LOG_BYTES = 256 * 1024 * 1024;

/** Builds the routing graph of an OpenStreetMap extract. */
export async function buildRoads({ pbfFile, outDir, ...area }: RoadsSource): Promise<void> {
  const workDir = await mkdtemp(join(tmpdir(), 'homebell-roads-'));
  const configFile = join(workDir, 'config.json');
  const outlineFile = join(workDir, 'country.osm');
  try {
    await writeFile(configFile, JSON.stringify(buildingConfig(outDir, workDir)));
    await writeFile(outlineFile, countryOutline(area));
    const toolsDir = await findToolsDir();
    await runTool(join(toolsDir, 'valhalla_build_admins'), configFile, outlineFile);
    await runTool(join(toolsDir, 'valhalla_build_tiles'), configFile, resolve(pbfFile));
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
  const built = await readdir(graphDirOf(outDir), { recursive: true });
  if (!built.some((file) => file.endsWith('.gph'))) {
    throw new OperatorError(`${pbfFile} holds no roads that a car can drive on.`);
  }
}

/** The tools are run directly, because Valhalla's own command exits with 0 when one crashes. */
async function findToolsDir(): Promise<string> {
  const packageDir = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const command = join(packageDir, 'bin', 'valhalla-cli.js');
  const { stdout } = await run(process.execPath, [command, 'print_bin_path']);
  return stdout.trim();
}

async function runTool(tool: string, configFile: string, inputFile: string): Promise<void> {
  try {
    await run(tool, ['--config', configFile, inputFile], { maxBuffer: MAX_LOG_BYTES });
  } catch (cause) {
    const lastWords = String(cause).trim().split('\n').at(-1)?.trim();
    throw new OperatorError(`The roads could not be built. Valhalla said: ${lastWords}`, { cause });
  }
}
