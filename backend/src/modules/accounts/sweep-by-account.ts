import type { DataSource, EntityManager, FindOptionsWhere } from 'typeorm';
import { logFailure } from '../../common/errors/log-failure.ts';
import { lockAccount } from './lock-account.ts';

/**
 * `sweepRows` for rows that their parent's account guards. It locks the account in place of the
 * row, as requests do, and skips a row that has stopped being due by then.
 */
export async function sweepByAccount<Row extends { id: string; parentId: string }>(
  db: DataSource,
  find: (tx: EntityManager, where: FindOptionsWhere<Row>) => Promise<Row[]>,
  due: FindOptionsWhere<Row>,
  handle: (tx: EntityManager, row: Row) => Promise<void>,
): Promise<number> {
  const handleOne = async (tx: EntityManager, { id, parentId }: Row) => {
    await lockAccount(tx, parentId);
    const [row] = await find(tx, { ...due, id });
    if (row) await handle(tx, row);
    return row !== undefined;
  };

  let handled = 0;
  for (const row of await find(db.manager, due)) {
    try {
      if (await db.transaction((tx) => handleOne(tx, row))) handled += 1;
    } catch (error) {
      logFailure(`${row.constructor.name} ${row.id}`, error);
    }
  }
  return handled;
}
