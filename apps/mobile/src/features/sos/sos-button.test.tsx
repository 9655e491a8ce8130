import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  fakeDevice,
  NOW,
  PENDING,
  renderScreen,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { SosButton } from './sos-button.tsx';
import { SosCourier } from './sos-courier.tsx';
import { useSosOutbox } from './sos-outbox.ts';

const HERE = { lat: 52.2, lng: -1.5 };
const FIX = { ...HERE, takenAtMs: Date.parse(NOW) };

const RideWithSos = () => (
  <>
    <SosButton rideId="ride-1" />
    <SosCourier />
  </>
);

function open({ reply = {}, location = {} } = {}) {
  const device = fakeDevice();
  Object.assign(device.location, location);
  return renderScreen(RideWithSos, { device, api: { 'POST /sos': reply } });
}

async function hold(ms = 2000) {
  const button = screen.getByRole('button', { name: 'SOS' });
  fireEvent(button, 'pressIn');
  await wait(ms);
  fireEvent(button, 'pressOut');
  await wait();
}

/** Keeps only what had reached the disk. */
async function killApp({ unmount }) {
  const onDisk = await AsyncStorage.getItem('sos');
  unmount();
  await useSosOutbox.setState({ unsent: [] });
  await AsyncStorage.setItem('sos', onDisk);
  await useSosOutbox.persist.rehydrate();
}

it('a 2 s hold sends one SOS, with the ride and the position', async () => {
  const { server } = await open({ location: { lastKnown: async () => FIX } });

  await hold();
  await wait(20_000);

  expect(server.sent('POST /sos')).toMatchObject([{ rideId: 'ride-1', ...HERE }]);
});

it('letting go just before 2 s sends nothing', async () => {
  const { server } = await open();

  await hold(1990);
  await wait(1000);

  expect(server.sent('POST /sos')).toEqual([]);
});

it('the dialler opens while the network and the GPS both hang', async () => {
  const { device } = await open({ reply: PENDING, location: { lastKnown: PENDING } });

  await hold();

  expect(device.call.mock.calls).toEqual([['999']]);
});

it('the SOS screen is waiting behind the call', async () => {
  const { server, currentRoute } = await open();

  await hold();

  const [{ id }] = server.sent('POST /sos');
  expect(currentRoute()).toEqual({ name: 'Sos', params: { rideId: 'ride-1', sosId: id } });
});

it('a tap, which is all that a screen reader gives, opens the SOS screen', async () => {
  const { currentRoute } = await open();

  await tap('SOS');

  expect(currentRoute()).toEqual({ name: 'Sos', params: { rideId: 'ride-1' } });
});

it('with no position to hand it goes at once, and the position follows under the same id', async () => {
  const current = () => new Promise((resolve) => setTimeout(resolve, 3000, FIX));
  const { server } = await open({ location: { current } });
  await hold();
  const [first] = server.sent('POST /sos');

  await wait(3000);

  expect(server.sent('POST /sos')).toEqual([first, { ...first, ...HERE }]);
});

it('an SOS that failed is tried again until the server has it', async () => {
  const { server } = await open({ reply: UNREACHABLE });
  await hold();
  const [first] = server.sent('POST /sos');

  server.reply({ 'POST /sos': {} });
  await wait(5000);
  await wait(20_000);

  expect(server.sent('POST /sos')).toEqual([first, first]);
});

it('an SOS pressed offline survives a restart, and is then sent once', async () => {
  const offline = await open({ reply: UNREACHABLE, location: { lastKnown: async () => FIX } });
  await hold();
  await killApp(offline);

  const { server } = await open();
  await wait(20_000);

  expect(server.sent('POST /sos')).toEqual([offline.server.sent('POST /sos')[0]]);
});
