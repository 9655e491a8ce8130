import { screen } from '@testing-library/react-native';
import { aRide, fakeDevice, listOf, renderScreen, wait } from '../../../../../test/phone/index.ts';
import { NoRides } from './no-rides.tsx';

const rideAt = (scheduledAt) => aRide({ id: scheduledAt, scheduledAt });

async function openWith(...laterRides) {
  const device = fakeDevice();
  device.push.permission.mockResolvedValue('askable');
  await renderScreen(NoRides, { device, api: { 'GET /rides': listOf(...laterRides) } });
  await wait();
}

it("a family with nothing booked isn't asked about alerts yet", async () => {
  await openWith();

  expect(screen.queryByText('Turn on alerts')).toBeNull();
});

it('a family with a ride ahead is asked about alerts', async () => {
  await openWith(rideAt('2027-03-17T07:30Z'));

  expect(screen.getByText('Turn on alerts')).toBeOnTheScreen();
});

it('all the rides of the next day that has any are shown, and none later', async () => {
  await openWith(...['2027-03-17T07:30Z', '2027-03-17T15:00Z', '2027-03-19T07:45Z'].map(rideAt));

  const times = screen.getAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children);
  expect(times).toEqual(['07:30', '15:00']);
});
