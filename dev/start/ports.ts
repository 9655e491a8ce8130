import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { OperatorError } from '@homebell/backend/common/errors/operator.error';

const RETRY_MS = 300;

export async function requireFreePort(port: number, variable: string): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() => {
    throw new OperatorError(`Port ${port} is in use. Stop what is using it, or set ${variable}.`);
  });
  await once(probe.close(), 'close');
}

/** Keeps trying while the server starts, or restarts after an edit. */
export async function fetchWhenUp(url: string, method = 'GET'): Promise<Response> {
  return fetch(url, { method }).catch(async () => {
    await setTimeout(RETRY_MS);
    return fetchWhenUp(url, method);
  });
}
