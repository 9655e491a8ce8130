import { act, screen } from '@testing-library/react-native';
import {
  aChild,
  HOME,
  listOf,
  refusal,
  SCHOOL,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { aPackage, NOA, pick } from '../packages/package.fixtures.ts';
import { aQuote, LEG, openAtTimes, order } from './package-setup.fixtures.ts';

it('the chosen days and times are ordered', async () => {
  const { server, device } = await openAtTimes();
  await tap('Tuesday', 'checkbox');
  await tap('Thursday', 'checkbox');
  await pick(device, 'To school: pick up at 07:30', '08:05');

  expect(await order(server)).toEqual({
    id: expect.any(String),
    childId: 'child-1',
    homePlaceId: HOME.id,
    schoolPlaceId: SCHOOL.id,
    weekdays: [1, 3, 5],
    amTime: '08:05',
    pmTime: '15:00',
    dayTimes: [],
    period: 'weekly',
    startDate: '2027-03-15',
  });
});

it('an order opens Payment', async () => {
  const { server, currentRoute } = await openAtTimes();

  await order(server);

  expect(currentRoute()).toEqual({ name: 'Payment', params: { orderId: 'order-1' } });
});

it('the first step asks for a missing school', async () => {
  await openAtTimes({ 'GET /children': listOf(aChild()) });

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the school.');
});

it('the simple case shows just two times', async () => {
  await openAtTimes();

  expect(screen.getAllByRole('button', { name: /\d\d:\d\d/ })).toHaveLength(2);
});

it('a weekday can have a time of its own', async () => {
  const { server, device } = await openAtTimes();

  await tap('Different on some days');
  await pick(device, /^Wednesday, back home/, '13:15');

  expect((await order(server)).dayTimes).toEqual([{ weekday: 3, pmTime: '13:15' }]);
});

it("an unticked weekday's own time is not sent", async () => {
  const { server, device } = await openAtTimes();
  await tap('Different on some days');
  await pick(device, /^Wednesday, back home/, '13:15');

  await tap('Wednesday', 'checkbox');

  expect((await order(server)).dayTimes).toEqual([]);
});

it('an arrival shows its proposed pickup and drop-off', async () => {
  const { device } = await openAtTimes();

  await pick(device, 'To school: arrive by', '08:40');

  expect(screen.getByRole('button', { name: 'To school: pick up at 08:20' })).toBeOnTheScreen();
  expect(screen.getByText('Expected drop-off 08:35, allowing for traffic')).toBeOnTheScreen();
});

it('an arrival orders the pickup that was proposed', async () => {
  const { server, device } = await openAtTimes();

  await pick(device, 'To school: arrive by', '08:40');

  expect(await order(server)).toMatchObject({ amTime: '08:20', amArriveBy: '08:40' });
});

it('the time picker offers only the pickup hours', async () => {
  const { device } = await openAtTimes();

  await tap('Back home: pick up at 15:00');

  expect(device.pickers.time.mock.lastCall[0]).toMatchObject({ min: '05:00', max: '21:00' });
});

it('times that the server refuses hold the parent on their step, with the reason', async () => {
  const reason = 'The ride home must come after the ride to school.';
  await openAtTimes({ 'POST /packages/quote': refusal(409, 'homeBeforeSchool', reason) });

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('a clash holds the parent on the times, and is named there', async () => {
  const clash = { code: 'clash', message: 'Ari already has a ride to Swimming.' };
  await openAtTimes({ 'POST /packages/quote': aQuote({ legs: [{ ...LEG, clash }] }) });

  expect(screen.getByText(clash.message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('the review states the renewal before payment', async () => {
  await openAtTimes();

  await tap('Continue');

  expect(screen.getByText(/On Fri 19 Mar we'll charge £43.20 for 22 Mar to 28/)).toBeOnTheScreen();
});

it('the review states the late fee before payment', async () => {
  await openAtTimes();

  await tap('Continue');

  expect(screen.getByText(/free until 60 minutes before.* costs 20%/)).toBeOnTheScreen();
});

it('the review says that siblings who ride at once each get a car', async () => {
  await openAtTimes({ 'POST /packages/quote': aQuote({ siblings: ['Noa'] }) });

  await tap('Continue');

  expect(screen.getByText(/Noa.* Each child gets a car/)).toBeOnTheScreen();
});

it("a second child's package starts from the first's settings", async () => {
  const settings = {
    weekdays: [2, 4],
    amTime: '08:10',
    period: 'monthly',
    dayTimes: [{ weekday: 4, pmTime: '13:15' }],
  };
  const { server } = await openAtTimes({
    'GET /children': listOf(aChild(), NOA),
    'GET /packages': listOf(aPackage(settings)),
  });

  expect(await order(server)).toMatchObject({ ...settings, childId: NOA.id });
});

it('what was entered is still there when the screen is opened again', async () => {
  const { device, unmount } = await openAtTimes();
  await pick(device, 'To school: pick up at 07:30', '08:05');
  unmount();

  await openAtTimes();

  expect(screen.getByRole('button', { name: 'To school: pick up at 08:05' })).toBeOnTheScreen();
});

it('going back returns to the step before', async () => {
  const { navigation } = await openAtTimes();

  act(() => navigation.goBack());

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

it('offline, the times and the price share one error', async () => {
  await openAtTimes({ 'POST /rides/timing': UNREACHABLE, 'POST /packages/quote': UNREACHABLE });

  expect(screen.getAllByRole('alert')).toHaveLength(1);
});

it('a retried order is the same order', async () => {
  const { server } = await openAtTimes({ 'POST /packages': UNREACHABLE });
  const first = await order(server);

  await tap('Retry');

  expect(server.sent('POST /packages')).toEqual([first, first]);
});
