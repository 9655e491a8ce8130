// Copies the imported area's tiles and glyphs to where Metro bundles them.
import { cpSync, existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

const root = path.resolve(import.meta.dirname, '../../..');
const settingsFile = path.join(root, '.env');
if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);

const source = path.resolve(root, process.env.AREA_DIR ?? '.area', 'map');
const target = path.resolve(import.meta.dirname, '../assets/area');

if (!existsSync(path.join(source, 'tiles.pmtiles'))) {
  process.stderr.write(`${source} holds no map. Run npm run area:import, or set AREA_DIR.\n`);
  process.exit(1);
}

rmSync(target, { recursive: true, force: true });
cpSync(source, target, { recursive: true });
