import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  aRide,
  listOf,
  NOW,
  renderScreen,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { ShareRideScreen } from './share-ride.screen.tsx';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LINK = { id: 'share-1', url: 'https://homebell.test/share/00ab12', createdAt: NOW };

const openShareRide = (api?) =>
  renderScreen(ShareRideScreen, {
    params: { rideId: 'ride-1' },
    api: {
      'GET /rides/ride-1': aRide({ status: 'onboard' }),
      'GET /rides/ride-1/shares': listOf(LINK),
      ...api,
    },
  });

it("a new link goes to the phone's share sheet", async () => {
  const { device } = await openShareRide({ 'POST /rides/ride-1/shares': LINK });

  await tap('Share a link');

  const message = "Follow Ari's ride on Homebell:";
  expect(device.share.link).toHaveBeenCalledWith({ message, url: LINK.url });
});

it('a link can be copied', async () => {
  await openShareRide();

  await tap('Copy the link ending ab12');

  expect(setStringAsync).toHaveBeenCalledWith(LINK.url);
});

it('a revoked link leaves the list', async () => {
  const { server } = await openShareRide({
    'DELETE /shares/share-1': () => server.reply({ 'GET /rides/ride-1/shares': listOf() }),
  });

  await tap('Revoke the link ending ab12');

  expect(screen.queryByText('Link ending ab12')).toBeNull();
});

it('a revocation that failed keeps the link in the list, with Retry', async () => {
  await openShareRide({ 'DELETE /shares/share-1': UNREACHABLE });

  await tap('Revoke the link ending ab12');

  expect(screen.getByText('Link ending ab12')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it("an ended ride can't be shared", async () => {
  await openShareRide({ 'GET /rides/ride-1': aRide({ status: 'completed' }) });

  expect(screen.getByRole('button', { name: 'Share a link' })).toBeDisabled();
});
