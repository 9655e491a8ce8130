import type { DataSource, EntityManager, FindOptionsWhere } from 'typeorm';
import { handleEach } from '../../infra/sweeps/handle-each.ts';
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
  return handleEach(db, await find(db.manager, due), async (tx, { id, parentId }) => {
    await lockAccount(tx, parentId);
    const [row] = await find(tx, { ...due, id });
    if (row) await handle(tx, row);
    return row !== undefined;
  });
}
