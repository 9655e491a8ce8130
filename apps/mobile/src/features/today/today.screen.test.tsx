import { screen } from '@testing-library/react-native';
import {
  aRide,
  listOf,
  NOW,
  refusal,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { anEarning, aWeek } from '../earnings/earnings.fixtures.ts';
import { aDrivenRide, aDriver, renderForDriver } from '../streaming/streaming.fixtures.tsx';
import { TodayScreen } from './today.screen.tsx';

const OFFER = {
  rideId: 'ride-1',
  type: 'quick',
  offeredAt: NOW,
  expiresAt: '2027-03-15T07:00:30.000Z',
  scheduledAt: NOW,
  pickupAt: '2027-03-15T07:04:00.000Z',
  kmToPickup: 1.2,
  secondsToPickup: 240,
  km: 3.2,
  plannedSeconds: 600,
  extraStops: 0,
  payMinor: 576,
  isPreviousDriver: false,
};

const openToday = (api) => renderForDriver(TodayScreen, { driver: aDriver({ online: true }), api });

/** The offer goes once it is answered, and the answer gets `reply`. */
function openWithOffer(reply = {}) {
  let offers = listOf(OFFER);
  function answer() {
    offers = listOf();
    return reply;
  }
  return openToday({
    'GET /driver/offers': () => offers,
    'POST /rides/ride-1/accept': answer,
    'POST /rides/ride-1/decline': answer,
  });
}

describe('an offer', () => {
  it('shows the pay and the way to the pickup', async () => {
    await openWithOffer();

    expect(screen.getByText('£5.76')).toBeOnTheScreen();
    expect(screen.getByText('4 min to the pickup · 1.2 km')).toBeOnTheScreen();
  });

  it('counts down', async () => {
    await openWithOffer();

    await wait(22_000);

    expect(screen.getByText('0:08 left')).toBeOnTheScreen();
  });

  it('goes when its time is up, with no word from the server', async () => {
    await openWithOffer();

    await wait(31_000);

    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('opens its ride when accepted, if the driver must set off at once', async () => {
    const { currentRoute } = await openWithOffer(aRide({ startBy: '2027-03-15T07:01:00.000Z' }));

    await tap('Accept');

    expect(currentRoute()).toEqual({ name: 'DriverRide', params: { rideId: 'ride-1' } });
  });

  it('leaves the driver on Today when its ride is for later', async () => {
    const { currentRoute } = await openWithOffer(aRide({ startBy: '2027-03-15T07:18:00.000Z' }));

    await tap('Accept');

    expect(currentRoute().name).toBe('Subject');
  });

  it('says why when it can no longer be accepted', async () => {
    await openWithOffer(refusal(409, 'offerEnded', 'This offer has ended.'));

    await tap('Accept');

    expect(screen.getByText('This offer has ended.')).toBeOnTheScreen();
  });

  it('can be declined', async () => {
    const { server } = await openWithOffer();

    await tap('Decline');

    expect(server.sent('POST /rides/ride-1/decline')).toHaveLength(1);
  });
});

describe("the day's rides", () => {
  it('come in the order of their promised pickups', async () => {
    const later = aDrivenRide('assigned', { promisedAt: '2027-03-15T07:55:00.000Z' });

    await openToday({ 'GET /rides': listOf(later, aDrivenRide('assigned')) });

    const [first, second] = screen.getAllByRole('button', { name: /^Open ride/ });
    expect(first).toHaveAccessibleName('Open ride: Ari at 07:30');
    expect(second).toHaveAccessibleName('Open ride: Ari at 07:55');
  });

  it("include yesterday's ride if it is still under way", async () => {
    const ride = aDrivenRide('onboard');
    const { currentRoute } = await openToday({
      'GET /rides': ({ params }) => (params.phase === 'open' ? listOf(ride) : listOf()),
    });

    await tap(/^Continue ride/);

    expect(currentRoute()).toEqual({ name: 'DriverRide', params: { rideId: ride.id } });
  });

  it("include a ride under way when today's list can't be read", async () => {
    const open = listOf(aDrivenRide('onboard'));

    await openToday({ 'GET /rides': ({ params }) => (params.phase ? open : UNREACHABLE()) });

    expect(screen.getByRole('button', { name: /^Continue ride/ })).toBeOnTheScreen();
  });

  it('show what the finished ones earned', async () => {
    await openToday({
      'GET /rides': listOf(aRide({ status: 'completed', child: null, stops: [] })),
      'GET /driver/earnings': aWeek([anEarning({ rideId: 'ride-1' })]),
    });

    expect(await screen.findByText('£5.76 earned')).toBeOnTheScreen();
  });

  it("offer Retry when they can't be read, and don't look empty", async () => {
    await openToday({ 'GET /rides': UNREACHABLE });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for a ride')).toBeNull();
  });
});
