import { RouteLine } from '@homebell/domain';
import { driveOn, driveTo } from '../harness/driving.ts';
import { bookQuickRide } from '../harness/orders.ts';
import { addFamily, bodyOf } from '../harness/people.ts';
import { rideWithSupport } from '../harness/support.ts';
import { expect, test } from './harness/journey.ts';
import { moveTo, tap } from './harness/phone.ts';

const OFTEN = { intervals: [200] };

const carOn = (phone) => phone.getByRole('img', { name: 'The car' });
const shown = (phone, text) => phone.getByText(text).filter({ visible: true });
const minutesLeftOn = async (phone) => parseInt(await shown(phone, /^\d+ min$/).innerText());

/** Opens Live Ride. `etas` gains each ETA that the app is sent, in milliseconds. */
async function watchRide(openApp, parent, ride) {
  const phone = await openApp(parent, { path: 'about:blank', reducedMotion: 'no-preference' });
  const etas = [];
  phone.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      const { event, data } = JSON.parse(payload);
      if (event === 'eta') etas.push(Date.parse(data.etaAt));
    }),
  );
  await phone.goto(`/rides/${ride.id}/live`);
  await carOn(phone).waitFor();
  return { phone, etas };
}

/** Takes hold of the map, so that from then on only the car moves on screen. */
async function stopCamera(phone) {
  await phone.mouse.move(200, 120);
  await phone.mouse.down();
  await phone.mouse.move(220, 120, { steps: 2 });
  await expect(phone.getByRole('button', { name: 'Recentre the map' })).toBeVisible();
}

async function expectCarToMove(phone) {
  const from = await carOn(phone).boundingBox();
  const pixelsMoved = async () => {
    const { x, y } = await carOn(phone).boundingBox();
    return Math.hypot(x - from.x, y - from.y);
  };
  await expect.poll(pixelsMoved, OFTEN).toBeGreaterThan(3);
}

test("check 8: as the driver's app streams, the car and the ETA move at least every 10 s", async ({
  server,
  openApp,
}) => {
  const { parent, driver, ride } = await rideWithSupport(server, 'onboard');
  const points = ride.stops.map(({ lat, lng }) => ({ lat, lng }));
  const road = new RouteLine((await bodyOf(driver.post('/route', { points }))).polyline);
  const driversPhone = await openApp(driver, { position: road.pointAt(0) });
  const { phone, etas } = await watchRide(openApp, parent, ride);
  await stopCamera(phone);
  const minutesAtFirst = await minutesLeftOn(phone);

  // Faster than the traffic, so that each stretch brings the ETA forward.
  async function driveAndWatch(metres) {
    const lastEta = etas.at(-1);
    await moveTo(driversPhone, road.pointAt(metres));
    await expect.poll(() => etas.at(-1), OFTEN).toBeLessThan(lastEta);
    await expect(shown(phone, `Drop-off${server.timeOf(new Date(etas.at(-1)))}`)).toBeVisible();
    await expectCarToMove(phone);
  }

  for (const metres of [200, 400, 600]) {
    await test.step(`${metres} m on`, () => driveAndWatch(metres), { timeout: 10_000 });
  }

  expect(await minutesLeftOn(phone)).toBeLessThan(minutesAtFirst);
});

test('a parent who loses the connection catches up on return', async ({ server, openApp }) => {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);
  const phone = await openApp(family.parent);
  await expect(phone.getByText('Finding a driver')).toBeVisible();
  const driver = await driveTo(server, ride, 'onboard');
  await tap(phone, "Watch live: Ari's ride");
  await carOn(phone).waitFor();

  await phone.context().setOffline(true);
  await expect(shown(phone, 'Reconnecting…')).toBeVisible();
  await expect(carOn(phone)).toBeVisible();
  await driveOn(driver, ride, 'completed');
  await phone.context().setOffline(false);

  await expect(phone.getByRole('heading', { name: 'Ari has been dropped off' })).toBeVisible();
});
