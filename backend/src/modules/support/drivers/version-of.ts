import { createHash } from 'node:crypto';
import type { DriverEntity } from '../../drivers/driver.entity.ts';

/** A fingerprint of all that an agent checks. A replaced document has a new file id. */
export function versionOf(driver: DriverEntity, name: string): string {
  const { licenceNo, licenceExpiry, vehicle } = driver;
  const files = [driver.photoFileId, driver.licenceFileId, driver.registrationFileId];
  const checked = JSON.stringify([name, licenceNo, licenceExpiry, vehicle, files]);
  return createHash('sha256').update(checked).digest('hex');
}
