import { Drive } from '../../dev/simulator/drive.ts';
import { driveOn, driveTo } from '../harness/driving.ts';
import { bookQuickRide, readRide } from '../harness/orders.ts';
import { addFamily, bodyOf } from '../harness/people.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

const WITHIN_TEN_SECONDS = { timeout: 10_000 };

async function watchRide({ server, openApp }, options) {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);
  const phone = await openApp(family.parent, options);
  await expect(phone.getByText('Finding a driver')).toBeVisible();
  const driver = await driveTo(server, ride, 'onboard');
  await tap(phone, "Watch live: Ari's ride");
  const car = phone.getByRole('img', { name: 'The car' });
  await car.waitFor();
  return { ...family, ride, driver, phone, car };
}

/** Takes hold of the map, so that from then on only the car moves on screen. */
async function stopCamera(phone) {
  await phone.mouse.move(200, 120);
  await phone.mouse.down();
  await phone.mouse.move(220, 120, { steps: 2 });
  await expect(phone.getByRole('button', { name: 'Recentre the map' })).toBeVisible();
}

test('check 8: the parent sees the car move and the ETA change', async ({ server, openApp }) => {
  const gliding = { reducedMotion: 'no-preference' };
  const { parent, ride, driver, phone, car } = await watchRide({ server, openApp }, gliding);
  await stopCamera(phone);
  const points = ride.stops.map(({ lat, lng }) => ({ lat, lng }));
  const { polyline, seconds } = await bodyOf(driver.post('/route', { points }));
  // In slow traffic, so that each stretch puts the arrival back by more than a minute.
  const drive = new Drive({ polyline, seconds: seconds * 4 }, await server.now());
  let sentUntil = drive.departAt;
  const arrivals = new Set();

  for (let stretch = 0; stretch < 2; stretch++) {
    const { x } = await car.boundingBox();
    const now = new Date((await server.moveClockBy({ minutes: 2 })).now);
    const pings = drive.pingsBetween(sentUntil, now);
    await bodyOf(driver.post(`/rides/${ride.id}/pings`, { pings }));
    sentUntil = now;

    const arrival = server.timeOf((await readRide(parent, ride)).etaAt);
    arrivals.add(arrival);
    const shownArrival = phone.getByText(`Drop-off${arrival}`).filter({ visible: true });
    await expect(shownArrival).toBeVisible(WITHIN_TEN_SECONDS);
    await expect
      .poll(async () => (await car.boundingBox()).x, WITHIN_TEN_SECONDS)
      .toBeGreaterThan(x + 3);
  }

  expect(arrivals.size).toBe(2);
});

test('a parent who loses the connection catches up on return', async ({ server, openApp }) => {
  const { ride, driver, phone, car } = await watchRide({ server, openApp });

  await phone.context().setOffline(true);
  await expect(phone.getByText('Reconnecting…').filter({ visible: true })).toBeVisible();
  await expect(car).toBeVisible();
  await driveOn(driver, ride, 'completed');
  await phone.context().setOffline(false);

  await expect(phone.getByRole('heading', { name: 'Ari has been dropped off' })).toBeVisible();
});
