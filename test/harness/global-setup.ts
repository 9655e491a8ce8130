import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase, dropDatabase } from '../../dev/database/databases.ts';
import { prepareTemplate } from '../../dev/database/town-template.ts';
import { loadDevConfig } from '../../dev/server/dev-config.ts';

/** Imports the sample town and prepares a database once. Each test file copies that database. */
export default async function setUp(project) {
  const templateUrl = await createScratchDatabase(loadDevConfig().databaseUrl);
  const scratchDir = await mkdtemp(join(tmpdir(), 'homebell-'));
  const areaDir = join(scratchDir, 'area');
  await prepareTemplate(templateUrl, areaDir);

  project.provide('templateUrl', templateUrl);
  project.provide('areaDir', areaDir);
  return async () => {
    await dropDatabase(templateUrl);
    await rm(scratchDir, { recursive: true });
  };
}
