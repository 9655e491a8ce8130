import { randomBytes } from 'node:crypto';
import { administer, quotedName, withName } from '@homebell/backend/infra/database/ensure-database';

/** Makes a database for a test or benchmark beside the given one, empty or as a copy of it. */
export async function createScratchDatabase(url: string, { copy = false } = {}): Promise<string> {
  const scratchUrl = withName(url, `homebell_scratch_${randomBytes(6).toString('hex')}`);
  const template = copy ? `TEMPLATE ${quotedName(url)}` : '';
  await administer(url, `CREATE DATABASE ${quotedName(scratchUrl)} ${template}`);
  return scratchUrl;
}

export async function dropDatabase(url: string): Promise<void> {
  await administer(url, `DROP DATABASE ${quotedName(url)} WITH (FORCE)`);
}

/** Lends out an empty database, and drops it however `use` ends. */
export async function withScratchDatabase<Result>(
  url: string,
  use: (scratchUrl: string) => Promise<Result>,
): Promise<Result> {
  const scratchUrl = await createScratchDatabase(url);
  return use(scratchUrl).finally(() => dropDatabase(scratchUrl));
}
