import { expect, it } from 'vitest';
import { driveOn } from '../../../../../test/harness/driving.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { at, driveRide, openAlerts } from '../dispatch.fixtures.ts';

const server = useTestServer();

// Each ride is planned from 07:30 to 07:40, and its driver has taken their steps at 07:00.

it.each([
  ['07:49:59', []],
  ['07:50:00', ['overdue']],
])('at %s, a car still waiting for a 07:30 pickup has the alerts %j', async (time, alerts) => {
  await driveRide(server, 'arrived');

  await server.moveClockTo(at(time));

  expect(await openAlerts(server)).toEqual(alerts);
});

it.each([
  ['07:29:59', []],
  ['07:30:00', ['overdue']],
])('at %s, a ten-minute drive that began at 07:00 has the alerts %j', async (time, alerts) => {
  await driveRide(server, 'onboard');

  await server.moveClockTo(at(time));

  expect(await openAlerts(server)).toEqual(alerts);
});

it.each([
  ['arrived', 'onboard'],
  ['onboard', 'completed'],
])('the alert for a ride that is %s clears once it is %s', async (status, next) => {
  const { ride, driver } = await driveRide(server, status);
  await server.moveClockTo(at('08:00'));

  await driveOn(driver, ride, next);

  expect(await openAlerts(server)).toEqual([]);
});

it("an overdue alert that has been closed isn't raised again", async () => {
  await driveRide(server, 'onboard');
  await server.moveClockTo(at('08:00'));
  await server.db.query('UPDATE alerts SET closed_at = raised_at');

  await server.moveClockTo(at('08:05'));

  expect(await openAlerts(server)).toEqual([]);
});
