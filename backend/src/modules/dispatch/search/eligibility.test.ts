import { expect, it, vi } from 'vitest';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import { addOnlineDriver, northOf, offersOf } from '../../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { addFamily, bodyOf } from '../../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../../test/harness/silence-logs.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { Roads } from '../../area/roads/roads.ts';
import {
  at,
  driveRide,
  fixDriveTimes,
  offeredTo,
  offerRide,
  scheduleRide,
} from '../dispatch.fixtures.ts';

const server = useTestServer();

it.each([
  [1800, 1],
  [1801, 0],
])('at T − 30, a driver %i cautious seconds away gets %i offers', async (seconds, offers) => {
  fixDriveTimes(server, { cautiousSeconds: seconds });

  const { driver } = await offerRide(server);

  expect(await offeredTo(driver)).toHaveLength(offers);
});

it.each([
  [1200, 1],
  [1201, 0],
])('for "now", a driver %i cautious seconds away gets %i offers', async (seconds, offers) => {
  fixDriveTimes(server, { cautiousSeconds: seconds });
  const driver = await addOnlineDriver(server, LANDMARKS.club);
  await bookQuickRide(await addFamily(server));

  await server.runDueWork();

  expect(await offeredTo(driver)).toHaveLength(offers);
});

it.each([
  ['07:45', 1],
  ['07:44', 0],
])(
  'a driver who is free at 07:40, 5 minutes from a %s pickup, gets %i offers',
  async (time, offers) => {
    fixDriveTimes(server, { cautiousSeconds: 300 });
    const { driver } = await driveRide(server, 'assigned');
    await scheduleRide(server, { time });

    await server.moveClockTo(at('07:15'));

    expect(await offeredTo(driver)).toHaveLength(offers);
  },
);

it("a busy driver's way to the pickup starts where their previous ride ends", async () => {
  const { driver, ride } = await driveRide(server, 'assigned');
  const next = await scheduleRide(server, { time: '07:58' });
  const { km } = await bodyOf(driver.post('/route', { points: [ride.destination, next.pickup] }));

  await server.moveClockTo(at('07:28'));

  expect(await offersOf(driver)).toMatchObject([{ kmToPickup: expect.closeTo(km, 0) }]);
});

it.each([
  ['07:15:00', 1],
  ['07:15:01', 0],
])('at %s, a 15-minute round trip before a 07:30 pickup gets %i offers', async (time, offers) => {
  fixDriveTimes(server, { cautiousSeconds: 300 });
  const { driver } = await driveRide(server, 'assigned');
  await server.moveClockTo(at(time));
  await bookQuickRide(await addFamily(server));

  await server.runDueWork();

  expect(await offeredTo(driver)).toHaveLength(offers);
});

it('a driver who is thinking over one ride is not offered another that clashes', async () => {
  const { ride, driver } = await offerRide(server);
  await scheduleRide(server);

  await server.moveClockBy({ seconds: 5 });

  expect(await offeredTo(driver)).toEqual([ride.id]);
});

it('a driver outside the area is not asked', async () => {
  const ride = await scheduleRide(server);
  const driver = await addOnlineDriver(server, northOf(ride.pickup, 10_000));

  await server.moveClockTo(at('07:00'));

  expect(await offeredTo(driver)).toEqual([]);
});

it('a ride that found nobody asks for no more routes while nothing changes', async () => {
  fixDriveTimes(server, { cautiousSeconds: 3000 });
  await offerRide(server);
  const reach = vi.spyOn(server.app.get(Roads), 'reach');

  await server.moveClockBy({ seconds: 1 });

  expect(reach).not.toHaveBeenCalled();
});

it('an eligible driver is found behind twenty nearer ones who have no way there', async () => {
  const ride = await scheduleRide(server);
  for (let count = 0; count < 20; count += 1) {
    await addOnlineDriver(server, northOf({ ...ride.pickup, lng: -4.66 }, 20 * count));
  }
  const eligible = await addOnlineDriver(server, LANDMARKS.farHome);

  await server.moveClockTo(at('07:00'));

  expect(await offeredTo(eligible)).toEqual([ride.id]);
});

it("a ride whose search fails doesn't hold up the others", async () => {
  silenceLogs();
  const broken = await scheduleRide(server, { time: '07:29' });
  await server.db.query("UPDATE rides SET stops = '[]' WHERE id = $1", [broken.id]);

  const { ride, driver } = await offerRide(server);

  expect(await offeredTo(driver)).toEqual([ride.id]);
});
