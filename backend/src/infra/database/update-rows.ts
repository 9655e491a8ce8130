import type { EntityManager, ObjectType } from 'typeorm';

/** Gives each row its own new values in one statement, which TypeORM's `update` can't. */
export async function updateRows<Row extends { id: string }>(
  tx: EntityManager,
  entity: ObjectType<Row>,
  patches: (Partial<Row> & { id: string })[],
): Promise<void> {
  const { tableName, columns } = tx.getRepository(entity).metadata;
  const changed = columns.filter(
    (column) => !column.isPrimary && patches.some((patch) => column.propertyName in patch),
  );
  if (changed.length === 0) return;

  const names = changed.map(({ databaseName }) => databaseName).join();
  const byColumn = (patch: object) =>
    Object.fromEntries<unknown>(
      changed.map((column) => [column.databaseName, column.getEntityValue(patch)]),
    );
  await tx.query(
    `UPDATE ${tableName} AS stored
     SET (${names}) = (SELECT ${names} FROM jsonb_populate_record(stored, patch))
     FROM unnest($1::uuid[], $2::jsonb[]) AS patches (id, patch) WHERE stored.id = patches.id`,
    [patches.map(({ id }) => id), patches.map(byColumn)],
  );
}
