import { expect, it } from 'vitest';
import { goOffline } from '../../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { addFamily } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import {
  answer,
  at,
  driveRide,
  fixDriveTimes,
  reread,
  scheduleRide,
} from '../dispatch.fixtures.ts';

const server = useTestServer();

/** The 07:55 pickup is 2 minutes from the end of the earlier ride, but 15 from the driver. */
async function acceptTwoInARow() {
  fixDriveTimes(server, { cautiousSeconds: 120 });
  const { ride: earlier, driver } = await driveRide(server, 'assigned');
  const later = await scheduleRide(server, { time: '07:55' });
  await server.moveClockTo(at('07:25'));
  await answer(driver, later, 'accept').expect(200);
  fixDriveTimes(server, { cautiousSeconds: 900 });
  return { driver, earlier, later };
}

async function startByOf(ride) {
  await server.runDueWork();
  return (await reread(ride)).startBy;
}

it('a driver with two rides sets off for the second from the end of the first', async () => {
  const { later } = await acceptTwoInARow();

  expect(await startByOf(later)).toBe(at('07:53'));
});

it('a driver whose first ride is cancelled sets off from where they are', async () => {
  const { earlier, later } = await acceptTwoInARow();

  await earlier.parent.post(`/rides/${earlier.id}/cancel`).expect(200);

  expect(await startByOf(later)).toBe(at('07:40'));
});

it('a driver who hands their first ride back sets off from where they are', async () => {
  const { driver, earlier, later } = await acceptTwoInARow();

  await answer(driver, earlier, 'hand-back').expect(204);

  expect(await startByOf(later)).toBe(at('07:40'));
});

it('an offline driver, whose position is unknown, keeps the time that they had', async () => {
  const { driver, earlier, later } = await acceptTwoInARow();
  await goOffline(driver);

  await answer(driver, earlier, 'hand-back').expect(204);

  expect(await startByOf(later)).toBe(at('07:53'));
});

it('losing a ride that was fitted in ahead of another moves its start too', async () => {
  fixDriveTimes(server, { cautiousSeconds: 120 });
  const { ride: later, driver } = await driveRide(server, 'assigned');
  const fittedIn = await bookQuickRide(await addFamily(server));
  await server.runDueWork();
  await answer(driver, fittedIn, 'accept').expect(200);
  fixDriveTimes(server, { cautiousSeconds: 900 });

  await answer(driver, fittedIn, 'hand-back').expect(204);

  expect(await startByOf(later)).toBe(at('07:15'));
});
