// Runs a dev server for one journey after another, each on a free port and a new database.
// It is a process of its own because Playwright can't compile Nest's decorators.
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { runCommand } from '@homebell/backend/cli/run-command';
import { Sweeper } from '@homebell/backend/infra/sweeps/sweeper';
import { copyDatabase, dropDatabase, withScratchDatabase } from '../database/databases.ts';
import { prepareTemplate } from '../database/town-template.ts';
import { createDevApp } from '../server/create-dev-app.ts';
import { loadDevConfig } from '../server/dev-config.ts';

const { databaseUrl, areaDir } = loadDevConfig();

const dismissed = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);

/** Resolves to false once the journeys are over. Their messages are `start` and `stop` in turn. */
const nextMessage = () =>
  Promise.race([once(process, 'message').then(() => true), dismissed.then(() => false)]);

function reply(message: string) {
  if (process.connected) process.send?.(message);
}

async function serveUntilStopped(DATABASE_URL: string) {
  // The settings name the port, so it is held from now until the server can take it over.
  const placeholder = createServer().listen(0);
  const PORT = String((placeholder.address() as AddressInfo).port);
  const config = loadDevConfig({ DATABASE_URL, PORT, AREA_DIR: areaDir });
  const app = await createDevApp(config);
  await app.init();
  await once(placeholder.close(), 'close');
  await app.listen(config.port, 'localhost');
  app.get(Sweeper).start();
  reply(config.publicUrl);
  await nextMessage();
  await app.close();
}

async function serveJourneys(templateUrl: string) {
  await prepareTemplate(templateUrl, areaDir);
  reply('ready');
  while (await nextMessage()) {
    const copyUrl = await copyDatabase(templateUrl);
    await serveUntilStopped(copyUrl).finally(() => dropDatabase(copyUrl));
    reply('stopped');
  }
}

await runCommand(() => withScratchDatabase(databaseUrl, serveJourneys));
process.exit();
