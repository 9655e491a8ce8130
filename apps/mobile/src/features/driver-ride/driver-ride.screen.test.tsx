import { stopsThrough } from '@homebell/domain';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import {
  aRide,
  HOME,
  NOW,
  SCHOOL,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { resetUserStores } from '../../common/session/user-store.ts';
import { anEarning, aWeek } from '../earnings/earnings.fixtures.ts';
import { refreshRides } from '../streaming/step-log.ts';
import { openDriverRide } from './driver-ride.fixtures.ts';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

// A ping that is still waiting on its socket would hold up the next test's pings.
afterEach(async () => {
  act(() => resetUserStores());
  await wait(3000);
});

it('an accepted ride says when to set off', async () => {
  await openDriverRide('assigned');

  expect(screen.getByText('Set off by 07:18')).toBeOnTheScreen();
});

it("a ride that can't be read opens from the list of open rides", async () => {
  const api = { 'GET /rides/unread': UNREACHABLE };

  await openDriverRide('assigned', { changes: { id: 'unread' }, api });

  expect(screen.getByText('Pick up Ari')).toBeOnTheScreen();
});

it.each([
  ['14 Willow Crescent', 'Bellford'],
  ['Home', '14 Willow Crescent, Bellford'],
])('under the name "%s", the address reads "%s"', async (label, address) => {
  const pickup = { ...HOME, label, addressText: '14 Willow Crescent, Bellford' };

  await openDriverRide('assigned', { changes: { stops: stopsThrough([pickup, SCHOOL]) } });

  expect(screen.getByText(address)).toBeOnTheScreen();
});

it('the screen is kept awake', async () => {
  useKeepAwake.mockClear();

  await openDriverRide('onboard');

  expect(useKeepAwake).toHaveBeenCalled();
});

it("the family's notes are shown", async () => {
  const child = { ...aRide().child, notes: 'Needs a booster seat' };

  await openDriverRide('driverArriving', { changes: { child } });

  expect(screen.getByText('Needs a booster seat')).toBeOnTheScreen();
});

it("the parent's word that the child is running late is shown", async () => {
  await openDriverRide('arrived', { changes: { runningLateAt: NOW } });

  expect(screen.getByText('Ari is running a couple of minutes late.')).toBeOnTheScreen();
});

it("Navigate opens the phone's navigation app on the next stop", async () => {
  const { device } = await openDriverRide('onboard');

  await tap('Navigate');

  expect(device.openNavigation).toHaveBeenCalledWith({ lat: SCHOOL.lat, lng: SCHOOL.lng });
});

it("a parent's message is flagged, and leads to the chat", async () => {
  const { sockets, remote, currentRoute } = await openDriverRide('driverArriving');
  const rideId = remote.ride.id;
  await sockets.send(`/ride/${rideId}`, 'chat.message', { authorRole: 'parent', text: 'Hello' });

  await tap('New message');

  expect(currentRoute()).toEqual({ name: 'RideChat', params: { rideId } });
});

it("a ping goes over the ride's socket alone while the screen is open", async () => {
  const { sockets, remote } = await openDriverRide('onboard');
  await wait(1000);

  const [{ at }] = sockets.received('ping');
  await sockets.send(`/ride/${remote.ride.id}`, 'ping.ack', { at });
  await wait(3000);

  expect(remote.pings()).toEqual([]);
});

it('a ping goes straight over HTTP while the phone is locked', async () => {
  const { sockets, remote } = await openDriverRide('onboard');

  act(() => focusManager.setFocused(false));
  await wait(1000);
  act(() => focusManager.setFocused(undefined));

  expect([sockets.received('ping').length, remote.pings().length]).toEqual([0, 1]);
});

it('a ride can be handed back before the pickup', async () => {
  const { remote, server } = await openDriverRide('driverArriving');
  server.reply({ [`POST /rides/${remote.ride.id}/hand-back`]: () => void (remote.ride = null) });
  await tap('More');
  await tap('Hand this ride back');

  await tap('Hand it back');

  expect(screen.getByText('This ride is no longer yours')).toBeOnTheScreen();
});

it("a ride with the child aboard can't be handed back", async () => {
  await openDriverRide('onboard');

  await tap('More');

  expect(screen.queryByRole('button', { name: 'Hand this ride back' })).toBeNull();
});

it('a ride that the parent cancels says so, and no longer shows the child', async () => {
  const { remote } = await openDriverRide('driverArriving');
  remote.ride = { ...remote.ride, status: 'cancelled', cancelReason: 'parentChoice' };

  refreshRides();
  await wait();

  expect(screen.getByText('This ride was cancelled')).toBeOnTheScreen();
  expect(screen.queryByText(/Ari/)).toBeNull();
});

it('a ride that is cancelled with the child aboard tells the driver to stay with them', async () => {
  const { remote } = await openDriverRide('arrived');
  await tap('Child picked up');
  await tap('This is Ari');
  remote.ride = { ...remote.ride, status: 'cancelled', cancelReason: 'support' };

  refreshRides();
  await wait();

  expect(screen.getByRole('alert')).toHaveTextContent(/Stay with the child/);
});

it('a completed ride shows what it earned', async () => {
  const { remote, server } = await openDriverRide('onboard', { at: SCHOOL });
  server.reply({ 'GET /driver/earnings': aWeek([anEarning({ rideId: remote.ride.id })]) });

  await tap('Dropped off');

  expect(await screen.findByText('£5.76')).toBeOnTheScreen();
});
