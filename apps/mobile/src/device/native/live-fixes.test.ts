import { Platform } from 'react-native';
import { toLiveFixes } from './live-fixes.ts';

const coords = { latitude: 52.19, longitude: -1.51, accuracy: 5, heading: null, speed: null };

it("a live fix is timed by the phone's clock, which on iOS its stamp already is", () => {
  const readings = [-65_000, -60_000].map((ms) => ({ coords, timestamp: Date.now() + ms }));

  const agesMs = toLiveFixes(readings).map(({ takenAtMs }) => Date.now() - takenAtMs);

  expect(agesMs).toEqual(Platform.select({ android: [5000, 0], ios: [65_000, 60_000] }));
});
