import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Address } from '@homebell/domain';

const ADDRESS_FILE = 'addresses.json';

/** Of two equally good matches, the earlier kind comes first. */
export const ADDRESS_KINDS = ['school', 'street', 'venue', 'house'] as const;

export interface PublicAddress extends Address {
  kind: (typeof ADDRESS_KINDS)[number];
  /** Words that find the address without being shown, such as its district or an older name. */
  keywords: string;
}

export async function writeAddressFile(areaDir: string, addresses: PublicAddress[]): Promise<void> {
  await writeFile(join(areaDir, ADDRESS_FILE), JSON.stringify(addresses));
}

export async function readAddressFile(areaDir: string): Promise<PublicAddress[]> {
  return JSON.parse(await readFile(join(areaDir, ADDRESS_FILE), 'utf8')) as PublicAddress[];
}
