import { describe, expect, it } from 'vitest';
import { driveOn, driveTo } from '../../../../../test/harness/driving.ts';
import {
  bookQuickRide,
  orderQuickRide,
  quickRideInput,
  readPayment,
  readRide,
} from '../../../../../test/harness/orders.ts';
import { buyPackage, readPackage } from '../../../../../test/harness/packages.ts';
import {
  addAgent,
  addFamily,
  addParent,
  bodyOf,
  itemsOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { rideWithSupport } from '../../../../../test/harness/support.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { requestDeletion } from './erasure.fixtures.ts';

const server = useTestServer();

const preview = (user) => bodyOf(user.get('/me/deletion/preview'));

async function takeChildToSchool(family) {
  const bought = await buyPackage(family);
  await server.moveClockTo('2027-03-08T07:00:00Z');
  await driveTo(server, bought.rides[0], 'completed');
}

describe("a parent's request", () => {
  it('refunds a quick ride in full, however soon it is', async () => {
    const { parent, ride } = await rideWithSupport(server, 'driverArriving');

    await requestDeletion(parent);

    expect((await readPayment(parent, ride.orderId)).refundedMinor).toBe(ride.fareMinor);
  });

  it('ends a package, stops its renewal and refunds it with no late fee', async () => {
    const family = await addFamily(server);
    const bought = await buyPackage(family);
    await server.moveClockTo('2027-03-08T06:45:00Z');

    await requestDeletion(family.parent);

    expect(await readPackage(family.parent, bought)).toMatchObject({
      status: 'cancelled',
      renews: false,
      refundedMinor: bought.priceMinor,
    });
  });

  it('refunds what its preview said', async () => {
    const family = await addFamily(server);
    await takeChildToSchool(family);
    await bookQuickRide(family, { when: { date: '2027-03-09', time: '16:00' } });
    await orderQuickRide(family, { when: { date: '2027-03-09', time: '18:00' } });
    const { refundMinor } = await preview(family.parent);

    await requestDeletion(family.parent);

    const payments = await itemsOf(family.parent.get('/payments'));
    expect(payments.reduce((sum, each) => sum + each.refundedMinor, 0)).toBe(refundMinor);
  });

  it('is previewed with a warning when it would leave a child at school', async () => {
    const family = await addFamily(server);
    await takeChildToSchool(family);

    expect(await preview(family.parent)).toMatchObject({ ridesGivenUp: 5, strandsChild: true });
  });

  it('stops new bookings', async () => {
    const family = await addFamily(server);
    await requestDeletion(family.parent);

    const refusal = await refusalOf(family.parent.post('/rides', quickRideInput(family)));

    expect(refusal).toMatchObject({ status: 409, code: 'deletionPending' });
  });
});

it("a driver's request hands an accepted ride back", async () => {
  const { parent, driver, ride } = await rideWithSupport(server, 'assigned');

  await requestDeletion(driver);

  expect(await readRide(parent, ride)).toMatchObject({ status: 'searching', driver: null });
});

it.each(['parent', 'driver'])("a %s's request lets a child aboard be dropped off", async (role) => {
  const { ride, ...users } = await rideWithSupport(server, 'onboard');
  await requestDeletion(users[role]);

  expect((await driveOn(users.driver, ride, 'completed')).status).toBe('completed');
});

it("asking again doesn't restart the 14 days", async () => {
  const parent = await addParent(server);
  const first = await requestDeletion(parent);
  await server.moveClockBy({ days: 1 });

  expect(await requestDeletion(parent)).toEqual(first);
});

it('a withdrawn request erases nothing', async () => {
  const parent = await addParent(server);
  await requestDeletion(parent);
  await server.moveClockBy({ days: 14 });

  await bodyOf(parent.delete('/me/deletion'));
  await server.moveClockBy({ days: 1 });

  expect(await bodyOf(parent.get('/me'))).toMatchObject({
    name: 'Maya Evans',
    deletionRequestedAt: null,
  });
});

it("a request can't be withdrawn after 14 days", async () => {
  const parent = await addParent(server);
  await requestDeletion(parent);
  server.clock.jumpTo('2027-03-22T06:00:01Z');

  const refusal = await refusalOf(parent.delete('/me/deletion'));

  expect(refusal).toMatchObject({ status: 409, code: 'tooLateToWithdraw' });
});

it("an agent can't ask", async () => {
  expect((await (await addAgent(server)).post('/me/deletion')).status).toBe(403);
});
