import pg from 'pg';
import { unreachableDatabase } from './open-database.ts';

const NO_SUCH_DATABASE = '3D000';

export const quotedName = (url: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

export function withName(url: string, name: string): string {
  const renamed = new URL(url);
  renamed.pathname = name;
  return renamed.href;
}

async function runOnce(url: string, sql: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Runs a statement on the server's own `postgres` database. */
export async function administer(url: string, sql: string): Promise<void> {
  await runOnce(withName(url, 'postgres'), sql).catch((error: unknown) => {
    throw unreachableDatabase(url, error);
  });
}

/** Creates the database if its server has none of that name. */
export async function ensureDatabase(url: string): Promise<void> {
  await runOnce(url, 'SELECT 1').catch((error: pg.DatabaseError) => {
    if (error.code !== NO_SUCH_DATABASE) throw unreachableDatabase(url, error);
    return administer(url, `CREATE DATABASE ${quotedName(url)}`);
  });
}
