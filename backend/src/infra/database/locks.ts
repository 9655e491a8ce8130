import type { EntityManager } from 'typeorm';

/** Locks the rows found, while still letting other transactions refer to them. */
export const ROW_LOCK = { mode: 'for_no_key_update' } as const;

/** Makes transactions that use the same name take turns, across all servers. */
export async function takeTurn(tx: EntityManager, name: string): Promise<void> {
  await tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
