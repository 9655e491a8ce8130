import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '@homebell/backend/infra/database/open-database';
import { readAddressFile } from '@homebell/backend/modules/area/addresses/address-file';
import { loadAddresses } from '@homebell/backend/modules/area/addresses/load-addresses';
import { createScratchDatabase, dropDatabase } from '../../dev/database/databases.ts';
import { loadDevConfig } from '../../dev/server/dev-config.ts';
import { ensureArea } from '../../dev/town/sample-town.ts';

/** Imports the sample town and prepares a database once. Each test file copies that database. */
export default async function setUp(project) {
  const templateUrl = await createScratchDatabase(loadDevConfig().databaseUrl);
  const scratchDir = await mkdtemp(join(tmpdir(), 'homebell-'));
  const areaDir = join(scratchDir, 'area');
  await ensureArea(areaDir);

  const db = await openDatabase(templateUrl);
  await loadAddresses(db, await readAddressFile(areaDir));
  await db.destroy();

  project.provide('templateUrl', templateUrl);
  project.provide('areaDir', areaDir);
  return async () => {
    await dropDatabase(templateUrl);
    await rm(scratchDir, { recursive: true });
  };
}
