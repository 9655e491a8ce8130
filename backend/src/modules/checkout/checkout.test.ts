import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  orderQuickRide,
  pay,
  purchase,
  readPayment,
  readRide,
} from '../../../../test/harness/orders.ts';
import { addFamily, bodyOf, refusalOf } from '../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../test/harness/silence-logs.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

let parent, ride, orderId;

beforeEach(async () => {
  const family = await addFamily(server);
  parent = family.parent;
  ride = await orderQuickRide(family);
  orderId = ride.orderId;
});

const confirm = (confirmation) => parent.post('/payments/confirm', confirmation);

async function refundsSent() {
  await server.runDueWork();
  return [...server.payments.refunds.values()];
}

it('a confirmed purchase pays the order and gets a receipt', async () => {
  expect(await pay(parent, orderId)).toMatchObject({
    status: 'paid',
    amountMinor: ride.fareMinor,
    receiptNo: expect.stringMatching(/^HB-\d{7}$/),
  });
});

it('ten confirmations at once all get the same payment', async () => {
  const bought = await purchase(parent, orderId);

  const payments = await Promise.all(Array.from({ length: 10 }, () => bodyOf(confirm(bought))));

  expect(payments).toEqual(Array(10).fill(await readPayment(parent, orderId)));
});

describe('a decline', () => {
  beforeEach(async () => {
    await pay(parent, orderId, { approve: false });
  });

  it('is recorded with its reason', async () => {
    const payment = await readPayment(parent, orderId);

    expect(payment).toMatchObject({ status: 'failed', declineReason: 'Your card was declined.' });
  });

  it('leaves the ride waiting for payment', async () => {
    expect((await readRide(parent, ride)).status).toBe('pendingPayment');
  });

  it('can be retried', async () => {
    expect(await pay(parent, orderId)).toMatchObject({ status: 'paid', declineReason: null });
  });
});

it("a reference that the provider doesn't know is refused", async () => {
  const refusal = await refusalOf(confirm({ orderId, providerRef: 'made-up' }));

  expect(refusal).toMatchObject({ status: 409, code: 'wrongPurchase' });
});

it("another order's purchase is refused", async () => {
  const other = await addFamily(server);
  const { providerRef } = await purchase(other.parent, (await orderQuickRide(other)).orderId);

  const refusal = await refusalOf(confirm({ orderId, providerRef }));

  expect(refusal).toMatchObject({ status: 409, code: 'wrongPurchase' });
});

it('a purchase for too little is refused', async () => {
  const { providerRef } = server.payments.purchase(
    { orderId, amountMinor: 1, currency: 'GBP' },
    true,
  );

  const refusal = await refusalOf(confirm({ orderId, providerRef }));

  expect(refusal).toMatchObject({ status: 409, code: 'wrongPurchase' });
});

it('a second purchase of a paid order is refunded once', async () => {
  await pay(parent, orderId);
  const second = await purchase(parent, orderId);

  await Promise.all([confirm(second), confirm(second)]);

  const { providerRef } = second;
  expect(await refundsSent()).toEqual([{ providerRef, amountMinor: ride.fareMinor }]);
});

describe('a purchase confirmed at minute 16', () => {
  let bought;

  beforeEach(async () => {
    bought = await purchase(parent, orderId);
    await server.moveClockBy({ minutes: 16 });
  });

  it('is told that the order has ended', async () => {
    expect(await refusalOf(confirm(bought))).toMatchObject({ status: 409, code: 'orderExpired' });
  });

  it('is refunded in full', async () => {
    await confirm(bought);

    expect(await refundsSent()).toMatchObject([{ amountMinor: ride.fareMinor }]);
  });

  it('is still refunded when the provider fails at first', async () => {
    silenceLogs();
    vi.spyOn(server.payments, 'refund').mockRejectedValueOnce(new Error('Down'));
    await confirm(bought);

    await server.runDueWork();

    expect(await refundsSent()).toHaveLength(1);
  });
});
