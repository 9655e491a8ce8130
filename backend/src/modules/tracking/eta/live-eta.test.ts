import { describe, expect, it } from 'vitest';
import { path, pointAt, routeOf } from '../../area/roads/roads.fixtures.ts';
import { NOW, pingAt } from './eta.fixtures.ts';
import { etaAfter, legOf, rebuild, SCHOOL } from './live-eta.fixtures.ts';
import { LiveEta } from './live-eta.ts';

const HOME = pointAt(0);

const secondsLeft = (eta) => (eta.arrivalAt - new Date(eta.position.at)) / 1000;

/** By default 150 s a kilometre, of which the ETA takes 85%, and 20 s to pull up. */
const timeFor = (km, extraSeconds = 0) => expect.closeTo(km * 127.5 + 20 + extraSeconds, 0);

it('a ride that was started at 0,0 waits for a true fix before it asks for a route', () => {
  const position = { ...pingAt(0, 0), lat: 0, lng: 0 };

  const eta = new LiveEta({ position, stops: [SCHOOL], leg: null, progress: null });

  expect([eta.position, eta.askForRoute()]).toEqual([null, null]);
});

it('true fixes outvote a wrong first one, though each goes to another server', () => {
  const pings = [pingAt(5, 50), pingAt(10, 100), pingAt(15, 150)];

  expect(etaAfter([pingAt(1, 0, 5000), ...pings]).position).toEqual(pings[2]);
});

describe('on the route', () => {
  it('each ping gives the time for the road that is left', () => {
    expect(secondsLeft(etaAfter([pingAt(50, 500, 10)]))).toEqual(timeFor(1.5));
  });

  it('a standing car arrives later with each ping', () => {
    expect(etaAfter([pingAt(5, 0)]).arrivalAt - etaAfter([]).arrivalAt).toBe(5000);
  });

  it('a speed and heading of −1 give the same ETA', () => {
    const ping = { ...pingAt(50, 500), speedKph: -1, heading: -1 };

    expect(secondsLeft(etaAfter([ping]))).toEqual(timeFor(1.5));
  });

  it("a ping that doesn't count leaves the ETA alone", () => {
    const good = pingAt(5, 50);

    expect(etaAfter([good, pingAt(10, 1900)]).arrivalAt).toEqual(etaAfter([good]).arrivalAt);
  });

  it("passing near the destination early doesn't bring the ETA forward", () => {
    const route = routeOf(path([0, 0], [600, 0], [600, 400], [200, 400], [200, 20]));
    const pings = [pingAt(15, 150), pingAt(20, 200, 15)];

    const eta = etaAfter(pings, { route, stops: [pointAt(200, 20)] });

    expect(secondsLeft(eta)).toEqual(timeFor(1.58));
  });
});

describe('with a stop on the way, up a street and back', () => {
  const thereAndBack = {
    route: routeOf(path([0, 0], [1000, 0]), path([1000, 0], [0, 0])),
    stops: [pointAt(1000), HOME],
  };

  it('the ETA covers the stop, a minute there, and the way on', () => {
    expect(secondsLeft(etaAfter([pingAt(40, 400)], thereAndBack))).toEqual(timeFor(1.6, 60));
  });

  it('a stop that is done leaves the ETA, and the route is kept', () => {
    const atStop = etaAfter([pingAt(100, 1000)], thereAndBack);

    const eta = rebuild(atStop, [HOME]);

    expect([secondsLeft(eta), eta.askForRoute()]).toEqual([timeFor(1), null]);
  });

  it('a car that turns back short of the stop is routed to it again', () => {
    const eta = etaAfter([pingAt(70, 700), pingAt(110, 300)], thereAndBack);

    expect(eta.askForRoute().stops).toEqual(thereAndBack.stops);
  });
});

describe('when the car heads for another place', () => {
  it('the old route and its ETA are dropped', () => {
    const eta = rebuild(etaAfter([]), [HOME]);

    expect([eta.leg, eta.arrivalAt]).toEqual([null, null]);
  });

  it('a route to the old place that comes late is not taken', () => {
    const before = etaAfter([]);

    expect(rebuild(before, [HOME]).take(before.leg)).toBe(false);
  });
});

describe('off the route', () => {
  it.each([
    ['45 m from the route keeps it', pingAt(50, 500, 45), false],
    ['55 m from the route asks for a new one', pingAt(50, 500, 55), true],
    ['that parks 100 m past its stop keeps its route', pingAt(210, 2100), false],
  ])('a car %s', (_, ping, asks) => {
    expect(etaAfter([ping]).askForRoute() !== null).toBe(asks);
  });

  it("a car in a yard that the map lacks isn't routed again and again", () => {
    expect(etaAfter([pingAt(5, 5, 205)], { from: pingAt(0, 0, 200) }).askForRoute()).toBeNull();
  });

  it.each([
    ["the phone's heading", 20, 20],
    ["the way the car moved, if the phone doesn't know", -1, 0],
  ])('the new route sets off by %s', (_, heading, expected) => {
    const eta = etaAfter([pingAt(50, 500), { ...pingAt(60, 500, 100), heading }]);

    expect(eta.askForRoute().car.heading).toBe(expected);
  });

  it('the ETA follows the new route', () => {
    const eta = etaAfter([pingAt(50, 500), pingAt(60, 500, 100)]);

    eta.take(legOf(routeOf(path([500, 100], [2000, 100], [2000, 0])), eta.position));

    expect(secondsLeft(eta)).toEqual(timeFor(1.6));
  });
});

describe('while no new route comes', () => {
  it('the last ETA stays and positions keep flowing', () => {
    const eta = etaAfter([pingAt(60, 500, 100), pingAt(65, 500, 150)]);

    expect([eta.arrivalAt, eta.position]).toEqual([etaAfter([]).arrivalAt, pingAt(65, 500, 150)]);
  });

  it("the ETA doesn't fall into the past", () => {
    expect(secondsLeft(etaAfter([pingAt(900, 500, 100)]))).toBe(0);
  });

  it.each([
    ["isn't repeated after 10 s", 70, false],
    ['is repeated after 15 s', 75, true],
  ])('the ask %s', (_, seconds, asks) => {
    const asked = etaAfter([pingAt(60, 500, 100)]);
    asked.askForRoute();
    const eta = rebuild(asked);

    eta.accept(pingAt(seconds, 500, 200), NOW);

    expect(eta.askForRoute() !== null).toBe(asks);
  });
});
