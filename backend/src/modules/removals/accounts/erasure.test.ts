import { ACCESS_ENDED_CODE } from '@homebell/domain';
import { describe, expect, it } from 'vitest';
import { goOffline } from '../../../../../test/harness/driving.ts';
import { readRide } from '../../../../../test/harness/orders.ts';
import { addParent, bodyOf, itemsOf, refusalOf } from '../../../../../test/harness/people.ts';
import { openAccountSocket, openRideSocket } from '../../../../../test/harness/sockets.ts';
import { rideWithSupport } from '../../../../../test/harness/support.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { signIn } from '../../accounts/sign-in.fixtures.ts';
import { erase, requestDeletion, tablesHolding, useEverything } from './erasure.fixtures.ts';

const server = useTestServer();

/** The routes of the console that answer with an error, over every queue and all that is in it. */
async function brokenConsoleRoutes(agent, ride) {
  const routes = ['/support/counts', `/support/rides/${ride.id}`, `/rides/${ride.id}/trail`];
  for (const queue of [
    'sos?',
    'alerts?status=closed',
    'drivers?',
    'payments?',
    'tickets?status=answered',
  ]) {
    const items = await itemsOf(agent.get(`/support/${queue}`));
    routes.push(...items.map(({ id }) => `/support/${queue.split('?')[0]}/${id}`));
  }
  const replies = await Promise.all(routes.map((route) => agent.get(route)));
  return routes.filter((_route, index) => !replies[index].ok);
}

describe.each([
  ['parent', ['payments', 'ratings', 'ride_events', 'rides', 'users']],
  ['driver', ['ride_events', 'users']],
])('once a %s who used every feature is erased', (role, tablesWithTheirId) => {
  it('no table holds a name, phone, address, position, plate or licence of theirs', async () => {
    const everyone = await useEverything(server);
    const traces = [...everyone[role].traces, ...everyone.positions];
    await goOffline(everyone.driver);
    expect((await tablesHolding(server, traces)).length).toBeGreaterThan(10);

    await erase(server, everyone[role]);

    expect(await tablesHolding(server, traces)).toEqual([]);
    expect(await tablesHolding(server, [everyone[role].id])).toEqual(tablesWithTheirId);
  });

  it('all that is left still opens in the console', async () => {
    const { agent, ride, ...users } = await useEverything(server);

    await erase(server, users[role]);

    expect(await brokenConsoleRoutes(agent, ride)).toEqual([]);
    expect((await openRideSocket(server, agent, ride)).snapshot.status.status).toBe('completed');
  });
});

it('an account is still there exactly 14 days after the request', async () => {
  const parent = await addParent(server);
  await requestDeletion(parent);

  await server.moveClockBy({ days: 14 });

  expect((await bodyOf(parent.get('/me'))).name).toBe('Maya Evans');
});

it('erasure ends every sign-in', async () => {
  const parent = await addParent(server);

  await erase(server, parent);

  expect((await parent.get('/me')).status).toBe(401);
});

it("erasure closes the account's sockets", async () => {
  const parent = await addParent(server);
  const socket = await openAccountSocket(server, parent);

  await erase(server, parent);

  expect(await socket.closed).toBe(ACCESS_ENDED_CODE);
});

it('the phone number of an erased account starts afresh', async () => {
  const parent = await addParent(server);
  await erase(server, parent);

  expect((await signIn(server, parent.phone)).user).toBeNull();
});

it("an erased parent's payment stays, with nobody's name on it", async () => {
  const { parent, agent, ride } = await rideWithSupport(server, 'completed');

  await erase(server, parent);

  expect(await bodyOf(agent.get(`/support/payments/${ride.orderId}`))).toMatchObject({
    status: 'paid',
    amountMinor: ride.fareMinor,
    parent: { name: 'Deleted account', phone: null },
  });
});

it("a driver keeps what an erased family's ride earned", async () => {
  const { parent, driver } = await rideWithSupport(server, 'completed');
  const readEarnings = () => bodyOf(driver.get('/driver/earnings?date=2027-03-08'));
  const before = await readEarnings();

  await erase(server, parent);

  expect(before.totalMinor).toBeGreaterThan(0);
  expect(await readEarnings()).toEqual(before);
});

it("a driver keeps an erased family's stars", async () => {
  const { parent, driver, ride } = await rideWithSupport(server, 'completed');
  await bodyOf(parent.post(`/rides/${ride.id}/rating`, { stars: 4 }));

  await erase(server, parent);

  expect((await bodyOf(driver.get('/driver'))).ratingAvg).toBe(4);
});

it("a family keeps an erased driver's ride, without the driver", async () => {
  const { parent, driver, ride } = await rideWithSupport(server, 'completed');

  await erase(server, driver);

  expect(await readRide(parent, ride)).toMatchObject({ status: 'completed', driver: null });
});

it("an erased driver can't be rated", async () => {
  const { parent, driver, ride } = await rideWithSupport(server, 'completed');
  await erase(server, driver);

  const refusal = await refusalOf(parent.post(`/rides/${ride.id}/rating`, { stars: 4 }));

  expect(refusal).toMatchObject({ status: 409, code: 'driverGone' });
});

it.each(['parent', 'driver'])(
  "a drop-off that was never tapped doesn't delay a %s's erasure",
  async (role) => {
    const { agent, ride, ...users } = await rideWithSupport(server, 'onboard');

    await erase(server, users[role]);

    expect(await tablesHolding(server, [users[role].name])).toEqual([]);
    expect((await readRide(agent, ride)).status).toBe('completed');
  },
);
