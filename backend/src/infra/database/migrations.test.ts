import { DataSource } from 'typeorm';
import { expect, it, onTestFinished } from 'vitest';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

it('the migrations make exactly the schema that the entities declare', async () => {
  // TypeORM reads a schema with overlapping queries, which pg allows only in a pipeline.
  const db = await new DataSource({ ...server.db.options, extra: { pipeline: true } }).initialize();
  onTestFinished(() => db.destroy());

  const { upQueries } = await db.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
