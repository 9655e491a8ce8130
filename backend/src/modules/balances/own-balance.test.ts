import { expect, it } from 'vitest';
import { addAgent, addParent, bodyOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

it('a parent who has never paid in has no balance', async () => {
  const parent = await addParent(server);

  expect(await bodyOf(parent.get('/balance'))).toEqual({ balanceMinor: null });
});

it('a parent reads what they have paid in', async () => {
  const [parent, agent] = [await addParent(server), await addAgent(server)];
  const topUp = { kind: 'topUp', amountMinor: 5000 };
  await bodyOf(agent.post(`/support/balances/${parent.id}/transfers`, topUp));

  expect(await bodyOf(parent.get('/balance'))).toEqual({ balanceMinor: 5000 });
});
