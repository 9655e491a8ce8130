import { screen } from '@testing-library/react-native';
import { renderScreen, tap, UNREACHABLE, wait } from '../../../../../test/phone/index.ts';
import { queryClient } from '../../common/session/session.ts';
import { aPackage, familyApi, pick } from '../packages/package.fixtures.ts';
import { ChangeTimesScreen } from './change-times.screen.tsx';

const SAVE = 'PUT /packages/package-1/times';
const PREVIEW = 'POST /packages/package-1/times/preview';
const MORNING = { type: 'schoolAm', time: '07:30' };

const aPreview = (changes?) => ({
  moving: [
    {
      ...MORNING,
      rideId: 'friday',
      date: '2027-03-19',
      newTime: '07:45',
      plannedEndAt: '2027-03-19T08:00:00.000Z',
    },
  ],
  staying: [{ ...MORNING, rideId: 'wednesday', date: '2027-03-17', reason: 'cancelled' }],
  refusal: null,
  ...changes,
});

const open = (bought = aPackage(), api?) =>
  renderScreen(ChangeTimesScreen, {
    params: { packageId: 'package-1' },
    api: { ...familyApi(bought), [PREVIEW]: aPreview(), [SAVE]: bought, ...api },
  });

const leaveAt = (device, time) => pick(device, /^To school: pick up at/, time);

it('new times can start next Monday', async () => {
  const { server, device } = await open();

  await tap('Next Monday', 'radio');
  await leaveAt(device, '07:45');
  await tap('Save the new times');

  expect(server.sent(SAVE)).toEqual([
    { fromDate: '2027-03-22', amTime: '07:45', pmTime: '15:00', dayTimes: [] },
  ]);
});

it('the preview shows the rides that will move', async () => {
  const { device } = await open();

  await leaveAt(device, '07:45');

  expect(screen.getByLabelText('From 07:30 to 07:45, arrives 08:00')).toBeOnTheScreen();
});

it("the preview says why a ride won't move", async () => {
  const { device } = await open();

  await leaveAt(device, '07:45');

  expect(screen.getByText('To school · Cancelled')).toBeOnTheScreen();
});

it('a clash holds up the whole change', async () => {
  const refusal = { code: 'clash', message: 'Ari already has a ride to Swimming.' };
  const { device } = await open(aPackage(), { [PREVIEW]: aPreview({ refusal }) });

  await leaveAt(device, '07:45');

  expect(screen.getByText(refusal.message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save the new times' })).toBeDisabled();
});

it('one weekday can be given an arrival of its own', async () => {
  const { server, device } = await open();

  await tap('Different on some days');
  await tap('Arrive by', 'radio');
  await pick(device, /^Friday, to school/, '08:00');
  await tap('Save the new times');

  expect(server.sent(SAVE)[0].dayTimes).toEqual([
    { weekday: 5, amTime: '07:40', amArriveBy: '08:00' },
  ]);
});

it('a weekday can go back to the usual times', async () => {
  const { server } = await open(aPackage({ dayTimes: [{ weekday: 3, pmTime: '13:15' }] }));

  await tap('Different on Wed');
  await tap('Use the usual times on Wednesday');
  await tap('Save the new times');

  expect(server.sent(SAVE)[0].dayTimes).toEqual([]);
});

it('changing the afternoon leaves the pickup agreed for the morning alone', async () => {
  const agreed = { amTime: '08:05', amArriveBy: '08:40' };
  const { server, device } = await open(aPackage(agreed));

  await pick(device, /^Back home: pick up at/, '15:30');
  await tap('Save the new times');

  expect(server.sent(SAVE)).toMatchObject([{ ...agreed, pmTime: '15:30' }]);
});

it('a date alone is nothing to save', async () => {
  await open();

  await tap('Next Monday', 'radio');

  expect(screen.getByRole('button', { name: 'Save the new times' })).toBeDisabled();
});

it("a preview that is out of date and can't be read again holds the save", async () => {
  const { server, device } = await open();
  await leaveAt(device, '07:45');
  server.reply({ [PREVIEW]: UNREACHABLE });

  void queryClient.invalidateQueries();
  await wait();

  expect(screen.getByRole('button', { name: 'Save the new times' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('a save that fails offline shows one error', async () => {
  const { server, device } = await open();
  await leaveAt(device, '07:45');
  server.reply({ [SAVE]: UNREACHABLE, [PREVIEW]: UNREACHABLE });

  await tap('Save the new times');
  await wait(2000);

  expect(screen.getAllByRole('alert')).toHaveLength(1);
});

describe('with a change planned from next Monday', () => {
  const planned = { fromDate: '2027-03-22', amTime: '07:45', pmTime: '15:00' };
  const bought = aPackage({ amTime: '07:45', timetable: [planned, ...aPackage().timetable] });

  it('an earlier start says that it replaces that change', async () => {
    await open(bought);

    await tap('Today', 'radio');

    expect(screen.getByText('This replaces the change planned from Mon 22 Mar.')).toBeOnTheScreen();
  });

  it('an earlier start alone brings its times forward', async () => {
    const { server } = await open(bought);

    await tap('Today', 'radio');
    await tap('Save the new times');

    expect(server.sent(SAVE)).toMatchObject([{ fromDate: '2027-03-15', amTime: '07:45' }]);
  });

  it("a later start says that it doesn't postpone that change", async () => {
    const { device } = await open(bought);

    await pick(device, 'Another date', '2027-03-29', 'radio');

    expect(screen.getByText(/from Mon 22 Mar still goes ahead/)).toBeOnTheScreen();
  });
});

it("a cancelled package's times can't be changed", async () => {
  await open(aPackage({ status: 'cancelled', renews: false }));

  expect(screen.getByRole('heading')).toHaveTextContent('This package has ended');
});
