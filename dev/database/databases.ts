import { randomBytes } from 'node:crypto';
import { administer, quotedName, withName } from '@homebell/backend/infra/database/ensure-database';

const scratchUrlBeside = (url: string) =>
  withName(url, `homebell_scratch_${randomBytes(6).toString('hex')}`);

/** Makes an empty database for a test or benchmark, beside the given one. */
export async function createScratchDatabase(url: string): Promise<string> {
  const scratchUrl = scratchUrlBeside(url);
  await administer(url, `CREATE DATABASE ${quotedName(scratchUrl)}`);
  return scratchUrl;
}

/** Makes a copy for a test, whose commits don't wait for the disk. */
export async function copyDatabase(url: string): Promise<string> {
  const copyUrl = scratchUrlBeside(url);
  await administer(url, `CREATE DATABASE ${quotedName(copyUrl)} TEMPLATE ${quotedName(url)}`);
  await administer(url, `ALTER DATABASE ${quotedName(copyUrl)} SET synchronous_commit = off`);
  return copyUrl;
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
