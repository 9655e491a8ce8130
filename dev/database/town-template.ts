import { openDatabase } from '@homebell/backend/infra/database/open-database';
import { readAddressFile } from '@homebell/backend/modules/area/addresses/address-file';
import { loadAddresses } from '@homebell/backend/modules/area/addresses/load-addresses';
import { ensureArea } from '../town/sample-town.ts';

/** Gives an empty database the schema and the sample town's addresses, for tests to copy. */
export async function prepareTemplate(url: string, areaDir: string): Promise<void> {
  await ensureArea(areaDir);
  const db = await openDatabase(url);
  await loadAddresses(db, await readAddressFile(areaDir));
  await db.destroy();
}
