import { expect, it } from 'vitest';
import { metresBetween } from './distance.ts';

it('a degree of latitude is 111.2 km', () => {
  expect(metresBetween({ lat: 51, lng: -3 }, { lat: 52, lng: -3 })).toBeCloseTo(111_195, 0);
});

it('the date line is no obstacle', () => {
  expect(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});
