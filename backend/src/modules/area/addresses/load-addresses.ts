import { createHash } from 'node:crypto';
import type { DataSource } from 'typeorm';
import { takeTurn } from '../../../infra/database/locks.ts';
import type { PublicAddress } from './address-file.ts';
import { AddressEditionEntity, AddressEntity } from './address.entity.ts';
import { searchableWords } from './words.ts';

function toRow(address: PublicAddress, id: number): AddressEntity {
  const { inLabel, elsewhere } = searchableWords(address);
  return {
    ...address,
    id,
    labelWords: inLabel.join(' '),
    allWords: [...inLabel, ...elsewhere].join(' '),
  };
}

/** Makes the database hold exactly these addresses. Servers that start together take turns. */
export async function loadAddresses(db: DataSource, addresses: PublicAddress[]): Promise<void> {
  const rows = JSON.stringify(addresses.map(toRow));
  const digest = createHash('sha256').update(rows).digest('hex');
  await db.transaction(async (tx) => {
    await takeTurn(tx, 'addresses');
    const isCurrent = await tx.existsBy(AddressEditionEntity, { digest });
    if (isCurrent && (await tx.count(AddressEntity)) === addresses.length) return;
    await tx.query('TRUNCATE addresses, address_editions');
    await tx.query(
      `INSERT INTO addresses (id, kind, label, address_text, keywords, lat, lng, label_words, all_words)
       SELECT * FROM json_to_recordset($1) AS address (
         id integer, kind text, label text, "addressText" text, keywords text,
         lat float8, lng float8, "labelWords" tsvector, "allWords" tsvector)`,
      [rows],
    );
    await tx.insert(AddressEditionEntity, { digest });
    // Until vacuumed, a GIN index keeps new rows in a list that every search would read whole.
    await tx.query('REINDEX TABLE addresses');
    await tx.query('ANALYZE addresses');
  });
}
