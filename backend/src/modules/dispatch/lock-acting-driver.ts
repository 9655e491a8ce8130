import type { EntityManager } from 'typeorm';
import { notFound } from '../../common/errors/api.error.ts';
import { DriverEntity } from '../drivers/driver.entity.ts';
import { lockDriver } from '../drivers/lock-driver.ts';

/** Someone who hasn't sent their documents has no row, and so no ride to act on. */
export async function lockActingDriver(tx: EntityManager, id: string): Promise<DriverEntity> {
  const driver = await lockDriver(tx, id);
  if (!driver) throw notFound('ride');
  return driver;
}
