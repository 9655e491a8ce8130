import { screen } from '@testing-library/react-native';
import { HOME, NOW, renderScreen, SCHOOL, tap } from '../../../../../test/phone/index.ts';
import { aCost } from '../packages/package.fixtures.ts';
import { aQuickRide } from '../quick-ride/quick-ride.fixtures.ts';
import { SearchingScreen } from './searching.screen.tsx';

const READ = 'GET /rides/ride-1';

/** A ride for now that has been through these statuses. */
const rideThatWas = (...statuses) =>
  aQuickRide({
    scheduledAt: NOW,
    status: statuses.at(-1),
    timeline: statuses.map((status) => ({ status, by: 'system', at: NOW, note: null })),
  });

const open = (ride, api?) =>
  renderScreen(SearchingScreen, { params: { rideId: ride.id }, api: { [READ]: ride, ...api } });

it('the search says when it ends', async () => {
  await open(rideThatWas('searching'));

  expect(screen.getByText(/You'll know by 07:10/)).toBeVisible();
});

it('the cost of cancelling shows before it is asked for', async () => {
  await open(rideThatWas('searching'));

  expect(screen.getByText(/Cancelling now costs £1.44/)).toBeVisible();
});

it('a cancelled search says what it cost', async () => {
  const cancelled = { ...rideThatWas('searching', 'cancelled'), cancelFeeMinor: 144 };
  const { server } = await open(rideThatWas('searching'), {
    'GET /rides/ride-1/cancellation': aCost({ feeMinor: 144, refundMinor: 576 }),
    'POST /rides/ride-1/cancel': cancelled,
  });
  await tap('Cancel ride');
  server.reply({ [READ]: cancelled });

  await tap('Cancel for £1.44');

  expect(screen.getByText('It was cancelled late, for a fee of £1.44.')).toBeVisible();
});

it.each([
  ['has a driver', ['searching', 'assigned']],
  ['has been handed back', ['searching', 'assigned', 'searching']],
])('a ride that %s goes on to Live Ride', async (_state, statuses) => {
  const { currentRoute } = await open(rideThatWas(...statuses));

  expect(currentRoute()).toEqual({ name: 'LiveRide', params: { rideId: 'ride-1' } });
});

it('with no driver, the refund is named', async () => {
  await open(rideThatWas('searching', 'noDriver'));

  expect(screen.getByText(/Your £7.20 is refunded in full/)).toBeVisible();
});

it('with no driver, the same ride can be booked again', async () => {
  const { currentRoute } = await open(rideThatWas('searching', 'noDriver'));

  await tap('Book again');

  const params = { childId: 'child-1', placeIds: [HOME.id, SCHOOL.id] };
  expect(currentRoute()).toEqual({ name: 'QuickRide', params });
});
