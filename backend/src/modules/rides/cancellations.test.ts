import { expect, it } from 'vitest';
import { bookQuickRide, orderQuickRide, readPayment } from '../../../../test/harness/orders.ts';
import { addFamily, bodyOf, refusalOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

async function bookFor(time) {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family, { when: { date: '2027-03-08', time } });
  return { parent: family.parent, ride };
}

const cancel = (parent, ride, consent) => parent.post(`/rides/${ride.id}/cancel`, consent);
const fifthOf = (ride) => Math.round(ride.fareMinor / 5);

it('a ride cancelled exactly 60 minutes ahead is refunded in full', async () => {
  const { parent, ride } = await bookFor('07:00');

  await cancel(parent, ride);

  const payment = await readPayment(parent, ride.orderId);
  expect(payment).toMatchObject({ status: 'refunded', refundedMinor: ride.fareMinor });
});

it('a ride cancelled 30 minutes ahead costs a fifth of its fare', async () => {
  const { parent, ride } = await bookFor('06:30');

  const cancelled = await bodyOf(cancel(parent, ride));

  expect(cancelled).toMatchObject({ status: 'cancelled', cancelFeeMinor: fifthOf(ride) });
});

it('the rest goes back through the provider once, however often it is cancelled', async () => {
  const { parent, ride } = await bookFor('06:30');

  await Promise.all([bodyOf(cancel(parent, ride)), bodyOf(cancel(parent, ride))]);
  await server.runDueWork();

  const amountMinor = ride.fareMinor - fifthOf(ride);
  expect([...server.payments.refunds.values()]).toMatchObject([{ amountMinor }]);
});

it('the cost can be read first', async () => {
  const { parent, ride } = await bookFor('06:30');

  expect(await bodyOf(parent.get(`/rides/${ride.id}/cancellation`))).toEqual({
    feeMinor: fifthOf(ride),
    refundMinor: ride.fareMinor - fifthOf(ride),
    credits: 0,
    strandsChild: false,
  });
});

it('a parent who was shown "free" is asked again once there is a fee', async () => {
  const { parent, ride } = await bookFor('07:00');
  await server.moveClockBy({ seconds: 1 });

  const refusal = await refusalOf(cancel(parent, ride, { expectedFeeMinor: 0 }));

  expect(refusal).toMatchObject({ status: 409, code: 'costChanged' });
});

it('an unpaid ride cancels free', async () => {
  const family = await addFamily(server);
  const ride = await orderQuickRide(family);

  expect((await bodyOf(cancel(family.parent, ride))).cancelFeeMinor).toBe(0);
});
