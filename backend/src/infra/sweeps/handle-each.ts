import type { DataSource, EntityManager } from 'typeorm';
import { logFailure } from '../../common/errors/log-failure.ts';

/**
 * Gives each row a transaction of its own, so one bad row never blocks the rest.
 * It counts the rows for which `handle` resolves to true.
 */
export async function handleEach<Row extends { id: string }>(
  db: DataSource,
  rows: Row[],
  handle: (tx: EntityManager, row: Row) => Promise<boolean>,
): Promise<number> {
  let handled = 0;
  for (const row of rows) {
    try {
      if (await db.transaction((tx) => handle(tx, row))) handled += 1;
    } catch (error) {
      logFailure(`${row.constructor.name} ${row.id}`, error);
    }
  }
  return handled;
}
