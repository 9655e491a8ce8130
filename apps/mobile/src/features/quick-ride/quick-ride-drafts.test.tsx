import { act, screen } from '@testing-library/react-native';
import { HOME, tap, UNREACHABLE } from '../../../../../test/phone/index.ts';
import { aQuickRide, choose, openQuickRide, POOL, TO_SCHOOL } from './quick-ride.fixtures.ts';

const idsSent = (server) => server.sent('POST /rides').map(({ id }) => id);

/** Orders a ride and closes the app. Gives the ride's id. */
async function orderAndLeave() {
  const { server, unmount } = await openQuickRide(TO_SCHOOL);
  await tap('Continue to payment');
  unmount();
  return idsSent(server)[0];
}

it('what was chosen is still there when the screen is opened again', async () => {
  const { unmount } = await openQuickRide();
  await choose('Pickup', HOME);
  unmount();

  await openQuickRide();

  expect(screen.getByRole('button', { name: 'Pickup: Home' })).toBeVisible();
});

it('a retry after a lost reply sends the same ride', async () => {
  const { server } = await openQuickRide(TO_SCHOOL, { 'POST /rides': UNREACHABLE });
  await tap('Continue to payment');

  await tap('Retry');

  const [first, second] = server.sent('POST /rides');
  expect(second).toEqual(first);
});

it('a change after going back from Payment replaces the unpaid ride', async () => {
  const { server, navigation } = await openQuickRide(TO_SCHOOL);
  await tap('Continue to payment');
  const [id] = idsSent(server);
  act(() => navigation.goBack());

  await choose('Destination', POOL);
  await tap('Continue to payment');

  expect(idsSent(server)).toEqual([id, id]);
});

it('a later visit replaces the unpaid ride too', async () => {
  const id = await orderAndLeave();
  const api = { [`GET /rides/${id}`]: aQuickRide({ id }) };
  const { server } = await openQuickRide({ placeIds: [HOME.id, POOL.id] }, api);

  await tap('Continue to payment');

  expect(idsSent(server)).toEqual([id]);
});

it('once its ride is paid for, the draft is gone', async () => {
  const id = await orderAndLeave();

  await openQuickRide(undefined, { [`GET /rides/${id}`]: aQuickRide({ id, status: 'searching' }) });

  expect(await screen.findByRole('button', { name: 'Pickup: Choose a place' })).toBeVisible();
});

it('an order that turns out to be paid already opens its ride', async () => {
  const api = { 'POST /rides': aQuickRide({ status: 'searching' }) };
  const { currentRoute } = await openQuickRide(TO_SCHOOL, api);

  await tap('Continue to payment');

  expect(currentRoute()).toEqual({ name: 'Ride', params: { rideId: 'ride-1' } });
});
