import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import { driveOn, driveTo, northOf, sendStep } from '../../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import {
  addDriver,
  addFamily,
  addPlace,
  bodyOf,
  noticesOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { answer, at, driveRide, openAlerts, reread, scheduleRide } from '../dispatch.fixtures.ts';

const server = useTestServer();

async function boardRideWithTwoStops() {
  const family = await addFamily(server);
  const club = await addPlace(family.parent, LANDMARKS.club);
  const studio = await addPlace(family.parent, LANDMARKS.otherClub);
  const placeIds = [family.school.id, club.id, studio.id, family.home.id];
  const ride = await bookQuickRide(family, { placeIds });
  return { ride, club, home: family.home, driver: await driveTo(server, ride, 'onboard') };
}

it("a ride's timeline shows each step that its driver took", async () => {
  const { ride } = await driveRide(server, 'completed');

  const { timeline } = await reread(ride);

  expect(timeline.filter(({ by }) => by === 'driver').map(({ status }) => status)).toEqual([
    'assigned',
    'driverArriving',
    'arrived',
    'onboard',
    'completed',
  ]);
});

it.each([
  ['arrived', 'arrived', "Ari's driver has arrived"],
  ['onboard', 'pickedUp', 'Ari is in the car'],
  ['completed', 'droppedOff', 'Ari has arrived'],
])('the parent is told when the ride becomes %s', async (status, kind, title) => {
  const { ride, parent } = await driveRide(server, status);

  expect(await noticesOf(parent, kind)).toMatchObject([{ rideId: ride.id, title }]);
});

it('Start puts the car on the map where the driver tapped', async () => {
  const { ride, driver } = await driveRide(server, 'assigned');
  const { lat, lng } = LANDMARKS.club;

  await sendStep(driver, ride, 'start', { lat, lng });

  expect((await reread(ride)).position).toEqual({ lat, lng, at: at('06:59:55') });
});

it('a pickup 400 m from the stop is refused', async () => {
  const { ride, driver } = await driveRide(server, 'arrived');

  const refusal = await refusalOf(sendStep(driver, ride, 'pick-up', northOf(ride.pickup, 400)));

  expect(refusal).toMatchObject({ status: 409, code: 'tooFar' });
});

it("another driver's step finds no such ride", async () => {
  const { ride } = await driveRide(server, 'arrived');

  await sendStep(await addDriver(server), ride, 'pick-up', ride.pickup).expect(404);
});

it('a step needs a position', async () => {
  const { ride, driver } = await driveRide(server, 'assigned');

  await sendStep(driver, ride, 'start', {}).expect(400);
});

it("a driver can't start a second ride while one is under way", async () => {
  const { ride, driver } = await driveRide(server, 'assigned');
  const later = await scheduleRide(server, { time: '07:55' });
  await server.moveClockTo(at('07:25'));
  await answer(driver, later, 'accept').expect(200);
  await driveOn(driver, ride, 'driverArriving');

  const refusal = await refusalOf(sendStep(driver, later, 'start', ride.pickup));

  expect(refusal).toMatchObject({ status: 409, code: 'rideUnderWay' });
});

it('a drop-off is refused while a stop is left', async () => {
  const { ride, home, driver } = await boardRideWithTwoStops();

  expect(await refusalOf(sendStep(driver, ride, 'drop-off', home))).toEqual({
    status: 409,
    code: 'wrongStop',
    message: 'The next stop is Riverside Swimming Club.',
  });
});

it("a resent Stop done doesn't finish the stop after it", async () => {
  const { ride, club, driver } = await boardRideWithTwoStops();
  await sendStep(driver, ride, 'stop-done', club, { stopOrder: 1 });

  const { stops } = await bodyOf(sendStep(driver, ride, 'stop-done', club, { stopOrder: 1 }));

  expect(stops.map(({ doneAt }) => doneAt !== null)).toEqual([true, true, false, false]);
});

it('a distant drop-off with no reason is refused', async () => {
  const { ride, driver } = await driveRide(server, 'onboard');

  const request = sendStep(driver, ride, 'drop-off', northOf(ride.destination, 151), {
    reason: ' ',
  });

  expect(await refusalOf(request)).toMatchObject({ status: 409, code: 'reasonNeeded' });
});

async function dropOffFarAway() {
  const { ride, driver } = await driveRide(server, 'onboard');
  const spot = northOf(ride.destination, 300);
  await sendStep(driver, ride, 'drop-off', spot, { reason: 'Road closed' }).expect(200);
  return ride;
}

it("the parent sees a distant drop-off's reason", async () => {
  const ride = await dropOffFarAway();

  const { timeline } = await reread(ride);

  expect(timeline.at(-1)).toMatchObject({ status: 'completed', note: 'Road closed' });
});

it('a distant drop-off alerts support', async () => {
  await dropOffFarAway();

  expect(await openAlerts(server)).toEqual(['distantDropOff']);
});

it('the reply to a drop-off no longer shows the child or the addresses', async () => {
  const { ride, driver } = await driveRide(server, 'onboard');

  const reply = await bodyOf(sendStep(driver, ride, 'drop-off', ride.destination));

  expect(reply).toMatchObject({ status: 'completed', child: null, stops: [] });
});
