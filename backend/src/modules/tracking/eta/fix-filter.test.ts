import { expect, it } from 'vitest';
import { NOW, pingAt } from './eta.fixtures.ts';
import { FixFilter } from './fix-filter.ts';

function filterAfter(...fixes) {
  const filter = new FixFilter();
  for (const fix of fixes) filter.accept(fix, NOW);
  return filter;
}

const START = pingAt(0, 0);

it.each([
  ['5 km away after 5 s', pingAt(5, 5000)],
  ['accurate to only 2 km', { ...pingAt(5, 50), accuracyM: 2000 }],
  ['older than the last', pingAt(-30, -200)],
  ['as old as the last', pingAt(0, 10)],
  ['stamped tomorrow', pingAt(86_400, 50)],
])('a fix that is %s leaves the car where it was', (_, fix) => {
  expect(filterAfter(START, fix).lastGood).toBe(START);
});

it.each([
  ['at motorway speed', pingAt(5, 180)],
  ['with a speed and heading of −1', { ...pingAt(5, 50), speedKph: -1, heading: -1 }],
  ['accurate to exactly 100 m', { ...pingAt(5, 50), accuracyM: 100 }],
  ['5 km away after 5 min of silence', pingAt(300, 5000)],
])('a fix %s counts', (_, fix) => {
  expect(filterAfter(START, fix).lastGood).toBe(fix);
});

it("a fix at 0,0 doesn't count even as the first", () => {
  expect(filterAfter({ ...START, lat: 0, lng: 0 }).lastGood).toBeNull();
});

it('a wrong first fix loses to the third true one', () => {
  const filter = filterAfter(pingAt(0, 5000));

  const verdicts = [5, 10, 15, 20].map((at) => filter.accept(pingAt(at, at * 10), NOW));

  expect(verdicts).toEqual([false, false, true, true]);
});

it("wild fixes that disagree with each other don't outvote a good one", () => {
  const wild = [pingAt(5, 5000), pingAt(10, -5000), pingAt(15, 0, 5000)];

  expect(filterAfter(START, ...wild).lastGood).toBe(START);
});

it('a wild fix that is sent three times has one vote', () => {
  const wild = pingAt(5, 5000);

  expect(filterAfter(START, wild, wild, wild).lastGood).toBe(START);
});

it('a car whose fixes wander as it queues keeps its course', () => {
  expect(filterAfter(START, pingAt(5, 50), pingAt(10, 44, 6)).course).toBeCloseTo(90);
});

it('a car has no course after a silence', () => {
  expect(filterAfter(START, pingAt(5, 50), pingAt(120, 900)).course).toBeNull();
});
