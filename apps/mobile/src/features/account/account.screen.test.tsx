import { screen } from '@testing-library/react-native';
import {
  aUser,
  DRIVER_USER,
  renderScreen,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { useChatOutbox } from '../chat/chat-outbox.ts';
import { useUnconfirmed } from '../checkout/purchases.ts';
import { useSosOutbox } from '../sos/sos-outbox.ts';
import { useStepLog } from '../streaming/step-log.ts';
import { AccountScreen } from './account.screen.tsx';

it.each([
  ['Maya Evans', 'Profile'],
  ['Children', 'Children'],
  ['Places', 'Places'],
  ['Payments', 'Payments'],
  ['Notification settings', 'NotificationSettings'],
  ['Chat with support', 'SupportChat'],
  ['Delete my account', 'DeleteAccount'],
])('a parent\'s "%s" row opens %s', async (row, name) => {
  const { currentRoute } = await renderScreen(AccountScreen);

  await tap(row);

  expect(currentRoute()).toEqual({ name });
});

it('a driver has documents in place of children', async () => {
  await renderScreen(AccountScreen, { user: DRIVER_USER });

  expect(screen.getByText('Documents and vehicle')).toBeOnTheScreen();
  expect(screen.queryByText('Children')).toBeNull();
});

it('a pending deletion says how long the account can be kept', async () => {
  const user = aUser({ deletionRequestedAt: '2027-03-12T10:00:00.000Z' });

  await renderScreen(AccountScreen, { user });

  expect(screen.getByText(/keep it until 10:00 on Fri 26 Mar/)).toBeOnTheScreen();
});

it('signing out forgets the token', async () => {
  const { device } = await renderScreen(AccountScreen, { api: { 'POST /auth/sign-out': {} } });
  await tap('Sign out');

  await tap('Sign out');

  expect(await device.tokenStore.read()).toBeNull();
});

it("a sign-out that the server didn't hear leaves the user signed in, with Retry", async () => {
  const api = { 'POST /auth/sign-out': UNREACHABLE };
  const { device } = await renderScreen(AccountScreen, { api });
  await tap('Sign out');

  await tap('Sign out');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await device.tokenStore.read()).toBe('token');
});

it.each([
  ['an SOS', useSosOutbox, { unsent: [{ id: 'sos-1' }] }],
  ['a drop-off', useStepLog, { log: [{ state: 'waiting', step: { kind: 'dropOff' } }] }],
  ['a purchase', useUnconfirmed, { purchases: [{ orderId: 'order-1' }] }],
  ['a message', useChatOutbox, { unsent: [{ text: 'Hello', refusal: null }] }],
])('nobody can sign out while %s waits to be sent', async (_what, outbox, waiting) => {
  outbox.setState(waiting);
  await renderScreen(AccountScreen);

  await tap('Sign out');

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();
});
