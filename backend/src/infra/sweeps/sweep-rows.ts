import type { DataSource, EntityManager, FindOptionsWhere, ObjectType } from 'typeorm';
import { ROW_LOCK } from '../database/locks.ts';
import { handleEach } from './handle-each.ts';

/** Locks and handles each due row. One that another server holds, or is no longer due, is skipped. */
export async function sweepRows<Row extends { id: string }>(
  db: DataSource,
  entity: ObjectType<Row>,
  due: FindOptionsWhere<Row> | FindOptionsWhere<Row>[],
  handle: (tx: EntityManager, row: Row) => Promise<unknown>,
): Promise<number> {
  const dueRows = (manager: EntityManager) =>
    manager.createQueryBuilder(entity, 'due').setFindOptions({ where: due });

  const found = await dueRows(db.manager).select('due.id').getMany();
  return handleEach(db, found, async (tx, { id }) => {
    const row = await dueRows(tx)
      .andWhereInIds(id)
      .setLock(ROW_LOCK.mode)
      .setOnLocked('skip_locked')
      .getOne();
    if (row) await handle(tx, row);
    return row !== null;
  });
}
