import { expect, it } from 'vitest';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

it('the migrations make exactly the schema that the entities declare', async () => {
  const { upQueries } = await server.db.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
