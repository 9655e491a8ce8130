import { screen } from '@testing-library/react-native';
import { HOME, listOf, refusal, SCHOOL, tap } from '../../../../../test/phone/index.ts';
import { pick, rideOn } from '../packages/package.fixtures.ts';
import { choose, LIBRARY, openQuickRide, POOL, QUOTE, TO_SCHOOL } from './quick-ride.fixtures.ts';

const ORDER = 'POST /rides';
const WITH_TWO_STOPS = { placeIds: [HOME.id, POOL.id, LIBRARY.id, SCHOOL.id] };

it("an only child's ride for now needs just its two ends", async () => {
  const { server, currentRoute } = await openQuickRide();
  await choose('Pickup', HOME);
  await choose('Destination', POOL);

  await tap('Continue to payment');

  expect(server.sent(ORDER)).toEqual([
    { id: expect.any(String), childId: 'child-1', placeIds: [HOME.id, POOL.id], when: 'now' },
  ]);
  expect(currentRoute()).toEqual({ name: 'Payment', params: { orderId: 'order-1' } });
});

it('a complete route shows its distance, time and fare', async () => {
  await openQuickRide(TO_SCHOOL);

  expect(await screen.findByText('3.2 km, about 11 min')).toBeVisible();
  expect(screen.getByText('£7.20')).toBeVisible();
});

it('a route without its ends says what is missing', async () => {
  await openQuickRide();

  await tap('Continue to payment');

  expect(screen.getByText('Choose a pickup and a destination.')).toBeVisible();
});

it('a ride from a place to itself is refused at once', async () => {
  await openQuickRide(TO_SCHOOL);

  await choose('Destination', HOME);

  expect(screen.getByText(/from Home to the same place/)).toBeVisible();
});

it('a suggested place that has been deleted is left to choose', async () => {
  await openQuickRide({ placeIds: ['place-gone', SCHOOL.id] });

  expect(screen.getByRole('button', { name: 'Pickup: Choose a place' })).toBeVisible();
});

it('a stop can be moved without dragging', async () => {
  const { server } = await openQuickRide(WITH_TWO_STOPS);

  await tap('Reorder Library');
  await tap('Move earlier');
  await tap('Continue to payment');

  expect(server.sent(ORDER)[0].placeIds).toEqual([HOME.id, LIBRARY.id, POOL.id, SCHOOL.id]);
});

it('removing a stop renumbers the rest', async () => {
  await openQuickRide(WITH_TWO_STOPS);

  await tap('Remove Pool');

  expect(screen.getByRole('button', { name: 'Stop 1: Library' })).toBeVisible();
});

it('the third stop is the last', async () => {
  await openQuickRide(WITH_TWO_STOPS);

  await choose('Add a stop', POOL);

  expect(screen.queryByText('Add a stop')).toBeNull();
  expect(screen.getByText('A ride can have up to 3 stops.')).toBeVisible();
});

it('a ride that is begun from a later day on Schedule is for that day', async () => {
  const { server } = await openQuickRide({ ...TO_SCHOOL, date: '2027-03-18' });

  await tap('Continue to payment');

  expect(server.sent(ORDER)[0].when).toEqual({ date: '2027-03-18', time: '08:00' });
});

it("a later ride's time shows beside its fare", async () => {
  const quote = { ...QUOTE, scheduledAt: '2027-03-18T08:00:00.000Z' };

  await openQuickRide({ ...TO_SCHOOL, date: '2027-03-18' }, { 'POST /rides/quote': quote });

  expect(await screen.findByText('Pickup: Thu 18 Mar at 08:00')).toBeVisible();
});

it('an arrival is ordered as the pickup that the server proposed', async () => {
  const { server, device } = await openQuickRide(TO_SCHOOL);
  await tap('Later', 'radio');

  await pick(device, 'Time: arrive by', '16:30');
  await tap('Continue to payment');

  expect(server.sent(ORDER)).toMatchObject([
    { when: { date: '2027-03-15', time: '16:10' }, arriveBy: '16:30' },
  ]);
});

it("a time that clashes with another ride can't be ordered", async () => {
  await openQuickRide(TO_SCHOOL, { 'GET /rides': listOf(rideOn('2027-03-15', '08:00')) });

  await tap('Later', 'radio');

  expect(screen.getByText(/Ari already has a ride/)).toBeVisible();
  expect(screen.queryByText('Continue to payment')).toBeNull();
});

it("the server's refusal shows before anything is ordered", async () => {
  const closed = refusal(409, 'outsideHours', 'Pickups run from 05:00 to 21:00.');

  await openQuickRide(TO_SCHOOL, { 'POST /rides/quote': closed });

  expect(await screen.findByText('Pickups run from 05:00 to 21:00.')).toBeVisible();
});
