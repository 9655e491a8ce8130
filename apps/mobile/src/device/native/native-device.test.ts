import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import appConfig from '../../../app.config.js';
import { locator } from './locator.ts';
import { push } from './push.ts';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getBackgroundPermissionsAsync: async () => ({ granted: true }),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(() => new Promise(() => {})),
}));

jest.mock('expo-notifications', () => {
  const getLastNotificationResponse = jest.fn();
  return {
    getLastNotificationResponse,
    clearLastNotificationResponse: () => getLastNotificationResponse.mockReturnValue(null),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    setNotificationHandler() {},
  };
});

it.each([
  [{ ios: { accuracy: 'full' } }, 'granted'],
  [{ ios: { accuracy: 'reduced' } }, 'denied'],
  [{ android: { accuracy: 'coarse' } }, 'denied'],
])('background location with %j counts as %s', async (precision, permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(precision);

  expect(await locator.permission('always')).toBe(permission);
});

it("a fix that doesn't come in 8 seconds is given up", async () => {
  const fix = locator.current();

  jest.advanceTimersByTime(8000);

  expect(await fix).toBeNull();
});

it("asking for a fix never opens Android's location dialog", () => {
  void locator.current();

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it('the tap that launched the app is delivered once', () => {
  const content = { data: { kind: 'pickedUp', rideId: 'ride-1' } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  });
  const taps = [];

  push.onTap((tap) => taps.push(tap));
  push.onTap((tap) => taps.push(tap));

  expect(taps).toEqual([{ kind: 'pickedUp', rideId: 'ride-1', packageId: null }]);
});

describe("a release build's server", () => {
  function configFor(address) {
    process.env.PUBLIC_URL = address;
    return appConfig();
  }

  it('is its https address, without a trailing slash', () => {
    expect(configFor('https://rides.example/').extra.serverUrl).toBe('https://rides.example');
  });

  it.each(['http://rides.example', 'rides.example', ''])('can\'t be "%s"', (address) => {
    expect(() => configFor(address)).toThrow("Set PUBLIC_URL to the server's https address");
  });
});
