import { screen } from '@testing-library/react-native';
import {
  aDriverCard,
  HOME,
  refusal,
  renderScreen,
  SCHOOL,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { aCost, familyApi, rideOn } from '../packages/package.fixtures.ts';
import { RideScreen } from './ride.screen.tsx';

const COST = 'GET /rides/ride-1/cancellation';
const CANCEL = 'POST /rides/ride-1/cancel';
const WEDNESDAYS = rideOn('2027-03-17', '07:30');
const IN_HALF_AN_HOUR = rideOn('2027-03-15', '07:30');
const MOVED_TO_TODAY = rideOn('2027-03-15', '15:00', { movedFrom: '2027-03-17T15:00:00.000Z' });

const open = (ride, api?, now?) =>
  renderScreen(RideScreen, {
    now,
    params: { rideId: 'ride-1' },
    api: { ...familyApi(), 'GET /rides/ride-1': ride, [COST]: aCost({ credits: 1 }), ...api },
  });

const timesShown = () => screen.getAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children);

it('a ride shows its pickup and its expected drop-off', async () => {
  await open(WEDNESDAYS);

  expect(timesShown()).toEqual(['07:30', '07:45']);
});

it('a cancelled ride expects no drop-off', async () => {
  await open({ ...WEDNESDAYS, status: 'cancelled', cancelReason: 'parentChoice' });

  expect(timesShown()).toEqual(['07:30']);
});

it('a completed ride shows the times at which its stops were made', async () => {
  const [home, school] = IN_HALF_AN_HOUR.stops;
  const stops = [
    { ...home, doneAt: '2027-03-15T07:33:00.000Z' },
    { ...school, doneAt: '2027-03-15T07:51:00.000Z' },
  ];

  await open({ ...IN_HALF_AN_HOUR, status: 'completed', stops }, {}, '2027-03-15T08:00:00Z');

  expect(timesShown()).toEqual(['07:33', '07:51']);
});

it('a ride says until when it is free to change', async () => {
  await open(WEDNESDAYS);

  expect(screen.getByText('Free to change until 06:30 on Wed 17 Mar')).toBeOnTheScreen();
});

it('a ride with no driver yet says when the search starts', async () => {
  await open(WEDNESDAYS);

  expect(screen.getByText("We'll look for a driver at 07:00")).toBeOnTheScreen();
});

it('a moved ride can be put back', async () => {
  const { server } = await open(
    rideOn('2027-03-18', '10:00', { movedFrom: WEDNESDAYS.scheduledAt }),
  );

  await tap('Put back');

  expect(server.sent('POST /rides/ride-1/reschedule')).toEqual([
    { date: '2027-03-17', time: '07:30' },
  ]);
});

it('putting back the ride home of a child at school to another day warns first', async () => {
  const { server } = await open(MOVED_TO_TODAY, { [COST]: aCost({ strandsChild: true }) });

  await tap('Put back');

  expect(screen.getByText('Your child will have no ride home')).toBeOnTheScreen();
  expect(server.sent('POST /rides/ride-1/reschedule')).toEqual([]);
});

describe('when the check for a child at school fails', () => {
  it("the ride can't be put back to another day", async () => {
    await open(MOVED_TO_TODAY, { [COST]: UNREACHABLE });

    await tap('Put back');

    expect(screen.getByRole('button', { name: 'Put the ride back' })).toBeDisabled();
  });

  it('Retry brings the warning', async () => {
    const { server } = await open(MOVED_TO_TODAY, { [COST]: UNREACHABLE });
    await tap('Put back');
    server.reply({ [COST]: aCost({ strandsChild: true }) });

    await tap('Retry');

    expect(screen.getByText('Your child will have no ride home')).toBeOnTheScreen();
  });
});

it("a ride can't be put back to a time that is now too near", async () => {
  await open(rideOn('2027-03-18', '10:00', { movedFrom: IN_HALF_AN_HOUR.scheduledAt }));

  expect(screen.queryByRole('button', { name: 'Put back' })).toBeNull();
});

it('Reschedule goes once the deadline passes', async () => {
  await open(rideOn('2027-03-15', '08:00'), {}, '2027-03-15T06:59:55Z');
  expect(screen.getByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();

  await wait(11_000);

  expect(screen.queryByRole('button', { name: 'Reschedule' })).toBeNull();
});

it('inside 60 minutes it gives the rule, and the cost of cancelling', async () => {
  await open(IN_HALF_AN_HOUR);

  expect(screen.getByText(/last 60 minutes.* Cancelling now costs £1\.44\./)).toBeOnTheScreen();
});

it('inside 60 minutes it offers a quick ride between the same places', async () => {
  const { currentRoute } = await open(IN_HALF_AN_HOUR);

  await tap('Book a quick ride');

  expect(currentRoute()).toEqual({
    name: 'QuickRide',
    params: { childId: 'child-1', placeIds: [HOME.id, SCHOOL.id] },
  });
});

it('one tap tells the driver that the child is running late', async () => {
  const driven = { status: 'assigned', driverId: 'driver-1', driver: aDriverCard() };
  const { server } = await open({ ...IN_HALF_AN_HOUR, ...driven });

  await tap("Tell Sam we're running late");

  expect(server.sent('POST /rides/ride-1/running-late')).toHaveLength(1);
});

it('the cost is given in words before anything is cancelled', async () => {
  const { server } = await open(WEDNESDAYS);

  await tap('Cancel ride');

  expect(screen.getByText('Free, and you get 1 credit back')).toBeOnTheScreen();
  expect(server.sent(CANCEL)).toEqual([]);
});

it('a cost that has changed is asked about again', async () => {
  const { server } = await open(WEDNESDAYS, { [CANCEL]: refusal(409, 'costChanged', 'Changed.') });
  await tap('Cancel ride');
  server.reply({ [COST]: aCost({ feeMinor: 144 }) });

  await tap('Cancel the ride');
  await tap('Cancel for £1.44');

  expect(server.sent(CANCEL)).toEqual([{ expectedFeeMinor: 0 }, { expectedFeeMinor: 144 }]);
});

it("a cost that is out of date and can't be read again holds the cancellation", async () => {
  const { server } = await open(WEDNESDAYS, { [CANCEL]: refusal(409, 'costChanged', 'Changed.') });
  await tap('Cancel ride');
  server.reply({ [COST]: UNREACHABLE });

  await tap('Cancel the ride');

  expect(screen.getByRole('button', { name: 'Cancel the ride' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('a cancellation that comes after the pickup says that it failed', async () => {
  const tooLate = refusal(409, 'wrongStatus', 'The child is in the car.');
  const { server } = await open(IN_HALF_AN_HOUR, { [CANCEL]: tooLate });
  await tap('Cancel ride');
  server.reply({ 'GET /rides/ride-1': { ...IN_HALF_AN_HOUR, status: 'onboard' } });

  await tap('Cancel the ride');

  expect(screen.getByRole('alert')).toHaveTextContent(/The child is in the car\./);
});

it('cancelling the ride home of a child at school warns first', async () => {
  await open(rideOn('2027-03-15', '15:00'), { [COST]: aCost({ strandsChild: true }) });

  await tap('Cancel ride');

  expect(screen.getByText('Your child will have no ride home')).toBeOnTheScreen();
});

it("a ride with the child in the car can't be cancelled", async () => {
  await open({ ...IN_HALF_AN_HOUR, status: 'onboard', driver: aDriverCard() });

  expect(screen.queryByRole('button', { name: 'Cancel ride' })).toBeNull();
});

it('an unpaid quick ride leads back to its payment', async () => {
  const unpaid = { type: 'quick', status: 'pendingPayment', packageId: null, orderId: 'order-9' };
  const { currentRoute } = await open({ ...WEDNESDAYS, ...unpaid });

  await tap('Pay now');

  expect(currentRoute()).toEqual({ name: 'Payment', params: { orderId: 'order-9' } });
});

it('a quick ride that was never paid for can be booked again', async () => {
  const lapsed = { type: 'quick', status: 'cancelled', cancelReason: 'unpaid', packageId: null };
  const { currentRoute } = await open({ ...WEDNESDAYS, ...lapsed });

  await tap('Book it again');

  expect(currentRoute().name).toBe('QuickRide');
});
