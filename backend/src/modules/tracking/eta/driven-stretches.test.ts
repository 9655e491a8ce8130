import { expect, it } from 'vitest';
import { pointAt } from '../../area/roads/roads.fixtures.ts';
import { drivenStretches } from './driven-stretches.ts';
import { pingAt } from './eta.fixtures.ts';

const STOPS = [pointAt(0), pointAt(2000)];

/** A ping every 50 m from one stop to the other. `secondsAt` says when the car got so far. */
const drive = (secondsAt) =>
  Array.from({ length: 41 }, (_, index) => pingAt(secondsAt(index * 50), index * 50));

const STEADY = drive((metres) => metres / 10);

function totalOf(pings) {
  const stretches = drivenStretches(pings, STOPS);
  const sum = (field) => Math.round(stretches.reduce((total, each) => total + each[field], 0));
  return { metres: sum('metres'), seconds: sum('seconds') };
}

it('a ride teaches all of its way but the 150 m around each stop', () => {
  expect(totalOf(STEADY)).toEqual({ metres: 1700, seconds: 170 });
});

it('pings that arrived out of order teach the same', () => {
  expect(totalOf(STEADY.toReversed())).toEqual(totalOf(STEADY));
});

it('a wild fix teaches nothing', () => {
  expect(totalOf([...STEADY, pingAt(102, 1000, 5000)])).toEqual(totalOf(STEADY));
});

it('a wait at the pickup is not counted as traffic', () => {
  const waiting = [-90, -60, -30].map((seconds) => pingAt(seconds, 0));

  expect(totalOf([pingAt(-100, -100), ...waiting, ...STEADY])).toEqual(totalOf(STEADY));
});

it('a wait at the lights is counted as traffic', () => {
  const heldUp = drive((metres) => metres / 10 + (metres > 1000 ? 40 : 0));

  expect(totalOf([...heldUp, pingAt(140, 1000)])).toEqual({ metres: 1700, seconds: 210 });
});

it('a silence, or a jump of the clock, is left out', () => {
  const interrupted = drive((metres) => metres / 10 + (metres > 1000 ? 7200 : 0));

  expect(totalOf(interrupted)).toEqual({ metres: 1650, seconds: 165 });
});

it.each([
  ['at 150 km/h', drive((metres) => metres / 42)],
  ['at walking pace', drive((metres) => metres)],
  ['that leaps from stop to stop', [0, 1, 2, 3, 4, 5].map((at) => pingAt(at, at > 1 ? 2000 : 0))],
  ['with no pings', []],
])('a ride %s teaches nothing', (_, pings) => {
  expect(drivenStretches(pings, STOPS)).toEqual([]);
});
