import { expect, it } from 'vitest';
import { northOf, sendStep } from '../../../../../test/harness/driving.ts';
import { bodyOf, noticesOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { at, driveRide, openAlerts, reread } from '../dispatch.fixtures.ts';

const server = useTestServer();

/** The driver arrived at 07:00, and the server hears of the pickup at 07:35. */
async function hearOfPickupTappedAt(tappedAt) {
  const { ride, driver } = await driveRide(server, 'arrived');
  await server.moveClockTo(at('07:35'));
  const { stops } = await bodyOf(sendStep(driver, ride, 'pick-up', ride.pickup, { at: tappedAt }));
  return stops[0].doneAt;
}

it('a pickup in a dead spot counts from the time of its tap', async () => {
  expect(await hearOfPickupTappedAt(at('07:31'))).toBe(at('07:31'));
});

it('a tap from the future counts as now', async () => {
  expect(await hearOfPickupTappedAt(at('09:00'))).toBe(at('07:35'));
});

it('a tap is never before the step that it follows', async () => {
  expect(await hearOfPickupTappedAt('2020-01-01T00:00:00Z')).toBe(at('07:00'));
});

it('ten copies of a pickup at once tell the parent once', async () => {
  const { ride, driver, parent } = await driveRide(server, 'arrived');
  const pickUp = () => sendStep(driver, ride, 'pick-up', ride.pickup).expect(200);

  await Promise.all(Array.from({ length: 10 }, pickUp));

  expect(await noticesOf(parent, 'pickedUp')).toHaveLength(1);
});

it('every step can be sent again after the ride is over, and changes nothing', async () => {
  const { ride, driver } = await driveRide(server, 'completed');
  const { timeline, stops } = await reread(ride);
  await server.moveClockBy({ minutes: 5 });

  for (const step of ['start', 'arrive', 'pick-up', 'drop-off']) {
    await sendStep(driver, ride, step, ride.destination).expect(200);
  }

  expect(await reread(ride)).toMatchObject({ timeline, stops });
});

it('a pickup that arrives after the ride was cancelled alerts support', async () => {
  const { ride, driver, parent } = await driveRide(server, 'arrived');
  await parent.post(`/rides/${ride.id}/cancel`, {}).expect(200);

  await sendStep(driver, ride, 'pick-up', ride.pickup).expect(409);

  expect(await openAlerts(server)).toEqual(['strayPickup']);
});

it('a pickup that is refused for its distance alerts nobody', async () => {
  const { ride, driver } = await driveRide(server, 'arrived');

  await sendStep(driver, ride, 'pick-up', northOf(ride.pickup, 400)).expect(409);

  expect(await openAlerts(server)).toEqual([]);
});
