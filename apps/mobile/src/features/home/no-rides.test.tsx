import { screen } from '@testing-library/react-native';
import { aRide, fakeDevice, listOf, renderScreen, wait } from '../../../../../test/phone/index.ts';
import { NoRides } from './no-rides.tsx';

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
  await openWith(aRide({ scheduledAt: '2027-03-17T07:30:00.000Z' }));

  expect(screen.getByText('Turn on alerts')).toBeOnTheScreen();
});
