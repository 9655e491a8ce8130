import { expect, it } from 'vitest';
import { addOnlineDriver } from '../../../../../test/harness/driving.ts';
import { bookQuickRide, orderQuickRide, readPayment } from '../../../../../test/harness/orders.ts';
import { buyPackage, readPackage } from '../../../../../test/harness/packages.ts';
import { addFamily, noticesOf } from '../../../../../test/harness/people.ts';
import { startSecondServer, useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { at, offeredTo, openAlerts, scheduleRide, statusOf } from '../dispatch.fixtures.ts';

const server = useTestServer();

it.each([
  ['06:59:59', 'scheduled'],
  ['07:00:00', 'searching'],
  ['07:19:59', 'searching'],
  ['07:20:00', 'noDriver'],
])('at %s, a 07:30 school ride that nobody has accepted is %s', async (time, status) => {
  const ride = await scheduleRide(server);

  await server.moveClockTo(at(time));

  expect(await statusOf(ride)).toBe(status);
});

it('a server that was down from T − 40 to T − 20 starts the search when it returns', async () => {
  const ride = await scheduleRide(server);
  const driver = await addOnlineDriver(server, ride.pickup);
  await server.moveClockTo(at('06:50'));
  server.clock.jumpTo(at('07:10'));

  await (await startSecondServer(server)).runDueWork();

  expect(await offeredTo(driver)).toEqual([ride.id]);
});

it('two servers that search at once make one offer', async () => {
  const ride = await scheduleRide(server);
  await addOnlineDriver(server, ride.pickup);
  await addOnlineDriver(server, ride.destination);
  const second = await startSecondServer(server);
  server.clock.jumpTo(at('07:00'));

  await Promise.all([server.runDueWork(), second.runDueWork()]);

  expect(await server.db.query('SELECT state FROM offers')).toEqual([{ state: 'open' }]);
});

it.each([
  ['15:29:59', 0],
  ['15:30:00', 1],
])('at %s, a paid quick ride for 16:00 has had %i offers', async (time, offers) => {
  const family = await addFamily(server);
  const driver = await addOnlineDriver(server, family.home);
  await bookQuickRide(family, { when: { date: '2027-03-08', time: '16:00' } });

  await server.moveClockTo(at(time));

  expect(await offeredTo(driver)).toHaveLength(offers);
});

it("a ride that hasn't been paid for is offered to nobody", async () => {
  const family = await addFamily(server);
  const driver = await addOnlineDriver(server, family.home);
  await orderQuickRide(family);

  await server.runDueWork();

  expect(await offeredTo(driver)).toEqual([]);
});

it('a driver who comes online during a search is asked', async () => {
  const ride = await scheduleRide(server);
  await server.moveClockTo(at('07:05'));
  const driver = await addOnlineDriver(server, ride.pickup);

  await server.runDueWork();

  expect(await offeredTo(driver)).toEqual([ride.id]);
});

it('a quick ride with no driver after 10 minutes is refunded in full', async () => {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);

  await server.moveClockBy({ minutes: 10 });

  expect(await readPayment(family.parent, ride.orderId)).toMatchObject({
    status: 'refunded',
    refundedMinor: ride.fareMinor,
  });
});

it('a package ride with no driver becomes a credit', async () => {
  const family = await addFamily(server);
  const bought = await buyPackage(family);

  await server.moveClockTo(at('07:20'));

  expect(await readPackage(family.parent, bought)).toMatchObject({ credits: 1, ridesUsed: 0 });
});

it('the parent is told that there is no driver, and what to do next', async () => {
  const family = await addFamily(server);
  await buyPackage(family);

  await server.moveClockTo(at('07:20'));

  expect(await noticesOf(family.parent, 'noDriver')).toMatchObject([
    {
      title: 'Ari has no driver for 07:30',
      body: "We're sorry, nobody is coming. Book a quick ride or call support. You get 1 credit back.",
    },
  ]);
});

it.each([
  ['schoolPm', ['noDriver']],
  ['schoolAm', []],
])('a %s ride with no driver raises the alerts %j', async (type, alerts) => {
  await scheduleRide(server, { type });

  await server.moveClockTo(at('07:20'));

  expect(await openAlerts(server)).toEqual(alerts);
});

it("a quick ride from the child's school with no driver alerts support", async () => {
  const family = await addFamily(server);
  const { parent, child, home, school } = family;
  await parent.patch(`/children/${child.id}`, { schoolPlaceId: school.id }).expect(200);
  await bookQuickRide(family, { placeIds: [school.id, home.id] });

  await server.moveClockBy({ minutes: 10 });

  expect(await openAlerts(server)).toEqual(['noDriver']);
});
