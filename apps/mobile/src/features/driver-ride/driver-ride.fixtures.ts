import { HOME } from '../../../../../test/phone/index.ts';
import { aDrivenRide, phoneAt, renderForDriver } from '../streaming/streaming.fixtures.tsx';
import { DriverRideScreen } from './driver-ride.screen.tsx';

/** `at` is where the phone is, and `changes` are the ride's. */
export const openDriverRide = (status, { at = HOME, changes, ...options } = {}) =>
  renderForDriver(DriverRideScreen, {
    ride: aDrivenRide(status, changes),
    device: phoneAt(at),
    ...options,
  });
