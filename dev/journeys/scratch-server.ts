// The dev server for one journey, on a free port and a new database. Both go when its parent does.
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { runCommand } from '@homebell/backend/cli/run-command';
import { Sweeper } from '@homebell/backend/infra/sweeps/sweeper';
import { createScratchDatabase, dropDatabase } from '../database/databases.ts';
import { createDevApp } from '../server/create-dev-app.ts';
import { loadDevConfig } from '../server/dev-config.ts';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0);
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

await runCommand(async () => {
  const dismissed = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
  const DATABASE_URL = await createScratchDatabase(loadDevConfig().databaseUrl);
  try {
    const PORT = String(await freePort());
    const config = loadDevConfig({ DATABASE_URL, PORT, AREA_DIR: process.env.AREA_DIR });
    const app = await createDevApp(config);
    await app.listen(config.port, 'localhost');
    app.get(Sweeper).start();
    process.send?.(config.publicUrl);
    await dismissed;
    await app.close();
  } finally {
    await dropDatabase(DATABASE_URL);
  }
});
process.exit();
