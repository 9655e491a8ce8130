import { addChild, addParent } from '../harness/people.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

/** Reads Children, then starts the app afresh with the server out of reach, and reads it again. */
async function restartOffline(server, openApp) {
  const parent = await addParent(server);
  await addChild(parent, { name: 'Ari' });
  const phone = await openApp(parent, { path: '/account' });
  await tap(phone, 'Children');
  await phone.waitForFunction(() => localStorage.getItem('replies')?.includes('"Ari"'));

  await phone.route(`${server.url}/**`, (route) => route.abort());
  await phone.goto('/account');
  await tap(phone, 'Children');
  return { parent, phone };
}

test('a cold start offline shows saved screens under a banner', async ({ server, openApp }) => {
  const { phone } = await restartOffline(server, openApp);

  await expect(phone.getByRole('button', { name: 'Ari' })).toBeVisible();
  await expect(phone.getByText('No connection').last()).toBeVisible();
});

test('the app catches up by itself when the server is back', async ({ server, openApp }) => {
  const { parent, phone } = await restartOffline(server, openApp);
  await expect(phone.getByText('No connection').last()).toBeVisible();
  await addChild(parent, { name: 'Bea' });

  await phone.unrouteAll();

  await expect(phone.getByRole('button', { name: 'Bea' })).toBeVisible();
  await expect(phone.getByText('No connection')).toHaveCount(0);
});
