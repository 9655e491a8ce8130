import type { DataSource, EntityManager, FindOptionsWhere, ObjectType } from 'typeorm';
import { logFailure } from '../../common/errors/log-failure.ts';
import { ROW_LOCK } from '../database/locks.ts';

/**
 * Handles each due row in a transaction of its own, so one bad row never blocks the rest.
 * A row that another server holds, or that is no longer due, is skipped.
 */
export async function sweepRows<Row extends { id: string }>(
  db: DataSource,
  entity: ObjectType<Row>,
  due: FindOptionsWhere<Row> | FindOptionsWhere<Row>[],
  handle: (tx: EntityManager, row: Row) => Promise<unknown>,
): Promise<number> {
  const dueRows = (manager: EntityManager) =>
    manager.createQueryBuilder(entity, 'due').setFindOptions({ where: due });

  const handleOne = async (tx: EntityManager, id: string) => {
    const row = await dueRows(tx)
      .andWhereInIds(id)
      .setLock(ROW_LOCK.mode)
      .setOnLocked('skip_locked')
      .getOne();
    if (row) await handle(tx, row);
    return row !== null;
  };

  let handled = 0;
  for (const { id } of await dueRows(db.manager).select('due.id').getMany()) {
    try {
      if (await db.transaction((tx) => handleOne(tx, id))) handled += 1;
    } catch (error) {
      logFailure(`${entity.name} ${id}`, error);
    }
  }
  return handled;
}
