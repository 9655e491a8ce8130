import { screen } from '@testing-library/react-native';
import { fill, PENDING, renderScreen, tap, UNREACHABLE } from '../../../../../test/phone/index.ts';
import { PhoneScreen } from './phone.screen.tsx';

async function continueWith(typed, api = { 'POST /auth/otp': {} }) {
  const phone = await renderScreen(PhoneScreen, { api });
  await fill('Mobile number', typed);
  await tap('Continue');
  return phone;
}

it.each(['07400 123456', '+44 7400 123456', '+44 (0)7400-123456'])(
  '"%s" is the number +447400123456',
  async (typed) => {
    const { currentRoute } = await continueWith(typed);

    expect(currentRoute()).toEqual({ name: 'Code', params: { phone: '+447400123456' } });
  },
);

it('no code is sent to an impossible number', async () => {
  const { server } = await continueWith('0740');

  expect(screen.getByRole('alert')).toHaveTextContent(/doesn't look like a phone number/);
  expect(server.sent('POST /auth/otp')).toEqual([]);
});

it('the button spins while the server is slow', async () => {
  await continueWith('07400 123456', { 'POST /auth/otp': PENDING });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeBusy();
});

it('a number typed while the server was unreachable can be sent again', async () => {
  const down = { 'GET /service': UNREACHABLE, 'POST /auth/otp': UNREACHABLE };
  const { server, currentRoute } = await continueWith('07400 123456', down);
  server.reply({ 'POST /auth/otp': {} });

  await tap('Retry');

  expect(currentRoute()).toEqual({ name: 'Code', params: { phone: '07400 123456' } });
});
