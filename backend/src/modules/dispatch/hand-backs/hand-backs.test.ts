import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import { addOnlineDriver, driveTo } from '../../../../../test/harness/driving.ts';
import { noticesOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { answer, at, driveRide, offeredTo, reread, statusOf } from '../dispatch.fixtures.ts';

const server = useTestServer();

async function handBackAt(time, status = 'assigned') {
  const driven = await driveRide(server, status);
  await server.moveClockTo(at(time));
  await answer(driven.driver, driven.ride, 'hand-back').expect(204);
  return driven;
}

it.each(['assigned', 'driverArriving', 'arrived'])(
  'a ride handed back when %s is searching again, with no trace of the car',
  async (status) => {
    const { ride } = await handBackAt('07:05', status);

    expect(await reread(ride)).toMatchObject({
      status: 'searching',
      driver: null,
      position: null,
      etaAt: null,
      stops: ride.stops,
    });
  },
);

it("a ride with the child aboard can't be handed back", async () => {
  const { ride, driver } = await driveRide(server, 'onboard');

  const refusal = await refusalOf(answer(driver, ride, 'hand-back'));

  expect(refusal).toMatchObject({ status: 409, code: 'wrongStatus' });
});

it('a hand-back that is sent twice tells the parent once', async () => {
  const { ride, driver, parent } = await handBackAt('07:25');

  await answer(driver, ride, 'hand-back').expect(204);

  expect(await noticesOf(parent, 'driverChanged')).toMatchObject([
    { body: "We're looking for another for the 07:30 ride, and will tell you by 07:35." },
  ]);
});

it("a late resend of a hand-back doesn't take the ride from its new driver", async () => {
  const { ride, driver } = await handBackAt('07:05');
  const next = await driveTo(server, ride, 'assigned');

  await answer(driver, ride, 'hand-back');

  expect((await reread(ride)).driverId).toBe(next.id);
});

it.each([
  ['07:25', '07:34:59', 'searching'],
  ['07:25', '07:35:00', 'noDriver'],
  ['07:01', '07:19:59', 'searching'],
])('a 07:30 ride handed back at %s is, at %s, %s', async (handedBackAt, time, status) => {
  const { ride } = await handBackAt(handedBackAt);

  await server.moveClockTo(at(time));

  expect(await statusOf(ride)).toBe(status);
});

it("a resumed search asks a driver who can't be there by the booked time", async () => {
  const { ride } = await handBackAt('07:29');
  const next = await addOnlineDriver(server, LANDMARKS.club);

  await server.runDueWork();

  expect(await offeredTo(next)).toEqual([ride.id]);
});

it('the driver who handed a ride back is not asked again', async () => {
  const { driver } = await handBackAt('07:05');

  await server.runDueWork();

  expect(await offeredTo(driver)).toEqual([]);
});

it('the driver who handed a ride back no longer sees it', async () => {
  const { ride, driver } = await handBackAt('07:05');

  await driver.get(`/rides/${ride.id}`).expect(404);
});

it('another driver can complete a ride that was handed back at the door', async () => {
  const { ride } = await handBackAt('07:25', 'arrived');

  const next = await driveTo(server, ride, 'completed');

  expect(await reread(ride)).toMatchObject({ status: 'completed', driverId: next.id });
});
