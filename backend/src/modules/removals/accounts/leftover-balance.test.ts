import { beforeEach, describe, expect, it } from 'vitest';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { addAgent, addFamily, bodyOf, itemsOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { erase, requestDeletion } from './erasure.fixtures.ts';

const server = useTestServer();

let agent, family, parent;

const record = (kind, amountMinor) =>
  bodyOf(agent.post(`/support/balances/${parent.id}/transfers`, { kind, amountMinor }));
const waitingTickets = () => itemsOf(agent.get('/support/tickets'));

beforeEach(async () => {
  agent = await addAgent(server);
  family = await addFamily(server);
  parent = family.parent;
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

describe('an empty balance', () => {
  beforeEach(async () => {
    await record('payOut', 5000);
  });

  it('opens no ticket', async () => {
    await requestDeletion(parent);

    expect(await waitingTickets()).toEqual([]);
  });

  it('opens a ticket for what the request itself refunds', async () => {
    await bookQuickRide(family);

    await requestDeletion(parent);

    expect(await waitingTickets()).toMatchObject([{ id: parent.id }]);
  });

  it("opens a ticket for an earlier refund that hasn't been sent yet", async () => {
    const { id } = await bookQuickRide(family);
    await bodyOf(parent.post(`/rides/${id}/cancel`));

    await requestDeletion(parent);

    expect(await waitingTickets()).toMatchObject([{ id: parent.id }]);
  });
});
