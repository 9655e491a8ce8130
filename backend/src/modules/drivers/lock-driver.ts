import type { EntityManager } from 'typeorm';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { DriverEntity } from './driver.entity.ts';

/** Lock a driver after their account and before their rides. Null until they send documents. */
export function lockDriver(tx: EntityManager, id: string): Promise<DriverEntity | null> {
  return tx.findOne(DriverEntity, { where: { id }, lock: ROW_LOCK });
}
