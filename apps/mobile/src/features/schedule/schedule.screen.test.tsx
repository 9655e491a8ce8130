import { screen } from '@testing-library/react-native';
import {
  aChild,
  AREA,
  listOf,
  renderScreen,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { aPackage, familyApi, NOA, rideOn } from '../packages/package.fixtures.ts';
import { ScheduleScreen } from './schedule.screen.tsx';

const RIDES = [
  rideOn('2027-03-15', '15:00'),
  rideOn('2027-03-15', '15:10', { id: 'noa', childId: NOA.id, child: NOA }),
  rideOn('2027-03-17', '07:30', { id: 'off', status: 'cancelled', cancelReason: 'parentChoice' }),
  rideOn('2027-03-17', '13:15', { id: 'moved', movedFrom: '2027-03-17T15:00:00.000Z' }),
];

const open = (api?, options?) =>
  renderScreen(ScheduleScreen, {
    api: {
      ...familyApi(),
      'GET /children': listOf(aChild(), NOA),
      'GET /rides': listOf(...RIDES),
      ...api,
    },
    ...options,
  });

const ridesShown = () =>
  screen
    .queryAllByRole('button', { name: /^\d\d:\d\d,/ })
    .map(({ props }) => props.accessibilityLabel);

it("it opens on today's rides", async () => {
  await open();

  expect(ridesShown()).toEqual([
    '15:00, Ari, Back home, Scheduled',
    '15:10, Noa, Back home, Scheduled',
  ]);
});

it("a day's list marks the rides that were cancelled or moved", async () => {
  await open();

  await tap('Wednesday 17 March, 1 ride', 'radio');

  expect(ridesShown()).toEqual([
    '07:30, Ari, To school, Cancelled',
    '13:15, Ari, Back home, Scheduled, Moved',
  ]);
});

it("a ride falls on its day in the area's zone", async () => {
  await open({}, { area: { ...AREA, timeZone: 'Pacific/Auckland' } });

  expect(screen.getByRole('radio', { name: 'Tuesday 16 March, 2 rides' })).toBeOnTheScreen();
});

it("choosing a child leaves out the others' rides", async () => {
  await open();

  await tap('Noa', 'radio');

  expect(ridesShown()).toEqual(['15:10, Noa, Back home, Scheduled']);
});

it("choosing a child leaves out the others' packages", async () => {
  await open();

  await tap('Noa', 'radio');

  expect(screen.queryByText('6 of 6 rides left')).toBeNull();
});

it('the week opens to every week of its month', async () => {
  await open();

  await tap('March: show the month');

  expect(screen.getAllByRole('radio', { name: /^Monday/ })).toHaveLength(5);
});

it('the next week is read when it is turned to', async () => {
  const { server } = await open();

  await tap('Next week');

  expect(server.sent('GET /rides').at(-1)).toMatchObject({ from: '2027-03-22', to: '2027-03-28' });
});

it('tapping a ride opens it', async () => {
  const { currentRoute } = await open();

  await tap(/^15:00, Ari/);

  expect(currentRoute()).toEqual({ name: 'Ride', params: { rideId: 'ride-1' } });
});

it("a failed read doesn't look like a day with no rides", async () => {
  await open({ 'GET /rides': UNREACHABLE });

  expect(screen.getByText("That didn't load")).toBeOnTheScreen();
  expect(screen.queryByText('No rides on this day')).toBeNull();
});

it('one Retry reads everything again when nothing loaded', async () => {
  const { server } = await open({ 'GET /rides': UNREACHABLE, 'GET /packages': UNREACHABLE });
  server.reply(familyApi());

  await tap('Retry');

  expect(screen.getByText('6 of 6 rides left')).toBeOnTheScreen();
});

describe('a school day after the paid period', () => {
  const nextMonday = { params: { date: '2027-03-22' } };

  it('says that renewal will book it', async () => {
    await open({}, nextMonday);

    expect(screen.getByText(/^Rides for Ari will be booked at renewal/)).toBeOnTheScreen();
  });

  it('promises nothing while the renewal is declined', async () => {
    const renewalProblem = { ...aPackage().nextRenewal, kind: 'declined', declineReason: null };
    await open({ 'GET /packages': listOf(aPackage({ renewalProblem })) }, nextMonday);

    expect(screen.getByText('No rides on this day')).toBeOnTheScreen();
  });

  it('promises nothing on a day off', async () => {
    const range = { childIds: ['child-1'], fromDate: '2027-03-22', toDate: '2027-03-22' };
    await open({ 'GET /days-off': listOf(range) }, nextMonday);

    expect(screen.getByText('No rides on this day')).toBeOnTheScreen();
  });
});

it('a day off names its children', async () => {
  const range = { id: 'off', childIds: [NOA.id], fromDate: '2027-03-15', toDate: '2027-03-16' };
  await open({ 'GET /days-off': listOf(range) });

  expect(screen.getByText('Day off for Noa')).toBeOnTheScreen();
});

it("a package's card divides its rides into used, booked and credits", async () => {
  await open({ 'GET /packages': listOf(aPackage({ ridesUsed: 2, ridesBooked: 3, credits: 1 })) });

  expect(screen.getByRole('button', { name: /4 of 6 rides left/ })).toHaveTextContent(
    /2 used3 booked1 credit/,
  );
});

it('a school run whose next period is bought has one card', async () => {
  const next = aPackage({ id: 'package-2', startDate: '2027-03-22', endDate: '2027-03-28' });
  await open({ 'GET /packages': listOf(aPackage({ isLatest: false }), next) });

  expect(screen.getByRole('button', { name: /rides left/ })).toHaveTextContent(
    /Paid until Sun 28 Mar/,
  );
});

it('an unpaid package can be paid for from its card', async () => {
  const unpaid = aPackage({ status: 'pendingPayment' });
  const { currentRoute } = await open({ 'GET /packages': listOf(unpaid) });

  await tap('Pay now');

  expect(currentRoute()).toEqual({ name: 'Payment', params: { orderId: 'order-1' } });
});

it('a family with no package is led to set one up', async () => {
  const { currentRoute } = await open({ 'GET /packages': listOf() });

  await tap('Set up a package');

  expect(currentRoute().name).toBe('PackageSetup');
});
