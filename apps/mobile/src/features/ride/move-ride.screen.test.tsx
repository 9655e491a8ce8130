import { screen } from '@testing-library/react-native';
import {
  listOf,
  refusal,
  renderScreen,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { aCost, familyApi, pick, rideOn } from '../packages/package.fixtures.ts';
import { MoveRideScreen } from './move-ride.screen.tsx';

const MOVE = 'POST /rides/ride-1/reschedule';
const RIDE_HOME = rideOn('2027-03-17', '15:00');
const RIDE_TO_SCHOOL = rideOn('2027-03-17', '07:30', { id: 'ride-0' });

const open = (ride = RIDE_HOME, api?) =>
  renderScreen(MoveRideScreen, {
    now: '2027-03-15T06:59:30Z',
    params: { rideId: 'ride-1' },
    api: {
      ...familyApi(),
      'GET /rides/ride-1': ride,
      'GET /rides': listOf(RIDE_TO_SCHOOL, ride),
      [MOVE]: ride,
      ...api,
    },
  });

it.each([
  ['15 minutes earlier', '14:45'],
  ['15 minutes later', '15:15'],
  ['30 minutes later', '15:30'],
])('the shortcut for %s moves a 15:00 ride to %s', async (shortcut, time) => {
  const { server } = await open();

  await tap(`${shortcut}, ${time}`);
  await tap(`Move to ${time}`);

  expect(server.sent(MOVE)).toEqual([{ date: '2027-03-17', time }]);
});

it('a shortcut to a time within 60 minutes is not offered', async () => {
  await open(rideOn('2027-03-15', '08:10'));

  expect(await screen.findByRole('button', { name: /^15 minutes earlier/ })).toBeDisabled();
});

it('an arrival moves the ride to the proposed pickup', async () => {
  const { server, device } = await open();

  await pick(device, 'Time: arrive by', '16:30');
  await tap('Move to 16:10');

  expect(server.sent(MOVE)).toEqual([{ date: '2027-03-17', time: '16:10', arriveBy: '16:30' }]);
});

it('on another day, an agreed arrival gets a pickup proposed for that day', async () => {
  const { device } = await open({ ...RIDE_HOME, arriveBy: '15:30' });

  await pick(device, /^Date:/, '2027-03-18');

  expect(screen.getByRole('button', { name: 'Move to Thu 18 Mar at 15:10' })).toBeEnabled();
});

it("the date picker offers only what is left of the package's dates", async () => {
  const { device } = await open();

  await tap(/^Date:/);

  expect(device.pickers.date.mock.lastCall[0]).toMatchObject({
    min: '2027-03-15',
    max: '2027-03-21',
  });
});

it("today's time picker starts 60 minutes from now", async () => {
  const { device } = await open(rideOn('2027-03-15', '15:00'));

  await tap(/^Time: pick up at/);

  expect(device.pickers.time.mock.lastCall[0]).toMatchObject({ min: '08:00', max: '21:00' });
});

it("the ride home can't move to before the ride to school", async () => {
  const { device } = await open();

  await pick(device, /^Time: pick up at/, '06:30');

  expect(screen.getByText(/^The ride home must come after the ride to school/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Move/ })).toBeNull();
});

it('a clash offers the nearest time that works', async () => {
  const { server, device } = await open();
  await pick(device, /^Time: pick up at/, '07:40');

  await tap('Use 07:45');
  await tap('Move to 07:45');

  expect(server.sent(MOVE)).toEqual([{ date: '2027-03-17', time: '07:45' }]);
});

it("moving today's ride home to another day warns when the child is at school", async () => {
  const { device } = await open(rideOn('2027-03-15', '15:00'), {
    'GET /rides/ride-1/cancellation': aCost({ strandsChild: true }),
  });

  await pick(device, /^Date:/, '2027-03-16');

  expect(screen.getByText('Your child will have no ride home')).toBeOnTheScreen();
});

describe('when the check for a child at school fails', () => {
  const CHECK = 'GET /rides/ride-1/cancellation';

  async function chooseTomorrow() {
    const opened = await open(rideOn('2027-03-15', '15:00'), { [CHECK]: UNREACHABLE });
    await pick(opened.device, /^Date:/, '2027-03-16');
    return opened;
  }

  it("today's ride can't move to another day", async () => {
    await chooseTomorrow();

    expect(screen.getByRole('button', { name: /^Move to/ })).toBeDisabled();
  });

  it('Retry brings the warning', async () => {
    const { server } = await chooseTomorrow();
    server.reply({ [CHECK]: aCost({ strandsChild: true }) });

    await tap('Retry');

    expect(screen.getByText('Your child will have no ride home')).toBeOnTheScreen();
  });
});

it("the server's refusal is shown, and the choice is kept", async () => {
  await open(RIDE_HOME, { [MOVE]: refusal(409, 'clash', 'Ari already has a ride then.') });

  await tap(/^15 minutes later/);
  await tap('Move to 15:15');

  expect(screen.getByRole('alert')).toHaveTextContent(/Ari already has a ride then\./);
  expect(screen.getByRole('button', { name: 'Move to 15:15' })).toBeEnabled();
});

it('a move that fails offline shows one error', async () => {
  await open(RIDE_HOME, { 'POST /rides/timing': UNREACHABLE, [MOVE]: UNREACHABLE });

  await tap(/^15 minutes later/);
  await tap('Move to 15:15');

  expect(screen.getAllByRole('alert')).toHaveLength(1);
});

it('a ride inside 60 minutes gets the reason in place of the form', async () => {
  await open(rideOn('2027-03-15', '07:30'));

  expect(screen.getByText("It's too late to move this ride")).toBeOnTheScreen();
});
