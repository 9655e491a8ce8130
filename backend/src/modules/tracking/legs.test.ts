import { decodePolyline, metresBetween } from '@homebell/domain';
import { differenceInSeconds } from 'date-fns';
import { describe, expect, it, vi } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { driveOn, driveTo, sendStep } from '../../../../test/harness/driving.ts';
import { readRide } from '../../../../test/harness/orders.ts';
import { bodyOf } from '../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../test/harness/silence-logs.ts';
import { openRideSocket } from '../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { Roads } from '../area/roads/roads.ts';
import { rideUnderWay } from './tracking.fixtures.ts';

const server = useTestServer();

const OFF_ROUTE = LANDMARKS.farHome;
const KERB_METRES = 100;

const secondsToGo = ({ etaAt }) => differenceInSeconds(etaAt, server.clock.now());
const watchRouting = () => vi.spyOn(server.app.get(Roads), 'routeFromCar');

function breakRouting() {
  silenceLogs();
  return watchRouting().mockRejectedValue(new Error('The roads are unreadable.'));
}

const shownTo = async (parent, ride) => (await openRideSocket(server, parent, ride)).snapshot;

/** The landmarks at the two ends of the route that the parent sees. */
async function routeEnds(parent, ride) {
  const points = decodePolyline((await shownTo(parent, ride)).route.polyline);
  const nameOf = (point) =>
    Object.keys(LANDMARKS).find((name) => metresBetween(LANDMARKS[name], point) < KERB_METRES);
  return [nameOf(points[0]), nameOf(points.at(-1))];
}

describe("the driver's steps", () => {
  it('Start gives a route from the car to the pickup, before any ping', async () => {
    const { parent, ride } = await rideUnderWay(server, 'driverArriving');

    expect(await routeEnds(parent, ride)).toEqual(['school', 'home']);
  });

  it('the pickup turns the route to the destination', async () => {
    const { parent, ride } = await rideUnderWay(server, 'onboard');

    expect(await routeEnds(parent, ride)).toEqual(['home', 'school']);
  });

  it("the reply to the pickup already has the destination's ETA", async () => {
    const { driver, ride } = await rideUnderWay(server, 'arrived');

    const pickedUp = await driveOn(driver, ride, 'onboard');

    expect(secondsToGo(ride)).toBeLessThan(60);
    expect(secondsToGo(pickedUp)).toBeGreaterThan(180);
  });

  it('a stop that is done leaves the ETA at once', async () => {
    const { driver, ride } = await rideUnderWay(server, 'onboard', { via: LANDMARKS.club });

    const done = await bodyOf(
      sendStep(driver, ride, 'stop-done', LANDMARKS.club, { stopOrder: 1 }),
    );

    expect(secondsToGo(done)).toBeLessThan(secondsToGo(ride) / 2);
  });

  it("a new driver's route starts where that driver does", async () => {
    const { parent, driver, ride } = await rideUnderWay(server);
    await bodyOf(driver.post(`/rides/${ride.id}/hand-back`));

    await driveTo(server, ride, 'driverArriving', { from: LANDMARKS.otherHome });

    expect(await routeEnds(parent, ride)).toEqual(['otherHome', 'home']);
  });
});

describe('on the route', () => {
  it('each ping of a standing car puts the ETA back by the time that has passed', async () => {
    const { parent, ride, road, car } = await rideUnderWay(server);
    await car.moveTo(road.pointAt(100));
    const before = await readRide(parent, ride);

    await car.moveTo(road.pointAt(100), { seconds: 20 });

    const after = await readRide(parent, ride);
    expect(Date.parse(after.etaAt) - Date.parse(before.etaAt)).toBe(20_000);
  });

  it('no new route is asked for', async () => {
    const { road, car } = await rideUnderWay(server);
    const routing = watchRouting();

    for (const metres of [400, 800, 1200]) await car.moveTo(road.pointAt(metres), { seconds: 40 });

    expect(routing).not.toHaveBeenCalled();
  });
});

it('a car that leaves its route gets a new one from where it is', async () => {
  const { parent, ride, car } = await rideUnderWay(server);

  await car.moveTo(OFF_ROUTE, { seconds: 50 });

  expect(await routeEnds(parent, ride)).toEqual(['farHome', 'home']);
});

describe('when routing fails', () => {
  it('the last route and ETA stay, and positions keep flowing', async () => {
    const { parent, ride, car } = await rideUnderWay(server);
    const before = await shownTo(parent, ride);
    breakRouting();

    const ping = await car.moveTo(OFF_ROUTE, { seconds: 50 });

    expect(await shownTo(parent, ride)).toEqual({ ...before, ping });
  });

  it('it is tried again 15 seconds later', async () => {
    const { parent, ride, car } = await rideUnderWay(server);
    const routing = breakRouting();
    await car.moveTo(OFF_ROUTE, { seconds: 50 });
    routing.mockRestore();

    await car.moveTo(OFF_ROUTE, { seconds: 15 });

    expect(await routeEnds(parent, ride)).toEqual(['farHome', 'home']);
  });

  it("a pickup still counts, and the pickup's route and ETA aren't passed off as the destination's", async () => {
    const { parent, driver, ride } = await rideUnderWay(server, 'arrived');
    breakRouting();

    await driveOn(driver, ride, 'onboard');

    expect(await shownTo(parent, ride)).toMatchObject({
      status: { status: 'onboard' },
      route: { polyline: null },
      eta: { etaAt: null },
    });
  });
});
