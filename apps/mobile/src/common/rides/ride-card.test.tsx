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
