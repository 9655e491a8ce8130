import { screen } from '@testing-library/react-native';
import { aRide, renderScreen, tap } from '../../../../../test/phone/index.ts';
import { RideCard } from './ride-card.tsx';

it.each([
  ['now', 'Searching', '2027-03-15T06:59:00.000Z'],
  ['later', 'Ride', '2027-03-15T16:00:00.000Z'],
])('a quick ride for %s that has no driver yet opens %s', async (_, name, scheduledAt) => {
  const ride = aRide({ type: 'quick', status: 'searching', scheduledAt });
  const { currentRoute } = await renderScreen(() => <RideCard ride={ride} />);

  await tap(/Ari/);

  expect(currentRoute().name).toBe(name);
});

it('a finished ride gives the time of its drop-off', async () => {
  const [home, school] = aRide().stops;
  const stops = [home, { ...school, doneAt: '2027-03-15T07:42:00.000Z' }];

  await renderScreen(() => <RideCard ride={aRide({ status: 'completed', stops })} />);

  expect(screen.getByText('Dropped off at 07:42')).toBeOnTheScreen();
});
