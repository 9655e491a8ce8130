import { randomBytes } from 'node:crypto';
import { unreachableDatabase } from '@homebell/backend/infra/database/open-database';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

const quotedName = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

function withName(url: string, name: string): string {
  const renamed = new URL(url);
  renamed.pathname = name;
  return renamed.href;
}

async function runOnce(url: string, sql: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

async function administer(url: string, sql: string): Promise<void> {
  await runOnce(withName(url, 'postgres'), sql).catch((error: unknown) => {
    throw unreachableDatabase(url, error);
  });
}

export async function ensureDatabase(url: string): Promise<void> {
  await runOnce(url, 'SELECT 1').catch((error: pg.DatabaseError) => {
    if (error.code !== NO_SUCH_DATABASE) throw unreachableDatabase(url, error);
    return administer(url, `CREATE DATABASE ${quotedName(url)}`);
  });
}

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
