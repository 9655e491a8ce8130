import type pg from 'pg';
import type { EntityManager } from 'typeorm';

interface Statement {
  /** Unique in the server. */
  name: string;
  text: string;
}

/** For a query that runs many times a second. Each connection parses and plans it only once. */
export async function queryPrepared<Row extends pg.QueryResultRow>(
  tx: EntityManager,
  statement: Statement,
  values: unknown[],
): Promise<Row[]> {
  const runner = tx.queryRunner ?? tx.dataSource.createQueryRunner();
  try {
    const connection = (await runner.connect()) as pg.ClientBase;
    // A callback, since pg's own promise keeps the rows alive until a full garbage collection.
    return await new Promise((resolve, reject) => {
      connection.query<Row>({ ...statement, values }, (error, result) =>
        error ? reject(error) : resolve(result.rows),
      );
    });
  } finally {
    if (!tx.queryRunner) await runner.release();
  }
}
