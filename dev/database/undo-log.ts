import type { DataSource, EntityMetadata } from 'typeorm';

/** Its statements aren't compressed, since logging them counts in a benchmark's times. */
const CREATE_LOG = `
  CREATE UNLOGGED TABLE undo_log (step serial PRIMARY KEY, statement text);
  ALTER TABLE undo_log ALTER statement SET STORAGE EXTERNAL;
  CREATE FUNCTION log_undo() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO undo_log (statement) VALUES (format(TG_ARGV[0], OLD, NEW));
    RETURN NULL;
  END $$`;

/** A cascade is logged after its cause, so the foreign keys must wait until all is back. */
const UNDO = `
  DO $$ DECLARE opposite text; BEGIN
    SET CONSTRAINTS ALL DEFERRED;
    FOR opposite IN SELECT statement FROM undo_log ORDER BY step DESC LOOP
      EXECUTE opposite;
    END LOOP;
    DELETE FROM undo_log;
  END $$`;

/** For each kind of change to a row, the statement that reverses it, as `format` takes it. */
function oppositesFor({ tableName, columns, primaryColumns }: EntityMetadata) {
  const all = columns.map(({ databaseName }) => databaseName).join();
  const key = primaryColumns.map(({ databaseName }) => databaseName).join();
  const [oldRow, newRow] = ['%1$L', '%2$L'].map((row) => `CAST(${row} AS ${tableName})`);
  const isChangedRow = `(${key}) = (SELECT ${key} FROM ${newRow})`;
  return {
    INSERT: `DELETE FROM ${tableName} WHERE ${isChangedRow}`,
    UPDATE: `UPDATE ${tableName} SET (${all}) = (SELECT ${all} FROM ${oldRow}) WHERE ${isChangedRow}`,
    DELETE: `INSERT INTO ${tableName} (${all}) SELECT ${all} FROM ${oldRow}`,
  };
}

function watchTable(entity: EntityMetadata): string[] {
  const { tableName, foreignKeys } = entity;
  return [
    ...foreignKeys.map(
      ({ name }) => `ALTER TABLE ${tableName} ALTER CONSTRAINT "${name}" DEFERRABLE`,
    ),
    ...Object.entries(oppositesFor(entity)).map(
      ([change, opposite]) => `
        CREATE TRIGGER undo_${change} AFTER ${change} ON ${tableName}
        FOR EACH ROW EXECUTE FUNCTION log_undo('${opposite}')`,
    ),
  ];
}

/** Gives a function that puts every row back as it is now, at the cost of only what has changed. */
export async function startUndoLog(db: DataSource): Promise<() => Promise<unknown>> {
  await db.query([CREATE_LOG, ...db.entityMetadatas.flatMap(watchTable)].join(';'));
  return () => db.query(UNDO);
}
