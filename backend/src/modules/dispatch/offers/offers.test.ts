import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import {
  addOnlineDriver,
  goOffline,
  goOnline,
  offersOf,
} from '../../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { bodyOf, noticesOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import {
  addFamilyWithDriver,
  answer,
  at,
  fixDriveTimes,
  offeredTo,
  offerRide,
  scheduleRide,
} from '../dispatch.fixtures.ts';

const server = useTestServer();

const isOnline = async (driver) => (await bodyOf(driver.get('/driver'))).online;

async function letOffersLapse(count) {
  for (let lapse = 0; lapse < count; lapse += 1) await server.moveClockBy({ seconds: 60 });
}

it('an offer shows the time, the distances and the pay, and nothing of the family', async () => {
  fixDriveTimes(server, { cautiousSeconds: 120 });

  const { ride, driver } = await offerRide(server);

  expect(await offersOf(driver)).toEqual([
    {
      rideId: ride.id,
      type: 'schoolAm',
      offeredAt: at('07:00'),
      expiresAt: at('07:01'),
      scheduledAt: at('07:30'),
      pickupAt: at('07:30'),
      kmToPickup: 0,
      secondsToPickup: 60,
      km: 2.5,
      plannedSeconds: 600,
      extraStops: 0,
      payMinor: 560,
      isPreviousDriver: false,
    },
  ]);
});

it("a driver can't read a ride that they have only been offered", async () => {
  const { ride, driver } = await offerRide(server);

  await driver.get(`/rides/${ride.id}`).expect(404);
});

it('an offer is pushed', async () => {
  const { ride, driver } = await offerRide(server);

  await expect
    .poll(() => server.push.pushes)
    .toMatchObject([{ userId: driver.id, kind: 'offer', rideId: ride.id }]);
});

it("an offer's notice gives the pickup's time, and a distance of at least 0.1 km", async () => {
  const { driver } = await offerRide(server);

  expect(await noticesOf(driver, 'offer')).toMatchObject([
    { body: 'Pickup at 07:30, 0.1 km away.' },
  ]);
});

it("a school offer lasts 3 minutes for the child's previous driver", async () => {
  const { family, driver } = await addFamilyWithDriver(server);
  await scheduleRide(server, { family });
  await goOnline(driver, family.home);

  await server.moveClockTo(at('07:00'));

  expect(await offersOf(driver)).toMatchObject([{ expiresAt: at('07:03') }]);
});

it('a quick offer lasts 30 seconds, for the previous driver too', async () => {
  const { family, driver } = await addFamilyWithDriver(server);
  await bookQuickRide(family);
  await goOnline(driver, family.home);

  await server.runDueWork();

  expect(await offersOf(driver)).toMatchObject([
    { isPreviousDriver: true, expiresAt: at('06:00:30') },
  ]);
});

it('an offer ends no later than its search', async () => {
  const { driver } = await offerRide(server);

  await server.moveClockTo(at('07:19:45'));

  expect(await offersOf(driver)).toMatchObject([{ expiresAt: at('07:20') }]);
});

it.each([
  [2, true],
  [3, false],
])('after %i lapses running, online is %s', async (lapses, online) => {
  const { driver } = await offerRide(server);

  await letOffersLapse(lapses);

  expect(await isOnline(driver)).toBe(online);
});

it('a driver who is taken offline is told so', async () => {
  const { driver } = await offerRide(server);

  await letOffersLapse(3);

  expect(await noticesOf(driver, 'wentOffline')).toHaveLength(1);
});

it('an answer starts the count of lapses again', async () => {
  const { ride, driver } = await offerRide(server);
  await letOffersLapse(2);
  await answer(driver, ride, 'decline');
  await scheduleRide(server);
  await server.runDueWork();

  await letOffersLapse(2);

  expect(await isOnline(driver)).toBe(true);
});

it('an offer that the end of the search cut short is not a lapse', async () => {
  const { driver } = await offerRide(server);
  await letOffersLapse(1);
  await server.moveClockTo(at('07:19:45'));

  await server.moveClockTo(at('07:25'));

  expect(await isOnline(driver)).toBe(true);
});

it("a driver's offer goes to the next as soon as they go offline", async () => {
  const { ride, driver } = await offerRide(server);
  const next = await addOnlineDriver(server, LANDMARKS.club);

  await goOffline(driver);
  await server.runDueWork();

  expect(await offeredTo(next)).toEqual([ride.id]);
});

it("a cancelled ride leaves the driver's offers at once", async () => {
  const { ride, driver, parent } = await offerRide(server);

  await parent.post(`/rides/${ride.id}/cancel`, {});

  expect(await offeredTo(driver)).toEqual([]);
});

it('a driver is told when a ride is cancelled under their offer', async () => {
  const { ride, driver, parent } = await offerRide(server);

  await parent.post(`/rides/${ride.id}/cancel`, {});
  await server.runDueWork();

  expect(await noticesOf(driver, 'cancelled')).toMatchObject([
    { body: 'The 07:30 ride that you were offered has been cancelled.' },
  ]);
});
