import { toFix } from './fix.ts';

const fixOf = (motion) =>
  toFix({ timestamp: 1000, coords: { latitude: 52, longitude: -1, accuracy: 5, ...motion } });

const POSITION = { lat: 52, lng: -1, accuracyM: 5, takenAtMs: 1000 };

it('speed is in kilometres an hour', () => {
  expect(fixOf({ speed: 10, heading: 90 })).toEqual({ ...POSITION, speedKph: 36, heading: 90 });
});

it('a speed and heading of −1 are left out', () => {
  expect(fixOf({ speed: -1, heading: -1 })).toEqual(POSITION);
});

it('a standing car has no heading', () => {
  expect(fixOf({ speed: 0, heading: 0 })).toEqual({ ...POSITION, speedKph: 0 });
});
