import { expect, it } from 'vitest';
import { pointAt } from './grid.fixtures.ts';
import { degreesApart, headingBetween, knownHeading } from './heading.ts';

it.each([
  ['a moving car has its heading', { heading: 90, speedKph: 30 }, 90],
  ['a car whose speed is unknown has its heading', { heading: 90, speedKph: -1 }, 90],
  ['a standing car has no heading', { heading: 90, speedKph: 0 }, null],
  ['a heading of −1 is no heading', { heading: -1, speedKph: 30 }, null],
  ['a heading of 360 is north', { heading: 360, speedKph: 30 }, 0],
])('%s', (_, reported, expected) => {
  expect(knownHeading({ ...pointAt(0), ...reported })).toBe(expected);
});

it('as far west as north is a heading of 315', () => {
  expect(headingBetween(pointAt(0), pointAt(-100, 100))).toBeCloseTo(315, 0);
});

it('headings on either side of north are close', () => {
  expect(degreesApart(350, 10)).toBe(20);
});
