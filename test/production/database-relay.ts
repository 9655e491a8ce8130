import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

const OUTAGE_MS = 2000;

/** Passes connections on to PostgreSQL, so that a test can cut them without stopping it. */
export async function startDatabaseRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const clients = [];
  const relay = createServer((client) => {
    clients.push(client);
    pipeline(client, connect(target), client, () => {});
  });
  const open = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  const cut = () => {
    relay.close();
    for (const client of clients.splice(0)) client.destroy();
  };

  await open(0);
  onTestFinished(cut);
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    /** As in a restart, every connection drops and new ones are refused for a while. */
    async restart() {
      cut();
      await sleep(OUTAGE_MS);
      await open(url.port);
    },
  };
}
