import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '@homebell/backend/infra/database/open-database';
import { createScratchDatabase, dropDatabase } from '../../dev/database/databases.ts';
import { loadDevConfig } from '../../dev/server/dev-config.ts';
import { ensureArea } from '../../dev/town/sample-town.ts';

/** Imports the sample town and migrates a database once. Each test file copies that database. */
export default async function setUp(project) {
  const templateUrl = await createScratchDatabase(loadDevConfig().databaseUrl);
  await (await openDatabase(templateUrl)).destroy();
  project.provide('templateUrl', templateUrl);

  const scratchDir = await mkdtemp(join(tmpdir(), 'homebell-'));
  const areaDir = join(scratchDir, 'area');
  await ensureArea(areaDir);
  project.provide('areaDir', areaDir);

  return async () => {
    await dropDatabase(templateUrl);
    await rm(scratchDir, { recursive: true });
  };
}
