import { beforeEach, expect, it } from 'vitest';
import { driveOn } from '../../../../../test/harness/driving.ts';
import { addParent, bodyOf, noticesOf, refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import {
  at,
  driveRide,
  fixDriveTimes,
  offerRide,
  openAlerts,
  statusOf,
} from '../dispatch.fixtures.ts';

const server = useTestServer();

// So the driver of a 07:30 ride needs to start at 07:20.
beforeEach(() => fixDriveTimes(server, { cautiousSeconds: 600 }));

const sayRunningLate = (parent, ride) => parent.post(`/rides/${ride.id}/running-late`);

async function remindDriver() {
  const driven = await driveRide(server, 'assigned');
  await server.moveClockTo(at('07:20'));
  return driven;
}

it.each([
  ['07:19:59', 0],
  ['07:20:00', 1],
])("at %s, a driver who hasn't started has had %i reminders", async (time, reminders) => {
  const { driver } = await driveRide(server, 'assigned');

  await server.moveClockTo(at(time));

  expect(await noticesOf(driver, 'startReminder')).toHaveLength(reminders);
});

it.each([
  ['07:24:59', 'assigned'],
  ['07:25:00', 'searching'],
])('at %s, the ride of a driver who ignored a 07:20 reminder is %s', async (time, status) => {
  const { ride } = await remindDriver();

  await server.moveClockTo(at(time));

  expect(await statusOf(ride)).toBe(status);
});

it('a driver is told when their ride is handed back for them', async () => {
  const { driver } = await remindDriver();

  await server.moveClockTo(at('07:25'));

  expect(await noticesOf(driver, 'handedBack')).toHaveLength(1);
});

it('a driver who starts after the reminder keeps the ride', async () => {
  const { ride, driver } = await remindDriver();
  await driveOn(driver, ride, 'driverArriving');

  await server.moveClockTo(at('07:25'));

  expect(await statusOf(ride)).toBe('driverArriving');
});

it.each([
  ['07:34:59', 'assigned'],
  ['07:35:00', 'searching'],
  ['09:30:01', 'noDriver'],
])('after an outage until %s, an unstarted 07:30 ride is %s', async (time, status) => {
  const { ride } = await driveRide(server, 'assigned');

  await server.moveClockTo(at(time));

  expect(await statusOf(ride)).toBe(status);
});

it.each([
  ['07:39:59', []],
  ['07:40:00', ['driverLate']],
])('at %s, a driver still on the way to a 07:30 pickup raises %j', async (time, alerts) => {
  await driveRide(server, 'driverArriving');

  await server.moveClockTo(at(time));

  expect(await openAlerts(server)).toEqual(alerts);
});

it('the parent hears once that the driver is 10 minutes late', async () => {
  const { parent } = await driveRide(server, 'driverArriving');
  await server.moveClockTo(at('07:40'));

  await server.moveClockTo(at('07:55'));

  expect(await noticesOf(parent, 'driverLate')).toHaveLength(1);
});

it('a driver who is waiting at the door is not late', async () => {
  await driveRide(server, 'arrived');

  await server.moveClockTo(at('07:45'));

  expect(await openAlerts(server)).toEqual([]);
});

it('cancelling is free 10 minutes after the pickup that a lost driver promised', async () => {
  const { ride, parent } = await driveRide(server, 'assigned');
  await server.moveClockTo(at('07:40'));

  const cancelled = await bodyOf(parent.post(`/rides/${ride.id}/cancel`, {}));

  expect(cancelled).toMatchObject({ driverId: null, cancelFeeMinor: 0 });
});

it('"running late" shows on the driver\'s ride, whose time stays', async () => {
  const { ride, driver, parent } = await driveRide(server, 'assigned');

  await sayRunningLate(parent, ride);

  expect(await bodyOf(driver.get(`/rides/${ride.id}`))).toMatchObject({
    runningLateAt: at('07:00'),
    scheduledAt: at('07:30'),
  });
});

it('"running late", tapped twice, notifies the driver once', async () => {
  const { ride, driver, parent } = await driveRide(server, 'arrived');
  await sayRunningLate(parent, ride);

  await sayRunningLate(parent, ride).expect(200);

  expect(await noticesOf(driver, 'runningLate')).toHaveLength(1);
});

it('"running late" is refused while there is no driver to tell', async () => {
  const { ride, parent } = await offerRide(server);

  const refusal = await refusalOf(sayRunningLate(parent, ride));

  expect(refusal).toMatchObject({ status: 409, code: 'wrongStatus' });
});

it('another family\'s "running late" finds no such ride', async () => {
  const { ride } = await driveRide(server, 'assigned');

  await sayRunningLate(await addParent(server), ride).expect(404);
});
