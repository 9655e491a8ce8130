import type { EntityManager, ObjectType } from 'typeorm';

/**
 * Sends the rows as one JSON value. TypeORM's `insert` makes a parameter of every field, which for
 * dozens of rows costs more than storing them.
 */
export async function insertRows<Row extends object>(
  tx: EntityManager,
  entity: ObjectType<Row>,
  rows: Partial<Row>[],
): Promise<void> {
  if (rows.length === 0) return;
  const { tableName, columns } = tx.getRepository(entity).metadata;
  const given = columns.filter((column) => rows.some((row) => column.propertyName in row));

  const names = given.map(({ databaseName }) => databaseName).join();
  const byColumn = (row: object) =>
    Object.fromEntries<unknown>(
      given.map((column) => [column.databaseName, column.getEntityValue(row) ?? column.default]),
    );
  await tx.query(
    `INSERT INTO ${tableName} (${names})
     SELECT ${names} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows.map(byColumn))],
  );
}
