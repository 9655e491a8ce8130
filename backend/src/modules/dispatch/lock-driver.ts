import type { EntityManager } from 'typeorm';
import { notFound } from '../../common/errors/api.error.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { DriverEntity } from '../drivers/driver.entity.ts';

/**
 * Makes one driver's actions on rides take turns. Lock the driver before the ride.
 * Someone who hasn't sent their documents has no row, and so no ride to act on.
 */
export async function lockActingDriver(tx: EntityManager, id: string): Promise<DriverEntity> {
  const driver = await tx.findOne(DriverEntity, { where: { id }, lock: ROW_LOCK });
  if (!driver) throw notFound('ride');
  return driver;
}
