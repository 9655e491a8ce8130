import { screen } from '@testing-library/react-native';
import { HOME, renderScreen, SCHOOL, tap, UNREACHABLE } from '../../../../../test/phone/index.ts';
import { planFrom } from './week-plan.ts';
import { WeekTimes } from './week-times.tsx';

const run = {
  homePlaceId: HOME.id,
  schoolPlaceId: SCHOOL.id,
  weekdays: [1],
  fromDate: '2027-03-15',
};
const plan = planFrom({ amTime: '07:30', pmTime: '15:00' });

const openOffline = () =>
  renderScreen(() => <WeekTimes run={run} value={plan} onChange={() => {}} />, {
    api: { 'POST /rides/timing': UNREACHABLE },
  });

it('times that go unanswered share one banner', async () => {
  await openOffline();

  expect(screen.getAllByRole('alert')).toHaveLength(1);
});

it('its Retry asks again for each of them', async () => {
  const { server } = await openOffline();
  server.reply({
    'POST /rides/timing': ({ body }) => ({ pickupTime: body.time, dropOffTime: body.time }),
  });

  await tap('Retry');

  expect(screen.getAllByText(/^Expected drop-off/)).toHaveLength(2);
});
