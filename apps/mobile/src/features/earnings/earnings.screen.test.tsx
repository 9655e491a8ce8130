import { screen } from '@testing-library/react-native';
import { DRIVER_USER, renderScreen, tap, UNREACHABLE } from '../../../../../test/phone/index.ts';
import { anEarning, aWeek } from './earnings.fixtures.ts';
import { EarningsScreen } from './earnings.screen.tsx';

const WEEKS = {
  '2027-03-08': aWeek([], '2027-03-08'),
  '2027-03-15': aWeek([
    anEarning(),
    anEarning({ type: 'schoolPm', scheduledAt: '2027-03-15T15:00:00.000Z' }),
    anEarning({ source: 'lateFee', scheduledAt: '2027-03-16T07:30:00.000Z', amountMinor: 115 }),
  ]),
};

const openEarnings = (reply = ({ params }) => WEEKS[params.date]) =>
  renderScreen(EarningsScreen, {
    user: DRIVER_USER,
    now: '2027-03-17T12:00:00Z',
    api: { 'GET /driver/earnings': reply },
  });

it('the week adds up its rides and late fees', async () => {
  await openEarnings();

  expect(screen.getByText('£12.67')).toBeOnTheScreen();
  expect(screen.getByText('2 rides · 1 late fee')).toBeOnTheScreen();
});

it('it opens on the latest day that earned anything', async () => {
  await openEarnings();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Tuesday, £1.15');
});

it("tapping a day lists that day's rides", async () => {
  await openEarnings();

  await tap('Monday, £11.52', 'radio');

  expect(screen.getAllByText('£5.76')).toHaveLength(2);
});

it('the week before is named by its dates', async () => {
  await openEarnings();

  await tap('The week before');

  expect(screen.getByText('8 Mar to 14 Mar')).toBeOnTheScreen();
});

it('a past week that earned nothing says so', async () => {
  await openEarnings();

  await tap('The week before');

  expect(screen.getByText('Nothing earned that week')).toBeOnTheScreen();
});

it('there is no way past this week', async () => {
  await openEarnings();

  expect(screen.getByRole('button', { name: 'The week after' })).toBeDisabled();
});

it("a week that can't be read offers Retry, and doesn't look empty", async () => {
  await openEarnings(UNREACHABLE);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing earned/)).toBeNull();
});
