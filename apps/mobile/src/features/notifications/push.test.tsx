import { act, screen } from '@testing-library/react-native';
import { aUser, fakeDevice, renderScreen, tap } from '../../../../../test/phone/index.ts';
import { PushInvitation } from './push-invitation.tsx';
import { PushListener } from './push-listener.ts';

const TOKEN = { token: 'abc', platform: 'ios' };
const rideId = 'ride-1';
const packageId = 'package-1';

const Home = () => (
  <>
    <PushInvitation />
    <PushListener />
  </>
);

async function open(permission, role = 'parent') {
  const device = fakeDevice();
  device.push.permission.mockResolvedValue(permission);
  device.push.token.mockResolvedValue(TOKEN);
  const phone = await renderScreen(Home, {
    device,
    user: aUser({ role }),
    api: { 'PUT /notifications/push-token': {} },
  });
  const tapPush = (push) => act(() => device.push.onTap.mock.lastCall[0](push));
  return { ...phone, tapPush };
}

it("the system doesn't ask until the user has read why", async () => {
  const { device } = await open('askable');

  expect(screen.getByText('Know the moment they are picked up')).toBeOnTheScreen();
  expect(device.push.request).not.toHaveBeenCalled();
});

it('allowing alerts registers the phone', async () => {
  const { server } = await open('askable');

  await tap('Turn on alerts');

  expect(server.sent('PUT /notifications/push-token')).toEqual([TOKEN]);
});

it('a phone that already allows alerts registers at launch', async () => {
  const { server } = await open('granted');

  expect(server.sent('PUT /notifications/push-token')).toEqual([TOKEN]);
});

it('"Not now" puts the invitation away', async () => {
  await open('askable');

  await tap('Not now');

  expect(screen.queryByText('Turn on alerts')).toBeNull();
});

it.each([
  ['parent', 'arriving', 'LiveRide', { rideId }, { rideId }],
  ['parent', 'sos', 'LiveRide', { rideId }, { rideId }],
  ['parent', 'droppedOff', 'PastRide', { rideId }, { rideId }],
  ['parent', 'noDriver', 'Ride', { rideId, packageId }, { rideId }],
  ['parent', 'renewalNeeded', 'Package', { packageId }, { packageId }],
  ['parent', 'refunded', 'Payments', { packageId }, undefined],
  ['parent', 'chat', 'SupportChat', {}, undefined],
  ['driver', 'chat', 'RideChat', { rideId }, { rideId }],
  ['driver', 'offer', 'Today', { rideId }, undefined],
  ['driver', 'startReminder', 'DriverRide', { rideId }, { rideId }],
  ['driver', 'verification', 'DriverOnboarding', {}, undefined],
])("a %s's %s push opens %s", async (role, kind, name, about, params) => {
  const { tapPush, currentRoute } = await open('granted', role);

  tapPush({ kind, ...about });

  expect(currentRoute()).toEqual({ name, params });
});

it("a second push about the ride on screen doesn't open it twice", async () => {
  const { tapPush, navigation } = await open('granted');
  tapPush({ kind: 'arriving', rideId });

  tapPush({ kind: 'pickedUp', rideId });

  expect(navigation.getState().routes.filter(({ name }) => name === 'LiveRide')).toHaveLength(1);
});
