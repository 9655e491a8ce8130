import { randomUUID } from 'node:crypto';
import { formatMoney } from '@homebell/domain';
import { beforeEach, expect, it } from 'vitest';
import { orderQuickRide, readRide } from '../../../../../test/harness/orders.ts';
import { addAgent, addFamily, bodyOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { PrepaidProvider } from '../../balances/prepaid.provider.ts';
import { PrepaidCheckoutModule } from './prepaid-checkout.module.ts';

const server = useTestServer({
  gateways: { payments: { useClass: PrepaidProvider } },
  modules: [PrepaidCheckoutModule],
});

let agent, family, ride;

const orderFor = (time) => orderQuickRide(family, { when: { date: '2027-03-09', time } });

beforeEach(async () => {
  agent = await addAgent(server, { name: 'Jo Price' });
  family = await addFamily(server);
  ride = await orderFor('08:00');
});

const record = (transfer) =>
  agent.post(`/support/balances/${family.parent.id}/transfers`, transfer);
const topUp = (amountMinor, id) => bodyOf(record({ kind: 'topUp', amountMinor, id }));
const buy = ({ orderId }) => bodyOf(family.parent.post('/balance/purchases', { orderId }));

async function payFor({ orderId }) {
  const { providerRef } = await buy({ orderId });
  return bodyOf(family.parent.post('/payments/confirm', { orderId, providerRef }));
}

async function balance() {
  return (await bodyOf(agent.get(`/support/balances/${family.parent.id}`))).balanceMinor;
}

it('a top-up records the agent who took it', async () => {
  expect(await topUp(5000)).toMatchObject({
    balanceMinor: 5000,
    entries: [{ kind: 'topUp', amountMinor: 5000, agentName: 'Jo Price' }],
  });
});

it('a top-up that is sent twice counts once', async () => {
  const id = randomUUID();

  await Promise.all([topUp(5000, id), topUp(5000, id)]);

  expect(await balance()).toBe(5000);
});

it('an order draws on the balance once, however often it is bought', async () => {
  await topUp(5000);

  await Promise.all([payFor(ride), payFor(ride), payFor(ride)]);

  expect(await balance()).toBe(5000 - ride.fareMinor);
});

it('too little is a decline that says how much is missing and how to top up', async () => {
  await topUp(100);

  const missing = formatMoney(ride.fareMinor - 100, 'GBP');
  expect(await payFor(ride)).toMatchObject({
    status: 'failed',
    declineReason: `Your Homebell balance is ${missing} short. To top it up, message support or call +44 1632 960100.`,
  });
});

it('of two purchases at once with money for one, one is declined', async () => {
  await topUp(ride.fareMinor);
  const other = await orderFor('15:00');

  const purchases = await Promise.all([buy(ride), buy(other)]);

  expect(purchases.map(({ status }) => status).sort()).toEqual(['failed', 'paid']);
});

it('a refund returns to the balance', async () => {
  await topUp(5000);
  await payFor(ride);

  await family.parent.post(`/rides/${ride.id}/cancel`);
  await server.runDueWork();

  expect(await balance()).toBe(5000);
});

it('a purchase that the phone never confirms still buys the ride', async () => {
  await topUp(5000);
  await buy(ride);

  await server.moveClockBy({ seconds: 30 });

  expect((await readRide(family.parent, ride)).status).toBe('searching');
});

it('a purchase that is never confirmed comes back if its order has ended', async () => {
  await topUp(5000);
  await buy(ride);

  await server.moveClockBy({ minutes: 16 });

  expect(await balance()).toBe(5000);
});

it("more than the balance can't be paid out", async () => {
  await topUp(5000);

  const refusal = await refusalOf(record({ kind: 'payOut', amountMinor: 5001 }));

  expect(refusal).toMatchObject({ status: 409, code: 'impossibleBalance' });
});
