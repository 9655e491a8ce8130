import { expect, it, vi } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { northOf } from '../../../../test/harness/driving.ts';
import { readRide } from '../../../../test/harness/orders.ts';
import { bodyOf, callerOf, noticesOf } from '../../../../test/harness/people.ts';
import { openRideSocket } from '../../../../test/harness/sockets.ts';
import { startSecondServer, useTestServer } from '../../../../test/harness/use-test-server.ts';
import { Roads } from '../area/roads/roads.ts';
import { carOn, rideUnderWay } from './tracking.fixtures.ts';

const server = useTestServer();

/** `cars` is the driver's phone as it reaches the first server, and the second. */
async function rideOnTwoServers(status) {
  const second = await startSecondServer(server);
  const live = await rideUnderWay(server, status);
  const carOnSecond = carOn(second, callerOf(second, live.driver.token), live.ride);
  return { ...live, second, cars: [live.car, carOnSecond] };
}

it('a parent on one server sees the pings of a driver on another', async () => {
  const { second, parent, driver, ride, road, car } = await rideOnTwoServers();
  const watching = await openRideSocket(second, parent, ride);
  const driving = await openRideSocket(server, driver, ride);
  const ping = car.fixAt(road.pointAt(50));

  driving.send('ping', ping);

  expect(await watching.next('ping')).toEqual(ping);
  expect(await watching.next('eta')).toEqual({ etaAt: (await readRide(parent, ride)).etaAt });
});

it('pings that alternate between servers give the ETA that one server would', async () => {
  const { parent, ride, road, cars } = await rideOnTwoServers();
  const twin = await rideUnderWay(server);

  for (const [index, metres] of [200, 400, 600, 800].entries()) {
    const ping = await cars[index % 2].moveTo(road.pointAt(metres), { seconds: 20 });
    await bodyOf(twin.car.post(ping));
  }

  const { etaAt } = await readRide(twin.parent, twin.ride);
  expect((await readRide(parent, ride)).etaAt).toBe(etaAt);
});

it('pings that alternate between servers announce the car once', async () => {
  const { parent, road, cars } = await rideOnTwoServers();

  for (const car of cars) await car.moveTo(road.pointAt(road.metres - 300), { seconds: 55 });

  expect(await noticesOf(parent, 'arriving')).toHaveLength(1);
});

it('true fixes outvote a wrong one, though they reach different servers', async () => {
  const { parent, ride, road, cars } = await rideOnTwoServers();
  await cars[1].moveTo(northOf(road.pointAt(0), 5000));
  await cars[0].moveTo(road.pointAt(50));
  await cars[1].moveTo(road.pointAt(100));

  const third = await cars[0].moveTo(road.pointAt(150));

  expect((await readRide(parent, ride)).position).toEqual(third);
});

it('a server follows the new route that another one found', async () => {
  const { cars } = await rideOnTwoServers();
  await cars[1].moveTo(LANDMARKS.farHome, { seconds: 50 });
  const routing = vi.spyOn(server.app.get(Roads), 'routeFromCar');

  await cars[0].moveTo(LANDMARKS.farHome);

  expect(routing).not.toHaveBeenCalled();
});
