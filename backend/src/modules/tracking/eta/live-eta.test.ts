import { describe, expect, it, vi } from 'vitest';
import { AREA, path, pointAt, routeOf } from '../../area/roads/roads.fixtures.ts';
import { EASTWARD } from '../../area/travel-times/travel-times.fixtures.ts';
import { TravelTimes } from '../../area/travel-times/travel-times.ts';
import { NOW, pingAt } from './eta.fixtures.ts';
import { LiveEta } from './live-eta.ts';

const travelTimes = new TravelTimes(AREA);

const SCHOOL = pointAt(2000);
const CLUB = pointAt(1000);
const HOME = pointAt(0);
const TO_CLUB_AND_BACK = routeOf(path([0, 0], [1000, 0]), path([1000, 0], [0, 0]));

/** A car that has just set off along a route. */
async function setOff(route = EASTWARD, stops = [SCHOOL], position = pingAt(0, 0)) {
  const roads = { routeFromCar: vi.fn().mockResolvedValue(route) };
  const eta = new LiveEta(roads, travelTimes, { position, stops, route: null });
  return { eta, roads, stored: await eta.reroute() };
}

function drive(eta, ...pings) {
  for (const ping of pings) eta.accept(ping, NOW);
}

const secondsLeft = (eta) => (eta.arrivalAt - new Date(eta.position.at)) / 1000;

/** By default 150 s a kilometre, of which the ETA takes 85%, and 20 s to pull up. */
const timeFor = (km, extraSeconds = 0) => expect.closeTo(km * 127.5 + 20 + extraSeconds, 0);

it('a ride with no position has no ETA and needs no route', () => {
  const eta = new LiveEta({}, travelTimes, { position: null, stops: [SCHOOL], route: null });

  expect([eta.arrivalAt, eta.needsRoute]).toEqual([null, false]);
});

describe('on the route', () => {
  it('each ping gives the time for the road that is left', async () => {
    const { eta } = await setOff();

    drive(eta, pingAt(50, 500, 10));

    expect(secondsLeft(eta)).toEqual(timeFor(1.5));
  });

  it('a standing car arrives later with each ping', async () => {
    const { eta } = await setOff();
    const before = eta.arrivalAt;

    drive(eta, pingAt(5, 0));

    expect(eta.arrivalAt - before).toBe(5000);
  });

  it('a speed and heading of −1 give the same ETA', async () => {
    const { eta } = await setOff();

    drive(eta, { ...pingAt(50, 500), speedKph: -1, heading: -1 });

    expect(secondsLeft(eta)).toEqual(timeFor(1.5));
  });

  it("a ping that doesn't count leaves the ETA alone", async () => {
    const { eta } = await setOff();
    const before = eta.arrivalAt;

    drive(eta, pingAt(5, 1900));

    expect(eta.arrivalAt).toEqual(before);
  });

  it("passing near the destination early doesn't bring the ETA forward", async () => {
    const loop = routeOf(path([0, 0], [600, 0], [600, 400], [200, 400], [200, 20]));
    const { eta } = await setOff(loop, [pointAt(200, 20)]);

    drive(eta, pingAt(15, 150), pingAt(20, 200, 15));

    expect(secondsLeft(eta)).toEqual(timeFor(1.58));
  });

  it('another server carries on from the last position and the stored route', async () => {
    const { eta, stored } = await setOff();
    drive(eta, pingAt(50, 500));
    const saved = JSON.stringify({ position: eta.position, stops: [SCHOOL], route: stored });

    const rebuilt = new LiveEta({}, travelTimes, JSON.parse(saved));

    expect([rebuilt.arrivalAt, rebuilt.needsRoute]).toEqual([eta.arrivalAt, false]);
  });
});

describe('with a stop on the way, up a street and back', () => {
  it('the ETA covers the stop, a minute there, and the way on', async () => {
    const { eta } = await setOff(TO_CLUB_AND_BACK, [CLUB, HOME]);

    drive(eta, pingAt(40, 400));

    expect(secondsLeft(eta)).toEqual(timeFor(1.6, 60));
  });

  it('a stop that is done leaves the ETA, and the route is kept', async () => {
    const { eta } = await setOff(TO_CLUB_AND_BACK, [CLUB, HOME]);
    drive(eta, pingAt(100, 1000));

    eta.headFor([HOME]);

    expect([secondsLeft(eta), eta.needsRoute]).toEqual([timeFor(1), false]);
  });

  it('a car that turns back short of the stop needs a new route', async () => {
    const { eta } = await setOff(TO_CLUB_AND_BACK, [CLUB, HOME]);

    drive(eta, pingAt(70, 700), pingAt(110, 300));

    expect(eta.needsRoute).toBe(true);
  });
});

describe('off the route', () => {
  it.each([
    ['45 m from the route keeps it', pingAt(50, 500, 45), false],
    ['55 m from the route needs a new one', pingAt(50, 500, 55), true],
    ['that parks 100 m past its stop keeps its route', pingAt(210, 2100), false],
  ])('a car %s', async (_, ping, needsRoute) => {
    const { eta } = await setOff();

    drive(eta, ping);

    expect(eta.needsRoute).toBe(needsRoute);
  });

  it("a car in a yard that the map lacks isn't routed again and again", async () => {
    const { eta } = await setOff(EASTWARD, [SCHOOL], pingAt(0, 0, 200));

    drive(eta, pingAt(5, 5, 205));

    expect(eta.needsRoute).toBe(false);
  });

  it('the ETA follows the new route', async () => {
    const { eta, roads } = await setOff();
    drive(eta, pingAt(60, 500, 100));
    roads.routeFromCar.mockResolvedValue(routeOf(path([500, 100], [2000, 100], [2000, 0])));

    await eta.reroute();

    expect(secondsLeft(eta)).toEqual(timeFor(1.6));
  });

  it.each([
    ["the phone's heading", 20, 20],
    ["the way the car moved, if the phone doesn't know", -1, 0],
  ])('the new route sets off by %s', async (_, heading, expected) => {
    const { eta, roads } = await setOff();
    drive(eta, pingAt(50, 500), { ...pingAt(60, 500, 100), heading });

    await eta.reroute();

    expect(roads.routeFromCar.mock.lastCall[0].heading).toBe(expected);
  });

  it('no second route is needed while one is being found', async () => {
    const { eta } = await setOff();
    drive(eta, pingAt(60, 500, 100));

    void eta.reroute();

    expect(eta.needsRoute).toBe(false);
  });

  it('a route to the pickup that comes once the child is aboard is dropped', async () => {
    const { eta } = await setOff();
    const routing = eta.reroute();

    eta.headFor([HOME]);

    expect([await routing, eta.arrivalAt, eta.needsRoute]).toEqual([null, null, true]);
  });
});

describe('when routing fails', () => {
  async function failToReroute() {
    const { eta, roads } = await setOff();
    const lastEta = eta.arrivalAt;
    drive(eta, pingAt(60, 500, 100));
    roads.routeFromCar.mockRejectedValue(new Error('Down'));
    await expect(eta.reroute()).rejects.toThrow('Down');
    return { eta, lastEta };
  }

  it('the last ETA stays and positions keep flowing', async () => {
    const { eta, lastEta } = await failToReroute();

    drive(eta, pingAt(65, 500, 150));

    expect([eta.arrivalAt, eta.position]).toEqual([lastEta, pingAt(65, 500, 150)]);
  });

  it.each([
    ["isn't tried again after 10 s", 70, false],
    ['is tried again after 15 s', 75, true],
  ])('it %s', async (_, seconds, needsRoute) => {
    const { eta } = await failToReroute();

    drive(eta, pingAt(seconds, 500, 200));

    expect(eta.needsRoute).toBe(needsRoute);
  });
});
