import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { bookQuickRide, pay, purchase, readPayment } from '../../../../../test/harness/orders.ts';
import {
  buyPackage,
  orderPackage,
  packageInput,
  readPackage,
  ridesOf,
} from '../../../../../test/harness/packages.ts';
import {
  addFamily,
  bodyOf,
  itemsOf,
  noticesOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer();

let family, parent;

beforeEach(async () => {
  family = await addFamily(server);
  parent = family.parent;
});

const refusalOfOrder = (details) =>
  refusalOf(parent.post('/packages', packageInput(family, details)));

it('a paid week of Monday, Wednesday and Friday has six scheduled rides', async () => {
  const { rides } = await buyPackage(family);

  expect(rides.map(({ type, status, scheduledAt }) => [type, status, scheduledAt])).toEqual([
    ['schoolAm', 'scheduled', '2027-03-08T07:30:00.000Z'],
    ['schoolPm', 'scheduled', '2027-03-08T15:00:00.000Z'],
    ['schoolAm', 'scheduled', '2027-03-10T07:30:00.000Z'],
    ['schoolPm', 'scheduled', '2027-03-10T15:00:00.000Z'],
    ['schoolAm', 'scheduled', '2027-03-12T07:30:00.000Z'],
    ['schoolPm', 'scheduled', '2027-03-12T15:00:00.000Z'],
  ]);
});

it('a monthly package covers 28 days from any weekday', async () => {
  expect(await buyPackage(family, { period: 'monthly', startDate: '2027-03-11' })).toMatchObject({
    status: 'active',
    endDate: '2027-04-07',
    ridesTotal: 24,
    ridesBooked: 24,
    ridesUsed: 0,
    credits: 0,
  });
});

it('the ride home goes from school to home', async () => {
  const { rides } = await buyPackage(family);

  expect(rides[1].stops.map(({ placeId }) => placeId)).toEqual([family.school.id, family.home.id]);
});

it("every ride has one fare, from the mean of the two directions' distances", async () => {
  const { rides, priceMinor } = await buyPackage(family);

  const fare = 300 + Math.round((150 * (rides[0].km + rides[1].km)) / 2);
  expect([priceMinor, ...rides.map((ride) => ride.fareMinor)]).toEqual([
    6 * fare,
    ...Array(6).fill(fare),
  ]);
});

it('a weekday can have a time of its own for one leg', async () => {
  const { rides } = await buyPackage(family, { dayTimes: [{ weekday: 3, pmTime: '13:15' }] });

  const times = rides.map(({ scheduledAt }) => scheduledAt.slice(11, 16));
  expect(times).toEqual(['07:30', '15:00', '07:30', '13:15', '07:30', '15:00']);
});

it('a weekday named twice is paid for once', async () => {
  const ordered = await orderPackage(family, { weekdays: [3, 1, 3] });

  expect(ordered).toMatchObject({ weekdays: [1, 3], ridesTotal: 4 });
});

it('a first ride exactly 30 minutes away is booked, even if paying takes 15', async () => {
  const ordered = await orderPackage(family, { amTime: '06:30' });
  await server.moveClockBy({ minutes: 15 });

  await pay(parent, ordered.orderId);

  expect(await ridesOf(parent, ordered)).toHaveLength(6);
});

it.each([
  ['a first ride 29 minutes away', { amTime: '06:29' }, 409, 'tooSoon'],
  ['a start before today', { startDate: '2027-03-07' }, 409, 'tooSoon'],
  ['a pickup at 04:59', { amTime: '04:59', startDate: '2027-03-09' }, 409, 'outsideHours'],
  [
    'a Friday pickup at 21:01',
    { dayTimes: [{ weekday: 5, pmTime: '21:01' }] },
    409,
    'outsideHours',
  ],
  ['a ride home before the ride to school', { pmTime: '07:00' }, 409, 'homeBeforeSchool'],
  ['a ride home during the ride to school', { pmTime: '07:32' }, 409, 'homeBeforeSchool'],
  ['a time for a day it lacks', { dayTimes: [{ weekday: 2, pmTime: '13:00' }] }, 400, 'badInput'],
  ['no weekdays', { weekdays: [] }, 400, 'badInput'],
])('a package with %s is refused', async (_, details, status, code) => {
  expect(await refusalOfOrder(details)).toMatchObject({ status, code });
});

it("a package for another family's child is refused", async () => {
  const { child } = await addFamily(server);

  expect(await refusalOfOrder({ childId: child.id })).toMatchObject({ status: 404 });
});

it("a package that overlaps the child's other ride is refused, naming it", async () => {
  await bookQuickRide(family, { when: { date: '2027-03-10', time: '07:32' } });

  expect(await refusalOfOrder()).toMatchObject({
    status: 409,
    message: expect.stringContaining('a ride to Bellford Primary School on Wed 10 Mar at 07:32'),
  });
});

it('an order sent twice makes one payment', async () => {
  const id = randomUUID();

  await Promise.all([orderPackage(family, { id }), orderPackage(family, { id })]);

  expect(await itemsOf(parent.get('/payments'))).toHaveLength(1);
});

describe('an unpaid package', () => {
  let ordered;

  beforeEach(async () => {
    ordered = await orderPackage(family);
  });

  it('stays unpaid, with no rides, after a decline', async () => {
    await pay(parent, ordered.orderId, { approve: false });

    const declined = await readPackage(parent, ordered);
    expect(declined).toMatchObject({ status: 'pendingPayment', ridesBooked: 0 });
  });

  it('gets one receipt and six rides from ten confirmations at once', async () => {
    const bought = await purchase(parent, ordered.orderId);
    const confirm = () => bodyOf(parent.post('/payments/confirm', bought));

    const payments = await Promise.all(Array.from({ length: 10 }, confirm));

    expect(new Set(payments.map(({ receiptNo }) => receiptNo)).size).toBe(1);
    expect(await ridesOf(parent, ordered)).toHaveLength(6);
  });

  it('is discarded after 15 minutes', async () => {
    await server.moveClockBy({ minutes: 15, seconds: 1 });

    expect(await itemsOf(parent.get('/packages'))).toEqual([]);
  });

  it('gets an error, a refund and no rides when confirmed at minute 16', async () => {
    const bought = await purchase(parent, ordered.orderId);
    await server.moveClockBy({ minutes: 16 });

    const refusal = await refusalOf(parent.post('/payments/confirm', bought));

    expect(refusal).toMatchObject({ status: 409, code: 'orderExpired' });
    expect((await readPayment(parent, ordered.orderId)).refundedMinor).toBe(ordered.priceMinor);
    expect(await ridesOf(parent, ordered)).toEqual([]);
  });

  it('gets a credit and a notice for a leg that was taken before payment', async () => {
    await bookQuickRide(family, { when: { date: '2027-03-10', time: '07:32' } });

    await pay(parent, ordered.orderId);

    expect(await readPackage(parent, ordered)).toMatchObject({ ridesBooked: 5, credits: 1 });
    expect(await noticesOf(parent, 'rideClash')).toHaveLength(1);
  });

  it('is refunded at once if the same run was bought meanwhile', async () => {
    await buyPackage(family);

    await pay(parent, ordered.orderId);

    expect(await readPackage(parent, ordered)).toMatchObject({
      status: 'cancelled',
      renews: false,
      refundedMinor: ordered.priceMinor,
    });
  });
});
