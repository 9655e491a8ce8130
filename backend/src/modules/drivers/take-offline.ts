import type { EntityManager } from 'typeorm';
import { DriverEntity } from './driver.entity.ts';

/** A driver's position is kept only while they are online. */
export async function takeOffline(tx: EntityManager, driverId: string): Promise<void> {
  await tx.update(DriverEntity, driverId, { online: false, position: null });
}
