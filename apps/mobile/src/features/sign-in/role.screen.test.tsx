import { screen } from '@testing-library/react-native';
import { DRIVER_USER, fill, renderScreen, tap } from '../../../../../test/phone/index.ts';
import { RoleScreen } from './role.screen.tsx';

it('a newcomer signs up with a role and a name', async () => {
  const { server } = await renderScreen(RoleScreen, { api: { 'POST /me': DRIVER_USER } });
  await tap("I'm a driver", 'radio');
  await fill('Your name', 'Sam Okafor');

  await tap('Continue');

  expect(server.sent('POST /me')).toEqual([{ role: 'driver', name: 'Sam Okafor' }]);
});

it('no role is chosen for the newcomer', async () => {
  await renderScreen(RoleScreen);
  await fill('Your name', 'Sam Okafor');

  await tap('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose one to continue.');
});
