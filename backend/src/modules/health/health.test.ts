import { it, vi } from 'vitest';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

it('the server is healthy while the database and roads answer', async () => {
  await server.stranger.get('/health').expect(200);
});

it("the server is unhealthy while the database doesn't answer", async () => {
  vi.spyOn(server.db, 'query').mockRejectedValue(new Error('Down'));

  await server.stranger.get('/health').expect(503);
});
