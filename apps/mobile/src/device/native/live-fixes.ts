import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';
import type { Fix } from '../device.types.ts';
import { toFix } from '../fix.ts';

/**
 * For readings that have only just been taken. Android may stamp them by the satellites' clock and
 * not the phone's, so there the newest is taken to be from now, and the others keep their spacing.
 */
export function toLiveFixes(readings: LocationObject[]): Fix[] {
  const newest = readings.at(-1);
  const shiftMs = newest && Platform.OS === 'android' ? Date.now() - newest.timestamp : 0;
  return readings.map(({ coords, timestamp }) => toFix({ coords, timestamp: timestamp + shiftMs }));
}
