import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { HOME, refusal, tap, UNREACHABLE } from '../../../../../test/phone/index.ts';
import { aDriver, phoneAt, renderForDriver } from '../streaming/streaming.fixtures.tsx';
import { TodayScreen } from './today.screen.tsx';

const ONLINE_AT_HOME = { online: true, lat: HOME.lat, lng: HOME.lng };

async function openToday({ driver = aDriver(), permission = 'granted', at = HOME } = {}) {
  const device = phoneAt(at);
  device.location.permission.mockResolvedValue(permission);
  const api = {
    'GET /driver': () => driver,
    'PUT /driver/online': ({ body }) => (driver = { ...driver, online: body.online }),
  };
  const app = await renderForDriver(TodayScreen, { device, api });
  return { ...app, sent: () => app.server.sent('PUT /driver/online') };
}

const toggle = () => tap(/Online/, 'switch');

it.each([
  ['pending', aDriver({ verificationStatus: 'pending' }), 'Awaiting verification'],
  ['suspended', aDriver({ verificationStatus: 'suspended' }), 'Your account is suspended'],
  ['unlicensed', aDriver({ licenceExpiry: '2027-03-15' }), 'Your licence has expired'],
  ['new', refusal(404, 'notFound', 'No such driver.'), 'Send us your documents first'],
])('the switch of a driver who is %s is disabled, and says why', async (_state, driver, why) => {
  await openToday({ driver });

  expect(screen.getByRole('switch', { name: new RegExp(why) })).toBeDisabled();
});

it('going online sends where the driver is', async () => {
  const { sent } = await openToday();

  await toggle();

  expect(sent()).toEqual([ONLINE_AT_HOME]);
  expect(screen.getByText('Waiting for a ride')).toBeOnTheScreen();
});

it("an online driver with no signal is told that offers can't reach them", async () => {
  await openToday({ driver: aDriver({ online: true }) });

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('switch', { name: /No signal for offers/ })).toBeChecked();
});

it('going offline sends no position', async () => {
  const { sent } = await openToday({ driver: aDriver({ online: true }) });

  await toggle();

  expect(sent()).toEqual([{ online: false }]);
});

it('the permission is explained before the system asks for it', async () => {
  const { device } = await openToday({ permission: 'askable' });

  await toggle();

  expect(screen.getByText('Driving needs your location')).toBeOnTheScreen();
  expect(device.location.request).not.toHaveBeenCalled();
});

it('a driver who then allows it goes online', async () => {
  const { device, sent } = await openToday({ permission: 'askable' });
  await toggle();
  device.location.permission.mockResolvedValue('granted');

  await tap('Continue');

  expect(device.location.request.mock.calls).toEqual([['whileUsing'], ['always']]);
  expect(sent()).toEqual([ONLINE_AT_HOME]);
});

it('a driver who allows it only while using the app stays offline, and is offered Settings', async () => {
  const { device, sent } = await openToday({ permission: 'askable' });
  device.location.request.mockResolvedValueOnce('granted').mockResolvedValueOnce('askable');
  await toggle();
  await tap('Continue');

  await tap('Open Settings');

  expect([sent(), device.openSettings.mock.calls.length]).toEqual([[], 1]);
});

it('a driver who comes back from Settings with the permission goes online', async () => {
  const { device, sent } = await openToday({ permission: 'denied' });
  await toggle();

  await device.setPermission('granted');

  expect(sent()).toEqual([ONLINE_AT_HOME]);
});

it("a phone that can't find its position stays offline, and says so", async () => {
  const { sent } = await openToday({ at: null });

  await toggle();

  expect(sent()).toEqual([]);
  expect(screen.getByText(/We couldn't find where you are/)).toBeOnTheScreen();
});

it("the switch goes back when the server can't be reached", async () => {
  const { server } = await openToday();
  server.reply({ 'PUT /driver/online': UNREACHABLE });

  await toggle();

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
