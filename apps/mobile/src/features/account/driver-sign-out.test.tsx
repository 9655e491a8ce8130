import { screen } from '@testing-library/react-native';
import { refusal, tap } from '../../../../../test/phone/index.ts';
import { aDrivenRide, aDriver, renderForDriver } from '../streaming/streaming.fixtures.tsx';
import { SignOutRow } from './sign-out-row.tsx';

async function signOut(onlineReply) {
  const api = { 'PUT /driver/online': onlineReply, 'POST /auth/sign-out': {} };
  const app = await renderForDriver(SignOutRow, { api });
  await tap('Sign out');
  await tap('Sign out');
  return app;
}

it('a driver who signs out goes offline', async () => {
  const { server } = await signOut(aDriver());

  expect(server.sent('PUT /driver/online')).toEqual([{ online: false }]);
});

it('a driver who has sent no documents can sign out', async () => {
  const { device } = await signOut(refusal(404, 'notFound', "We couldn't find that driver."));

  expect(await device.tokenStore.read()).toBeNull();
});

it("a driver can't sign out during a ride", async () => {
  await renderForDriver(SignOutRow, { ride: aDrivenRide('onboard') });

  await tap('Sign out');

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();
});
