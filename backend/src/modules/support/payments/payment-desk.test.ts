import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { bookQuickRide, orderQuickRide, readPayment } from '../../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import {
  addAgent,
  addChild,
  addFamily,
  addParent,
  bodyOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer({ settings: { FARE_BASE_MINOR: '1000', FARE_PER_KM_MINOR: '0' } });

let agent, family, parent, payment;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
  payment = await readPayment(parent, (await bookQuickRide(family)).orderId);
  agent = await addAgent(server);
});

const search = (q) => bodyOf(agent.get('/support/payments').query({ q }));

const refund = (amountMinor, { id, by = agent, paymentId = payment.id } = {}) =>
  by.post(`/support/payments/${paymentId}/refunds`, { id, amountMinor, note: 'A long wait' });

it.each([
  ['its receipt number', () => payment.receiptNo],
  ['that in lower case, with a space', () => payment.receiptNo.replace('HB-', ' hb ')],
  ['its digits alone', () => payment.receiptNo.replace(/^HB-0*/, '#')],
  ["the parent's phone", () => parent.phone],
  ['that as it is dialled at home', () => parent.phone.replace('+447400', '(07400) ')],
])('a payment is found by %s', async (_how, typed) => {
  await bookQuickRide(await addFamily(server));

  expect((await search(typed())).items).toMatchObject([
    { id: payment.id, parent: { id: parent.id } },
  ]);
});

it('each payment names the child whose ride or package it bought', async () => {
  await server.moveClockBy({ minutes: 1 });
  await buyPackage({ ...family, child: await addChild(parent, { name: 'Bea Evans' }) });

  expect((await search(parent.phone)).items).toMatchObject([
    { childName: 'Bea Evans' },
    { childName: 'Ari Evans' },
  ]);
});

it('a parent who has paid for nothing is found by phone', async () => {
  const { id, phone } = await addParent(server);

  expect(await search(phone)).toMatchObject({ items: [], parent: { id } });
});

it('a search for neither finds nothing', async () => {
  expect(await search("%' OR 1=1")).toEqual({ items: [], nextCursor: null, parent: null });
});

it('a partial refund records its agent and note', async () => {
  expect(await bodyOf(refund(250))).toMatchObject({
    status: 'paid',
    refundedMinor: 250,
    refunds: [{ amountMinor: 250, agentName: 'Jo Price', note: 'A long wait' }],
  });
});

it('a refund sent twice at once reaches the provider once', async () => {
  const id = randomUUID();

  await Promise.all([bodyOf(refund(400, { id })), bodyOf(refund(400, { id }))]);
  await server.runDueWork();

  expect([...server.payments.refunds.values()]).toMatchObject([{ amountMinor: 400 }]);
});

it('the same id with another amount is refused', async () => {
  const id = randomUUID();
  await refund(400, { id });

  expect(await refusalOf(refund(500, { id }))).toMatchObject({ code: 'refundAlreadyMade' });
});

it('of two agents who together would exceed the payment, one is told what is left', async () => {
  const other = await addAgent(server);

  const outcomes = await Promise.all([
    refusalOf(refund(600)),
    refusalOf(refund(600, { by: other })),
  ]);

  expect(outcomes.sort((a, b) => a.status - b.status)).toEqual([
    { status: 201 },
    {
      status: 409,
      code: 'refundTooLarge',
      message: 'Only £4.00 is left to refund on this payment.',
    },
  ]);
});

it("an unpaid order can't be refunded", async () => {
  const { orderId } = await orderQuickRide(await addFamily(server));

  expect(await refusalOf(refund(1, { paymentId: orderId }))).toMatchObject({
    message: 'Nothing is left to refund on this payment.',
  });
});
