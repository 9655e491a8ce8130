import { useFreshQueries } from '@homebell/client';
import { screen } from '@testing-library/react-native';
import { fakeSockets } from '../../../../../test/phone/fake-sockets.ts';
import {
  aChild,
  aRide,
  aUser,
  listOf,
  refusal,
  renderScreen,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { aLiveRide, entry } from '../live-ride/live-ride.fixtures.ts';
import { HomeScreen } from './home.screen.tsx';

function HomeWithSocket() {
  useFreshQueries();
  return <HomeScreen />;
}

/** Answers the question about today, and has nothing for later days. */
const today = (...rides) => ({
  'GET /rides': ({ params }) => (params.to ? listOf(...rides) : listOf()),
});

async function openHome(api) {
  const sockets = fakeSockets();
  const app = await renderScreen(HomeWithSocket, { api });
  await wait();
  return { ...app, sockets };
}

it('a day with no rides leads to setting up a package', async () => {
  const { currentRoute } = await openHome(today());
  expect(screen.getByText('No rides today')).toBeOnTheScreen();

  await tap('Set up a package');

  expect(currentRoute().name).toBe('PackageSetup');
});

it('an account that is due to be deleted is told so', async () => {
  const user = aUser({ deletionRequestedAt: '2027-03-12T10:00:00.000Z' });

  await renderScreen(HomeScreen, { user, api: today() });

  expect(screen.getByText('Your account is due to be deleted')).toBeOnTheScreen();
});

it('an order that was never paid for is not a ride', async () => {
  await openHome(today(aRide({ status: 'cancelled', cancelReason: 'unpaid' })));

  expect(screen.getByText('No rides today')).toBeOnTheScreen();
});

describe('after midnight', () => {
  const scheduledAt = '2027-03-14T21:00:00.000Z';
  const yesterday = (ride) => ({
    'GET /rides': ({ params }) => (params.from === '2027-03-14' ? listOf(ride) : listOf()),
  });

  it('a ride that is still under way stays', async () => {
    await openHome(yesterday(aLiveRide({ status: 'onboard', scheduledAt })));

    expect(screen.getByText('Ari is on the way to school')).toBeOnTheScreen();
  });

  it('a ride that is over goes', async () => {
    await openHome(yesterday(aRide({ status: 'completed', scheduledAt })));

    expect(screen.getByText('No rides today')).toBeOnTheScreen();
  });
});

describe('opened with no signal on a later day', () => {
  async function reopenOffline(now) {
    const { unmount } = await openHome(today(aRide({ scheduledAt: '2027-03-18T07:45:00.000Z' })));
    unmount();
    await renderScreen(HomeScreen, { now, api: { 'GET /rides': UNREACHABLE } });
  }

  it("it shows that day's rides for three days", async () => {
    await reopenOffline('2027-03-18T07:00:00.000Z');

    expect(screen.getByText('07:45')).toBeOnTheScreen();
  });

  it('after that it offers Retry', async () => {
    await reopenOffline('2027-03-19T07:00:00.000Z');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it("a failed read doesn't pass for a day with no rides", async () => {
  await openHome({ 'GET /rides': UNREACHABLE });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No rides today')).toBeNull();
});

it('a ride goes live with no refresh', async () => {
  const ride = aLiveRide({ status: 'driverArriving' });
  const { server, sockets } = await openHome(today(aRide({ id: ride.id })));

  server.reply(today(ride));
  await sockets.send('/account', 'ride.changed', { rideId: ride.id });

  expect(screen.getByText('6 min')).toBeOnTheScreen();
});

it('a live ride opens Live Ride', async () => {
  const ride = aLiveRide();
  const { currentRoute } = await openHome(today(ride));

  await tap(/Watch live/);

  expect(currentRoute()).toEqual({ name: 'LiveRide', params: { rideId: ride.id } });
});

it('a ride with no driver offers a quick ride between the same places', async () => {
  const { currentRoute } = await openHome(today(aRide({ status: 'noDriver' })));

  await tap('Book a quick ride');

  const params = { childId: 'child-1', placeIds: ['place-home', 'place-school'] };
  expect(currentRoute()).toEqual({ name: 'QuickRide', params });
});

it("a changed driver is pointed out on the ride's card", async () => {
  const timeline = [entry('assigned', '06:50'), entry('assigned', '06:58')];
  const ride = aLiveRide({ status: 'assigned', timeline });

  await openHome({ ...today(ride), [`GET /rides/${ride.id}`]: ride });

  expect(screen.getByText('Your driver has changed')).toBeOnTheScreen();
});

describe('a renewal that needs the parent', () => {
  const period = { startDate: '2027-03-22', endDate: '2027-03-28', priceMinor: 4800 };
  const latest = { id: 'package-1', childId: 'child-1', isLatest: true, priceMinor: 4320 };
  const openWith = (problem) =>
    openHome({
      ...today(),
      'GET /children': listOf(aChild()),
      'GET /packages': listOf({ ...latest, renewalProblem: { ...period, ...problem } }),
      'POST /packages/package-1/renew': { orderId: 'order-2' },
    });

  it('says why it was declined', async () => {
    await openWith({ kind: 'declined', declineReason: 'Your balance is £8.00 short.' });

    expect(screen.getByText(/^Your balance is £8.00 short/)).toBeOnTheScreen();
  });

  it('gives the old price beside a higher one', async () => {
    await openWith({ kind: 'priceRise' });

    expect(screen.getByText(/^It was £43.20/)).toBeOnTheScreen();
  });

  it('goes to payment in one tap', async () => {
    const { currentRoute } = await openWith({ kind: 'priceRise' });

    await tap('Renew now for £48.00');

    expect(currentRoute()).toEqual({ name: 'Payment', params: { orderId: 'order-2' } });
  });
});

describe('"Not going today"', () => {
  const costing = (feeMinor, refundMinor, credits) => ({
    'POST /days-off/preview': { rides: [], feeMinor, refundMinor, credits, strandsChild: false },
  });

  async function askWith(cost) {
    const app = await openHome({ ...today(aRide()), ...cost, 'POST /days-off': {} });
    await tap(/Not going today/);
    return app;
  }

  it('says the cost before anything is cancelled', async () => {
    const { server } = await askWith(costing(0, 0, 2));

    expect(screen.getByText('Free, and you get 2 credits back')).toBeOnTheScreen();
    expect(server.sent('POST /days-off')).toEqual([]);
  });

  it('takes the day off at the fee that was shown', async () => {
    const { server } = await askWith(costing(144, 0, 1));

    await tap("Cancel today's rides");

    expect(server.sent('POST /days-off')).toMatchObject([
      {
        childIds: ['child-1'],
        fromDate: '2027-03-15',
        toDate: '2027-03-15',
        expectedFeeMinor: 144,
      },
    ]);
  });

  it('asks again when the cost has changed', async () => {
    const { server } = await askWith(costing(0, 0, 2));
    server.reply({
      ...costing(144, 0, 1),
      'POST /days-off': refusal(409, 'costChanged', 'It rose.'),
    });

    await tap("Cancel today's rides");

    expect(screen.getByText('A late fee of £1.44, and you get 1 credit back')).toBeOnTheScreen();
  });
});
