import { screen } from '@testing-library/react-native';
import { aRide, listOf, renderScreen, tap, UNREACHABLE } from '../../../../../test/phone/index.ts';
import { MakeUpRideScreen } from './make-up-ride.screen.tsx';
import { aPackage, familyApi, pick, rideOn } from './package.fixtures.ts';

const BOOK = 'POST /packages/package-1/make-up-rides';

async function openOnThursday(api?, type?) {
  const opened = await renderScreen(MakeUpRideScreen, {
    params: { packageId: 'package-1', type },
    api: { ...familyApi(aPackage({ ridesBooked: 5, credits: 1 })), [BOOK]: aRide(), ...api },
  });
  await pick(opened.device, /^Date:/, '2027-03-18');
  return opened;
}

it('a credit books a ride in either direction', async () => {
  const { server } = await openOnThursday();

  await tap('Back home', 'radio');
  await tap('Book with 1 credit');

  expect(server.sent(BOOK)).toEqual([
    { id: expect.any(String), type: 'schoolPm', date: '2027-03-18', time: '15:00' },
  ]);
});

it("Schedule opens on the make-up ride's day", async () => {
  const { currentRoute } = await openOnThursday();

  await tap('Book with 1 credit');

  expect(currentRoute()).toEqual({ name: 'Schedule', params: { date: '2027-03-18' } });
});

it('making up for a ride home starts as a ride home', async () => {
  await openOnThursday({}, 'schoolPm');

  expect(screen.getByRole('radio', { name: 'Back home' })).toBeChecked();
});

it('it starts from the times in force, and not from a change that is still to come', async () => {
  const planned = { fromDate: '2027-04-12', amTime: '08:15', pmTime: '15:00' };
  const timetable = [planned, ...aPackage().timetable];
  const bought = aPackage({ credits: 1, amTime: '08:15', timetable });

  await openOnThursday({ 'GET /packages/package-1': bought });

  expect(screen.getByRole('button', { name: 'Time: pick up at 07:30' })).toBeOnTheScreen();
});

it('a retried booking is the same booking', async () => {
  const { server } = await openOnThursday({ [BOOK]: UNREACHABLE });
  await tap('Book with 1 credit');
  const [first] = server.sent(BOOK);

  await tap('Retry');

  expect(server.sent(BOOK)).toEqual([first, first]);
});

it("a make-up ride can't overlap another of the child's rides", async () => {
  await openOnThursday({ 'GET /rides': listOf(rideOn('2027-03-18', '07:35')) });

  expect(screen.getByText(/^Ari already has a ride to Oakfield Primary/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book with 1 credit' })).toBeNull();
});

it('nothing can be booked without a credit', async () => {
  await openOnThursday({ 'GET /packages/package-1': aPackage() });

  expect(screen.getByRole('button', { name: 'Book with 1 credit' })).toBeDisabled();
});
