import { lateFeeFor } from '@homebell/domain';
import { beforeEach, expect, it } from 'vitest';
import { driveTo } from '../../../../../test/harness/driving.ts';
import { bookQuickRide, orderQuickRide, pay } from '../../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, addParent, bodyOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer();

let family;

beforeEach(async () => {
  family = await addFamily(server);
});

const receiptOf = ({ orderId }) => bodyOf(family.parent.get(`/payments/${orderId}/receipt`));
const cancel = ({ id }) => bodyOf(family.parent.post(`/rides/${id}/cancel`));

it("a quick ride's receipt says who paid, for whom and where to", async () => {
  const { facts } = await receiptOf(await bookQuickRide(family));

  expect(facts).toEqual([
    { label: 'Paid by', value: 'Maya Evans' },
    { label: 'Child', value: 'Ari Evans' },
    { label: 'From', value: '14 Willow Crescent' },
    { label: 'To', value: 'Bellford Primary School' },
  ]);
});

it("a package's receipt names both ends of the school run", async () => {
  const { facts } = await receiptOf(await buyPackage(family));

  expect(facts.at(-1)).toEqual({
    label: 'Between',
    value: '14 Willow Crescent and Bellford Primary School',
  });
});

it('payments made at once get different numbers', async () => {
  const times = ['09:00', '10:00', '11:00'];
  const book = (time) => bookQuickRide(family, { when: { date: '2027-03-08', time } });

  const receipts = await Promise.all(times.map((time) => book(time).then(receiptOf)));

  expect(new Set(receipts.map(({ receiptNo }) => receiptNo)).size).toBe(3);
});

it('a late cancellation shows its refund, and leaves its fee as the total', async () => {
  const ride = await bookQuickRide(family);
  const feeMinor = lateFeeFor(ride.fareMinor);

  await cancel(ride);

  expect(await receiptOf(ride)).toMatchObject({
    lines: [{ amountMinor: ride.fareMinor }, { amountMinor: feeMinor - ride.fareMinor }],
    lateFees: [{ label: 'Late cancellation', amountMinor: feeMinor }],
    totalMinor: feeMinor,
  });
});

it("a package's receipt names the ride of each late fee", async () => {
  const bought = await buyPackage(family);
  await server.moveClockTo('2027-03-08T06:45:00Z');

  await cancel(bought.rides[0]);

  expect((await receiptOf(bought)).lateFees).toEqual([
    {
      label: 'Late cancellation',
      detail: 'Ride on 8 Mar 2027 at 07:30',
      amountMinor: lateFeeFor(bought.fareMinor),
    },
  ]);
});

it('a second payment and its refund leave the total as it was', async () => {
  const ride = await bookQuickRide(family);

  await pay(family.parent, ride.orderId);

  const { lines, totalMinor } = await receiptOf(ride);
  expect([lines.length, totalMinor]).toEqual([3, ride.fareMinor]);
});

it("a receipt survives its child's deletion, without the name", async () => {
  const ride = await bookQuickRide(family);
  await driveTo(server, ride, 'completed');
  const before = await receiptOf(ride);

  await bodyOf(family.parent.delete(`/children/${family.child.id}`));

  const facts = before.facts.filter(({ label }) => label !== 'Child');
  expect(await receiptOf(ride)).toEqual({ ...before, facts });
});

it('the PDF is named after its receipt', async () => {
  const ride = await bookQuickRide(family);

  const { headers } = await family.parent.get(`/payments/${ride.orderId}/receipt.pdf`);

  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename="${(await receiptOf(ride)).receiptNo}.pdf"`,
  });
});

it('an unpaid order has no receipt', async () => {
  const { orderId } = await orderQuickRide(family);

  expect((await family.parent.get(`/payments/${orderId}/receipt`)).status).toBe(404);
});

it.each(['receipt', 'receipt.pdf'])("a parent can't read another family's %s", async (form) => {
  const { orderId } = await bookQuickRide(family);
  const stranger = await addParent(server);

  expect((await stranger.get(`/payments/${orderId}/${form}`)).status).toBe(404);
});
