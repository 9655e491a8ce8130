import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { fakeSockets } from '../../../../test/phone/fake-sockets.ts';
import {
  aChild,
  AREA,
  aUser,
  fakeDevice,
  fakeServer,
  fill,
  listOf,
  refusal,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../test/phone/index.ts';
import { queryClient, useSessionStatus } from '../common/session/session.ts';
import { App } from './app.tsx';
import { connectDevice } from './connect-device.ts';

jest.mock('expo-linking', () => ({ createURL: () => 'homebell://' }));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: jest.requireActual('../../../../test/phone/samples.ts').SMALL_PHONE,
}));
// Two features are enough to try the shell around them.
jest.mock('../navigation/feature-routes.ts', () => ({
  __esModule: true,
  ...jest.requireActual('../features/account/account.routes.ts'),
  ...jest.requireActual('../features/children/children.routes.ts'),
}));

const MAYA = {
  'GET /service': AREA,
  'GET /me': aUser(),
  'GET /children': listOf(aChild()),
  'GET /places': listOf(),
};
const DOWN = Object.fromEntries(Object.keys(MAYA).map((route) => [route, UNREACHABLE]));
const OFFLINE = /No connection/;
const STORING_MS = 2000;

async function launch(replies, token = 'token') {
  const device = fakeDevice();
  await device.tokenStore.save(token);
  const server = fakeServer(replies);
  fakeSockets();
  queryClient.clear();
  useSessionStatus.setState('restoring');
  connectDevice(device);
  render(<App device={device} />);
  await wait(STORING_MS);
  return server;
}

async function visitChildrenAndQuit() {
  await launch(MAYA);
  await tap('Children');
  await quit();
}

async function quit() {
  await wait(STORING_MS);
  screen.unmount();
  await wait(60_000);
}

const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

it('a phone with no token starts at sign-in', async () => {
  await launch(MAYA, null);

  expect(screen.getByText('Welcome to Homebell')).toBeOnTheScreen();
});

it('a user who quit before choosing a role is asked for it', async () => {
  await launch({ ...MAYA, 'GET /me': refusal(403, 'wrongRole', 'Choose a role.') });

  expect(screen.getByText('Tell us about you')).toBeOnTheScreen();
});

it('an agent is pointed to the console', async () => {
  await launch({ ...MAYA, 'GET /me': aUser({ role: 'agent' }) });

  expect(screen.getByText(/Open https:\/\/homebell.test\/console/)).toBeOnTheScreen();
});

it('saved screens show under a banner on a second cold start offline', async () => {
  await visitChildrenAndQuit();
  await launch(DOWN);
  await tap('Children');
  await quit();

  await launch(DOWN);
  await tap('Children');

  expect(screen.getByText('Ari')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
});

it('the banner goes by itself once the server answers again', async () => {
  const server = await launch(DOWN);
  await screen.findByText(OFFLINE);

  server.reply(MAYA);
  await wait(5000);

  expect(screen.queryByText(OFFLINE)).toBeNull();
});

it('a reply that crashed a screen is read afresh after Retry', async () => {
  const reactsReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = await launch({ ...MAYA, 'GET /me': aUser({ name: null }) });
  reactsReport.mockRestore();
  server.reply(MAYA);

  await tap('Retry');

  expect(await screen.findByText(aUser().name)).toBeOnTheScreen();
});

it('an app that is reopened in a process that never ended counts as in front', async () => {
  focusManager.setFocused(false);

  await launch(MAYA);

  expect(focusManager.isFocused()).toBe(true);
});

it('a token that the server has dropped leaves no name or draft on the phone', async () => {
  await launch(MAYA);
  await tap('Children');
  await tap('Add another child');
  await fill('Name', 'Bea');
  await quit();
  expect(await storedText()).toMatch(/Bea/);

  await launch({ ...MAYA, 'GET /me': refusal(401, 'signedOut', 'Sign in.') });

  expect(screen.getByText('Welcome to Homebell')).toBeOnTheScreen();
  expect(await storedText()).not.toMatch(/Maya|Ari|Bea/);
});
