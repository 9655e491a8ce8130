import { join } from 'node:path';
import { expect, it } from 'vitest';
import { dropDatabase } from '../../dev/database/databases.ts';
import { prepareDeployment } from './deployment.ts';
import { runBuilt } from './production-server.ts';

it('an agent can be added before there is a database or an area', async () => {
  const { settings } = await prepareDeployment();
  await dropDatabase(settings.DATABASE_URL);
  const bare = { ...settings, AREA_DIR: join(settings.AREA_DIR, 'none') };

  const { stdout } = await runBuilt('cli/add-agent', bare, ['+447400123456', 'Jo Price']);

  expect(stdout).toBe('Jo Price can now sign in to the console with +44 7400 123456.\n');
});
