import { screen } from '@testing-library/react-native';
import { aChild, listOf, renderScreen, tap } from '../../../../../test/phone/index.ts';
import { aCost, aPackage, familyApi, NOA, pick, rideOn } from '../packages/package.fixtures.ts';
import { DaysOffScreen } from './days-off.screen.tsx';

const HOLIDAY = { id: 'off-1', childIds: [NOA.id], fromDate: '2027-03-29', toDate: '2027-04-09' };
const WEDNESDAYS = [rideOn('2027-03-17', '07:30'), rideOn('2027-03-17', '15:00')];

const open = (api?, params?) =>
  renderScreen(DaysOffScreen, {
    params,
    api: {
      ...familyApi(),
      'GET /children': listOf(aChild(), NOA),
      'GET /days-off': listOf(HOLIDAY),
      'POST /days-off/preview': aCost({ credits: 2, rides: WEDNESDAYS }),
      'POST /days-off': HOLIDAY,
      ...api,
    },
  });

async function removeHoliday(outcome, api?) {
  const removal = { ridesRebooked: 0, ridesNotRebooked: 0, renewablePackageIds: [], ...outcome };
  await open({ 'DELETE /days-off/off-1': removal, ...api });
  await tap('Remove Mon 29 Mar to Fri 9 Apr');
  await tap('Remove the days off');
}

it('the rides and their cost are previewed before anything is cancelled', async () => {
  const { server } = await open({}, { date: '2027-03-17' });

  await tap('Add days off');

  expect(await screen.findByText('2 rides · Wed 17 Mar')).toBeOnTheScreen();
  expect(screen.getByText('Free, and you get 2 credits back')).toBeOnTheScreen();
  expect(server.sent('POST /days-off')).toEqual([]);
});

it('confirming saves the chosen child and dates, at the fee that was shown', async () => {
  const { server, device } = await open();
  await tap('Ari', 'checkbox');
  await pick(device, /^First day off/, '2027-03-17');
  await pick(device, /^Last day off/, '2027-03-18');

  await tap('Add days off');
  await tap('Cancel 2 rides');

  expect(server.sent('POST /days-off')).toMatchObject([
    { childIds: ['child-1'], fromDate: '2027-03-17', toDate: '2027-03-18', expectedFeeMinor: 0 },
  ]);
});

it('Schedule then opens on the first day off', async () => {
  const { currentRoute } = await open({}, { date: '2027-03-17' });
  await tap('Add days off');

  await tap('Cancel 2 rides');

  expect(currentRoute()).toEqual({ name: 'Schedule', params: { date: '2027-03-17' } });
});

it('the last day is never left before the first', async () => {
  const { device } = await open({}, { date: '2027-03-17' });

  await pick(device, /^First day off/, '2027-03-19');

  expect(screen.getByRole('button', { name: 'Last day off: Fri 19 Mar' })).toBeOnTheScreen();
});

it('days off need a first day', async () => {
  await open();

  await tap('Add days off');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the first day.');
});

it('taking today off warns when a child is already at school', async () => {
  await open({ 'POST /days-off/preview': aCost({ strandsChild: true }) }, { date: '2027-03-15' });

  await tap('Add days off');

  expect(await screen.findByText('Your child will have no ride home')).toBeOnTheScreen();
});

it('days off that run into next year name their years', async () => {
  await open({ 'GET /days-off': listOf({ ...HOLIDAY, toDate: '2028-03-01' }) });

  expect(await screen.findByText('29 Mar 2027 to 1 Mar 2028')).toBeOnTheScreen();
});

it("removing days off says how many rides came back, and how many didn't", async () => {
  await removeHoliday({ ridesRebooked: 3, ridesNotRebooked: 1 });

  expect(screen.getByText(/^3 rides are booked again\. 1 ride couldn't be/)).toBeOnTheScreen();
});

it('removing days off offers to renew a period that was skipped for them', async () => {
  const renewalProblem = { ...aPackage().nextRenewal, kind: 'skipped', declineReason: null };

  await removeHoliday(
    { renewablePackageIds: ['package-1'] },
    { 'GET /packages': listOf(aPackage({ renewalProblem })) },
  );

  expect(await screen.findByRole('button', { name: 'Renew now for £43.20' })).toBeOnTheScreen();
});
