import { fireEvent, screen } from '@testing-library/react-native';
import {
  aChild,
  listOf,
  renderScreen,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { NOA, rideOn } from '../packages/package.fixtures.ts';
import { HistoryScreen } from './history.screen.tsx';

const ended = (id, date, time) => rideOn(date, time, { id, status: 'completed' });

const open = (rides) =>
  renderScreen(HistoryScreen, {
    api: { 'GET /children': listOf(aChild(), NOA), 'GET /rides': rides },
  });

it("a day's rides share one heading", async () => {
  await open(listOf(ended('a', '2027-03-12', '15:00'), ended('b', '2027-03-12', '07:30')));

  expect(screen.getAllByText('Fri 12 Mar')).toHaveLength(1);
});

it('a ride opens Past Ride', async () => {
  const { currentRoute } = await open(listOf(ended('a', '2027-03-12', '15:00')));

  await tap(/15:00/);

  expect(currentRoute()).toEqual({ name: 'PastRide', params: { rideId: 'a' } });
});

it("choosing a child asks for that child's ended rides up to today", async () => {
  const { server } = await open(listOf());

  await tap('Noa', 'radio');

  expect(server.sent('GET /rides').at(-1)).toEqual({
    phase: 'ended',
    to: '2027-03-15',
    childId: NOA.id,
  });
});

it('the end of the list brings the next page', async () => {
  await open(({ params }) =>
    params.cursor
      ? listOf(ended('b', '2027-03-05', '07:30'))
      : { items: [ended('a', '2027-03-12', '15:00')], nextCursor: 'more' },
  );

  fireEvent(screen.getByText('Fri 12 Mar'), 'endReached');
  await wait();

  expect(screen.getByText('Fri 5 Mar')).toBeVisible();
});

it("a failed read doesn't look like an empty history", async () => {
  await open(UNREACHABLE);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
