import { expect, it } from 'vitest';
import { addParent, refusalOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer({ settings: { REQUESTS_PER_MINUTE: '60' } });

async function addParentAtLimit() {
  const parent = await addParent(server);
  await Promise.all(Array.from({ length: 60 }, () => parent.get('/me').expect(200)));
  return parent;
}

it("a request past an account's limit is refused", async () => {
  const parent = await addParentAtLimit();

  expect(await refusalOf(parent.get('/me'))).toMatchObject({ status: 429, code: 'tooOften' });
});

it("one account's limit doesn't touch another on the same network", async () => {
  await addParentAtLimit();
  const neighbour = await addParent(server);

  await neighbour.get('/me').expect(200);
});

it('an account at its limit can still send an SOS', async () => {
  const parent = await addParentAtLimit();

  await parent.post('/sos', {}).expect(201);
});

it('SOS has a limit of its own', async () => {
  const parent = await addParent(server);
  await Promise.all(Array.from({ length: 60 }, () => parent.post('/sos', {}).expect(201)));

  await parent.post('/sos', {}).expect(429);
});
