import * as Location from 'expo-location';
import { AppState } from 'react-native';
import type { Fix, Locator, Permission } from '../device.types.ts';
import { toFix } from '../fix.ts';
import { toLiveFixes } from './live-fixes.ts';
import { toPermission } from './permission.ts';

const FIX_WAIT_MS = 8000;
const RECENT_FIX_MS = 2 * 60 * 1000;

/** Otherwise Android asks at every reading to switch on Google's location, even over an SOS call. */
const NO_PROMPT = { mayShowUserSettingsDialog: false };

const ONCE: Location.LocationOptions = { ...NO_PROMPT, accuracy: Location.Accuracy.High };

/** With no distance between fixes, a parked car goes on reporting. */
export const EVERY_SECOND: Location.LocationOptions = {
  ...NO_PROMPT,
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** An approximate position is kilometres out, so for a driver it is as good as none. */
async function ifPrecise(background: Location.PermissionResponse): Promise<Permission> {
  if (!background.granted) return toPermission(background);
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'denied' : 'granted';
}

/** Reading fails when permission is missing or location is switched off. */
function fixOrNull(reading: Promise<Location.LocationObject | null>): Promise<Fix | null> {
  return reading.then((found) => found && toFix(found)).catch(() => null);
}

export const locator: Locator = {
  permission: (scope) =>
    scope === 'always'
      ? Location.getBackgroundPermissionsAsync().then(ifPrecise)
      : Location.getForegroundPermissionsAsync().then(toPermission),

  request: (scope) =>
    scope === 'always'
      ? Location.requestBackgroundPermissionsAsync().then(ifPrecise)
      : Location.requestForegroundPermissionsAsync().then(toPermission),

  current: () =>
    Promise.race([
      fixOrNull(Location.getCurrentPositionAsync(ONCE)),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_WAIT_MS)),
    ]),

  lastKnown: () => fixOrNull(Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })),

  watch(onFix) {
    const watching = Location.watchPositionAsync(EVERY_SECOND, (found) => {
      // A ride keeps the app running behind a locked screen, where nothing needs drawing.
      if (AppState.currentState !== 'background') toLiveFixes([found]).forEach((fix) => onFix(fix));
    }).catch(() => null);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
