import { screen } from '@testing-library/react-native';
import { fakeSockets } from '../../../../../test/phone/fake-sockets.ts';
import { renderScreen } from '../../../../../test/phone/index.ts';
import { aLiveRide } from '../live-ride/live-ride.fixtures.ts';
import { LiveCard } from './live-card.tsx';

function open(ride) {
  fakeSockets();
  return renderScreen(() => <LiveCard ride={ride} isFirst />);
}

it('a ride with news of its car is marked as live', async () => {
  await open(aLiveRide());

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it("a ride whose signal is lost isn't marked as live", async () => {
  await open(aLiveRide({ signalLost: true }));

  expect(screen.queryByText('Live')).toBeNull();
});
