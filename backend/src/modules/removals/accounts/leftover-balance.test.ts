import { beforeEach, expect, it } from 'vitest';
import { addAgent, addParent, bodyOf, itemsOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { erase, requestDeletion } from './erasure.fixtures.ts';

const server = useTestServer();

let agent, parent;

const record = (kind, amountMinor) =>
  bodyOf(agent.post(`/support/balances/${parent.id}/transfers`, { kind, amountMinor }));
const waitingTickets = () => itemsOf(agent.get('/support/tickets'));

beforeEach(async () => {
  agent = await addAgent(server);
  parent = await addParent(server);
  await record('topUp', 5000);
});

it('the preview names a leftover balance', async () => {
  expect((await bodyOf(parent.get('/me/deletion/preview'))).payOutMinor).toBe(5000);
});

it('the request asks support to pay a leftover balance back', async () => {
  await requestDeletion(parent);

  expect(await waitingTickets()).toMatchObject([
    { id: parent.id, lastText: expect.stringContaining('erased on Mon 22 Mar at 06:00') },
  ]);
});

it('a balance that is still unpaid at erasure stays in front of support', async () => {
  await erase(server, parent);

  expect(await waitingTickets()).toMatchObject([
    { owner: { name: 'Deleted account' }, lastText: expect.stringContaining('still owed') },
  ]);
});

it("an erased account's balance can still be paid out", async () => {
  await erase(server, parent);

  expect((await record('payOut', 5000)).balanceMinor).toBe(0);
});

it('an empty balance opens no ticket', async () => {
  await record('payOut', 5000);

  await requestDeletion(parent);

  expect(await waitingTickets()).toEqual([]);
});
