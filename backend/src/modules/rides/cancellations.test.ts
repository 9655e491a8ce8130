import { expect, it } from 'vitest';
import { bookQuickRide, orderQuickRide, readPayment } from '../../../../test/harness/orders.ts';
import {
  addAgent,
  addFamily,
  bodyOf,
  noticesOf,
  refusalOf,
} from '../../../../test/harness/people.ts';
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

it.each([
  ['06:00:00.999', 0],
  ['06:00:01.000', 1],
])('a 07:00 ride cancelled at %s costs %i fifths of its fare', async (time, fifths) => {
  const { parent, ride } = await bookFor('07:00');
  server.clock.jumpTo(`2027-03-08T${time}Z`);

  expect((await bodyOf(cancel(parent, ride))).cancelFeeMinor).toBe(fifths * fifthOf(ride));
});

it.each([
  ['06:30', 1],
  ['06:31', 0],
])('cancelling a %s ride at 06:00 leaves the parent %i notices of it', async (time, notices) => {
  const { parent, ride } = await bookFor(time);

  await bodyOf(cancel(parent, ride));

  expect(await noticesOf(parent, 'cancelled')).toHaveLength(notices);
});

it("a goodwill refund comes on top of a cancellation's", async () => {
  const { parent, ride } = await bookFor('06:30');
  const agent = await addAgent(server);
  await bodyOf(
    agent.post(`/support/payments/${ride.orderId}/refunds`, { amountMinor: 50, note: 'Sorry' }),
  );

  await bodyOf(cancel(parent, ride));

  const { refundedMinor } = await readPayment(parent, ride.orderId);
  expect(refundedMinor).toBe(ride.fareMinor - fifthOf(ride) + 50);
});

it('a ride cancelled 30 minutes ahead costs a fifth of its fare', async () => {
  const { parent, ride } = await bookFor('06:30');

  const cancelled = await bodyOf(cancel(parent, ride));

  expect(cancelled).toMatchObject({ status: 'cancelled', cancelFeeMinor: fifthOf(ride) });
});

it("a late cancellation's refund is sent once, however often it is asked for", async () => {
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
