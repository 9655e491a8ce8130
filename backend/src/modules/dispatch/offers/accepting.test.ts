import { expect, it } from 'vitest';
import { goOffline, goOnline } from '../../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import {
  addDriver,
  addFamily,
  bodyOf,
  noticesOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import {
  answer,
  at,
  driveRide,
  fixDriveTimes,
  offeredTo,
  offerRide,
  scheduleRide,
  statusOf,
} from '../dispatch.fixtures.ts';

const server = useTestServer();

async function acceptAtOnce(driver, rides) {
  const replies = await Promise.all(rides.map((ride) => answer(driver, ride, 'accept')));
  return replies.map(({ status, body }) => [status, body.error?.code ?? body.status]).sort();
}

it('accepting gives the driver the ride, with the child and the addresses', async () => {
  const { ride, driver } = await offerRide(server);

  expect(await bodyOf(answer(driver, ride, 'accept'))).toMatchObject({
    status: 'assigned',
    driverId: driver.id,
    promisedAt: at('07:30'),
    child: { name: 'Ari Evans' },
    stops: ride.stops,
  });
});

it('the promised pickup is the ETA at acceptance where that is later', async () => {
  fixDriveTimes(server, { cautiousSeconds: 600, typicalSeconds: 400 });
  const family = await addFamily(server);
  const driver = await goOnline(await addDriver(server), family.school);
  const ride = await bookQuickRide(family);
  await server.runDueWork();
  await server.moveClockBy({ seconds: 20 });

  expect((await bodyOf(answer(driver, ride, 'accept'))).promisedAt).toBe(at('06:07'));
});

it('accepting twice tells the parent once', async () => {
  const { ride, driver, parent } = await driveRide(server, 'assigned');

  await answer(driver, ride, 'accept').expect(200);

  expect(await noticesOf(parent, 'assigned')).toMatchObject([{ title: 'Ari has a driver' }]);
});

it.each(['accept', 'decline'])("a driver who wasn't asked finds no ride to %s", async (verb) => {
  const { ride } = await offerRide(server);

  await answer(await addDriver(server), ride, verb).expect(404);
});

it.each([
  ['07:01:00.000', 200],
  ['07:01:00.001', 409],
])('accepting a 07:00 offer at %s, before any sweep, answers %i', async (time, status) => {
  const { ride, driver } = await offerRide(server);
  server.clock.jumpTo(at(time));

  await answer(driver, ride, 'accept').expect(status);
});

it("a driver who has gone offline can't accept", async () => {
  const { ride, driver } = await offerRide(server);
  await goOffline(driver);

  const refusal = await refusalOf(answer(driver, ride, 'accept'));

  expect(refusal).toMatchObject({ status: 409, code: 'offerEnded' });
});

it("a driver who has since left the area can't accept", async () => {
  const { ride, driver } = await offerRide(server);
  await goOnline(driver, { lat: 51, lng: -3 });

  const refusal = await refusalOf(answer(driver, ride, 'accept'));

  expect(refusal).toMatchObject({ status: 409, code: 'outOfReach' });
});

it('an offer that turns out not to fit is withdrawn, not left to lapse', async () => {
  const { ride, driver } = await offerRide(server);
  await goOnline(driver, { lat: 51, lng: -3 });

  await answer(driver, ride, 'accept');

  expect(await offeredTo(driver)).toEqual([]);
});

it("of two families' 15:00 rides that one driver accepts at once, one is refused", async () => {
  const one = await scheduleRide(server, { time: '15:00', type: 'schoolPm' });
  const other = await scheduleRide(server, { time: '15:00', type: 'schoolPm' });
  const driver = await goOnline(await addDriver(server), one.pickup);
  await server.moveClockTo(at('14:30'));

  expect(await acceptAtOnce(driver, [one, other])).toEqual([
    [200, 'assigned'],
    [409, 'clash'],
  ]);
});

/** A quick ride fitted before a school ride to the second, 20 seconds ago. */
async function offerTwoThatNoLongerFit() {
  fixDriveTimes(server, { cautiousSeconds: 300, typicalSeconds: 300 });
  const { ride, driver } = await offerRide(server);
  await server.moveClockTo(at('07:15'));
  const quickRide = await bookQuickRide(await addFamily(server));
  await server.runDueWork();
  await server.moveClockBy({ seconds: 20 });
  return { driver, ride, quickRide };
}

it("a ride that the driver's earlier one would make late can't be accepted", async () => {
  const { driver, ride, quickRide } = await offerTwoThatNoLongerFit();
  await bodyOf(answer(driver, quickRide, 'accept'));

  expect(await refusalOf(answer(driver, ride, 'accept'))).toMatchObject({ code: 'clash' });
});

it('of two offers that no longer both fit, accepted at once, one is refused', async () => {
  const { driver, ride, quickRide } = await offerTwoThatNoLongerFit();

  expect(await acceptAtOnce(driver, [ride, quickRide])).toEqual([
    [200, 'assigned'],
    [409, 'clash'],
  ]);
});

it('accepting a ride that was just cancelled says so', async () => {
  const { ride, driver, parent } = await offerRide(server);
  await parent.post(`/rides/${ride.id}/cancel`, {});

  expect(await refusalOf(answer(driver, ride, 'accept'))).toMatchObject({
    status: 409,
    message: "That can't be done now: this ride has been cancelled.",
  });
});

it('a ride cancelled as its driver accepts ends cancelled, and the driver is told', async () => {
  const { ride, driver, parent } = await offerRide(server);

  await Promise.all([
    parent.post(`/rides/${ride.id}/cancel`, {}).expect(200),
    answer(driver, ride, 'accept'),
  ]);
  await server.runDueWork();

  expect(await statusOf(ride)).toBe('cancelled');
  expect(await noticesOf(driver, 'cancelled')).toHaveLength(1);
});
