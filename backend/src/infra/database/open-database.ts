import { DataSource, type DataSourceOptions } from 'typeorm';
import { logFailure } from '../../common/errors/log-failure.ts';
import { OperatorError } from '../../common/errors/operator.error.ts';
import * as entities from '../../entities.ts';
import { takeTurn } from './locks.ts';
import * as migrations from './migrations/index.ts';
import { SnakeNamingStrategy } from './snake-naming.strategy.ts';

const CONNECT_TIMEOUT_MS = 10_000;
/** Longer than the gap between sweeps, since a new connection costs as much as dozens of queries. */
const KEEP_IDLE_CONNECTION_MS = 120_000;
/** PostgreSQL's default suits a spinning disk, and reads a whole table to join a few rows. */
const PLAN_FOR_SOLID_STATE = '-c random_page_cost=1.1';

export function databaseOptions(url: string): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    entities: Object.values(entities),
    migrations: Object.values(migrations),
    namingStrategy: new SnakeNamingStrategy(),
    // This choice makes ids default to PostgreSQL's built-in gen_random_uuid().
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    parseInt8: true,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: { idleTimeoutMillis: KEEP_IDLE_CONNECTION_MS, options: PLAN_FOR_SOLID_STATE },
    poolErrorHandler: (error) => logFailure('Database', error),
  };
}

export function unreachableDatabase(url: string, cause: unknown): OperatorError {
  const { message, code } = cause as NodeJS.ErrnoException;
  const address = url.replace(/^.*[@]|^.*\/\/|\?.*$/g, '');
  return new OperatorError(
    `Can't use PostgreSQL at ${address} (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/DATABASE.`,
  );
}

/** Connects and runs the pending migrations. Servers that start together migrate in turn. */
export async function openDatabase(url: string): Promise<DataSource> {
  const db = await new DataSource(databaseOptions(url)).initialize().catch((error: unknown) => {
    throw unreachableDatabase(url, error);
  });
  await db.transaction(async (tx) => {
    await takeTurn(tx, 'migrations');
    await db.runMigrations();
  });
  return db;
}
