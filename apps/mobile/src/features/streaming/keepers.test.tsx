import { screen } from '@testing-library/react-native';
import { HOME, tap, wait } from '../../../../../test/phone/index.ts';
import { queryClient } from '../../common/session/session.ts';
import { LocationAlarm } from './location-alarm.tsx';
import { refreshRides } from './step-log.ts';
import { aDrivenRide, aDriver, northOf, renderForDriver } from './streaming.fixtures.tsx';

const ALARM = /The family may not see the car/;

const openMidRide = () => renderForDriver(LocationAlarm, { ride: aDrivenRide('onboard') });

const openWhile = (online) =>
  renderForDriver(LocationAlarm, {
    driver: aDriver({ online }),
    api: { 'PUT /driver/position': {}, 'PUT /driver/online': aDriver() },
  });

describe('a ride under way', () => {
  it('streams as soon as the app opens, though its screen is never opened', async () => {
    const { remote } = await openMidRide();

    await wait(5000);

    expect(remote.pings()).toHaveLength(2);
  });

  it('streams again when the app comes to the front after the system stopped it', async () => {
    const { device } = await openMidRide();
    await device.locationStream.stop();

    await device.setPermission('granted');

    expect(device.isStreaming()).toBe(true);
  });

  it('restarts a stream that has gone silent, though the app never left the front', async () => {
    const { device } = await openMidRide();
    await device.locationStream.stop();

    await wait(45_000);

    expect(device.isStreaming()).toBe(true);
  });

  it('stops streaming as soon as the app hears that it has ended', async () => {
    const { device, remote } = await openMidRide();
    remote.ride = { ...remote.ride, status: 'completed' };

    refreshRides();
    await wait();

    expect(device.isStreaming()).toBe(false);
  });

  it("leaves none of the child's details on the phone once it has been handed back", async () => {
    const { remote } = await openMidRide();
    const key = ['rides', remote.ride.id];
    queryClient.setQueryData(key, remote.ride);
    remote.ride = null;

    refreshRides();
    await wait();

    expect(queryClient.getQueryData(key)).toBeUndefined();
  });

  it('sounds the alarm when the permission is lost', async () => {
    const { device } = await openMidRide();

    await device.setPermission('denied');

    expect(screen.getByRole('alert')).toHaveTextContent(ALARM);
  });

  it('streams on with permission only while the app is in use', async () => {
    const { device, remote } = await openMidRide();
    await device.locationStream.stop();

    await device.setPermission('denied');
    await wait(10_000);

    expect([device.isStreaming(), remote.pings().length]).toEqual([true, 3]);
  });

  it('clears the alarm when the permission is back', async () => {
    const { device } = await openMidRide();
    await device.setPermission('denied');

    await device.setPermission('granted');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('leads to the location switch when the phone has given no position for half a minute', async () => {
    const { device } = await openMidRide();
    await device.moveTo(null);
    await wait(35_000);

    await tap('Open Settings');

    expect(device.openSettings.mock.calls).toEqual([['locationSwitch']]);
  });
});

it("a ride that hasn't been started doesn't stream", async () => {
  const { device } = await renderForDriver(LocationAlarm, { ride: aDrivenRide('assigned') });

  expect(device.locationStream.start).not.toHaveBeenCalled();
});

describe('between rides', () => {
  it("an online driver's position is refreshed each time that they have moved", async () => {
    const { device, server } = await openWhile(true);

    await device.moveTo(northOf(HOME, 300));
    await wait(60_000);

    expect(server.sent('PUT /driver/position')).toEqual([northOf(HOME, 0), northOf(HOME, 300)]);
  });

  it("an offline driver's position is never read", async () => {
    const { device } = await openWhile(false);

    await wait(60_000);

    expect(device.location.current).not.toHaveBeenCalled();
  });

  it('an online driver who withdraws the permission goes offline', async () => {
    const { device, server } = await openWhile(true);

    await device.setPermission('denied');

    expect(server.sent('PUT /driver/online')).toEqual([{ online: false }]);
  });
});
