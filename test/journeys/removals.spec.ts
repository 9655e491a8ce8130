import { bookQuickRide } from '../harness/orders.ts';
import { buyPackage } from '../harness/packages.ts';
import { addFamily, itemsOf } from '../harness/people.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

async function tryToDeleteAri(phone) {
  await phone.getByRole('tab', { name: 'Account' }).click();
  await tap(phone, 'Children');
  await phone.getByRole('button', { name: 'Ari Evans' }).click();
  await tap(phone, 'Delete child');
  await tap(phone.getByRole('dialog'), 'Delete child');
}

test('a child is deleted only once their rides are cancelled', async ({ server, openApp }) => {
  const family = await addFamily(server);
  await bookQuickRide(family, { when: { date: server.day(0), time: '16:00' } });
  const phone = await openApp(family.parent);

  await tryToDeleteAri(phone);
  await expect(phone.getByText('Ari has rides coming up')).toBeVisible();
  await tap(phone, 'See the rides');
  await phone.getByRole('button', { name: /^16:00, Ari/ }).click();
  await tap(phone, 'Cancel ride');
  await tap(phone, 'Cancel the ride');
  await expect(phone.getByText('It was cancelled free of charge')).toBeVisible();
  await phone.goto('/');
  await tryToDeleteAri(phone);

  await expect.poll(() => itemsOf(family.parent.get('/children'))).toEqual([]);
});

test('a deleted account waits 14 days, and then the phone is signed out', async ({
  server,
  openApp,
}) => {
  const family = await addFamily(server);
  await buyPackage(family, { startDate: server.day(0) });
  const phone = await openApp(family.parent, { path: '/account' });

  await tap(phone, 'Delete my account');
  await expect(phone.getByText('6 rides are cancelled')).toBeVisible();
  await tap(phone, 'Delete my account');
  await tap(phone, 'Delete the account');
  await expect(phone.getByText('It will be erased at')).toBeVisible();
  expect(await itemsOf(family.parent.get('/rides?phase=open'))).toEqual([]);

  await server.moveClockBy({ days: 15 });

  await expect(phone.getByRole('textbox', { name: /number/i })).toBeVisible();
});
