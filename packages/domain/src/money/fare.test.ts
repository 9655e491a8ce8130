import { expect, it } from 'vitest';
import { fareFor, percentOf } from './fare.ts';

const tariff = { fareBaseMinor: 300, farePerKmMinor: 100, farePerStopMinor: 150 };

it('a fare is the base, the distance and the extra stops', () => {
  expect(fareFor(tariff, 4.2, 2)).toBe(1020);
});

it('half a minor unit rounds up', () => {
  expect(fareFor(tariff, 1.005)).toBe(401);
});

it('a percentage is a whole number of minor units', () => {
  expect(percentOf(723, 20)).toBe(145);
});
