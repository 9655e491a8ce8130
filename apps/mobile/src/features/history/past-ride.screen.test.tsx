import { screen } from '@testing-library/react-native';
import {
  aDriverCard,
  fill,
  renderScreen,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { familyApi, rideOn } from '../packages/package.fixtures.ts';
import { PastRideScreen } from './past-ride.screen.tsx';

const RATING = 'GET /rides/ride-1/rating';
const RATE = 'POST /rides/ride-1/rating';

const FRIDAYS = rideOn('2027-03-12', '07:30', { driver: aDriverCard() });
const COMPLETED = {
  ...FRIDAYS,
  status: 'completed',
  stops: FRIDAYS.stops.map((stop) => ({ ...stop, doneAt: FRIDAYS.scheduledAt })),
};

const open = (ride, api?) =>
  renderScreen(PastRideScreen, {
    params: { rideId: ride.id },
    api: {
      ...familyApi(),
      'GET /rides/ride-1': ride,
      'GET /rides/ride-1/trail': { toPickup: null, withChild: null },
      [RATING]: { rating: null },
      ...api,
    },
  });

it('a rating is sent with its comment', async () => {
  const { server } = await open(COMPLETED, { [RATE]: {} });
  await tap('4 stars', 'radio');
  await fill('Comment (optional)', 'Very kind');

  await tap('Send rating');

  expect(server.sent(RATE)).toEqual([{ stars: 4, comment: 'Very kind' }]);
});

it('a rating that fails keeps its comment', async () => {
  await open(COMPLETED, { [RATE]: UNREACHABLE });
  await tap('4 stars', 'radio');
  await fill('Comment (optional)', 'Very kind');

  await tap('Send rating');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByDisplayValue('Very kind')).toBeVisible();
});

it("a rated ride shows its stars, and can't be rated again", async () => {
  await open(COMPLETED, { [RATING]: { rating: { stars: 4, comment: null } } });

  expect(await screen.findByText('You gave 4 stars')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('a cancelled ride shows its fee, and no stars', async () => {
  await open({ ...FRIDAYS, status: 'cancelled', cancelFeeMinor: 144 });

  expect(screen.getByText('It was cancelled late, for a fee of £1.44.')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('a ride whose child and driver have been deleted still opens', async () => {
  await open({ ...COMPLETED, child: null, childId: null, driver: null });

  expect(screen.getByText("Your child's ride to school")).toBeVisible();
});

it('a route that is no longer kept says why', async () => {
  await open(COMPLETED);

  expect(await screen.findByText(/Routes are kept for 30 days/)).toBeVisible();
});

it("a package ride leads to its package's receipt", async () => {
  const { currentRoute } = await open(COMPLETED);

  await tap("The package's receipt");

  expect(currentRoute()).toEqual({ name: 'Receipt', params: { paymentId: 'order-1' } });
});
