import { addParent, itemsOf } from '../harness/people.ts';
import { expect, test } from './harness/journey.ts';
import { answerPicker, tap } from './harness/phone.ts';
import { signUp } from './harness/sign-in.ts';

async function enterAri(phone, server) {
  await tap(phone, 'Add a child');
  await phone.getByLabel('Name', { exact: true }).fill('Ari');
  await tap(phone, 'Date of birth: Choose a date');
  await answerPicker(phone, server.day(-3000));
}

const rowOfAri = (phone) => phone.getByRole('button', { name: /^Ari 8 years old/ });

test('check 1: a new parent signs up and adds Ari, who can be chosen in Package Setup', async ({
  server,
  openApp,
}) => {
  const phone = await openApp();
  await signUp(phone, 'parent', 'Maya Evans');

  await enterAri(phone, server);
  await tap(phone, 'Save');

  await expect(rowOfAri(phone)).toBeVisible();
  await tap(phone, 'Set up school rides');
  await phone.getByRole('radio', { name: 'Ari' }).click();
  await expect(phone.getByRole('radio', { name: 'Ari' })).toBeChecked();
});

test('a half-entered child survives a restart', async ({ server, openApp }) => {
  const phone = await openApp(await addParent(server), { path: '/account' });
  await tap(phone, 'Children');
  await enterAri(phone, server);

  await phone.goto('/account');
  await tap(phone, 'Children');
  await tap(phone, 'Add a child');

  await expect(phone.getByLabel('Name', { exact: true })).toHaveValue('Ari');
});

test('a retry after a lost reply makes no second child', async ({ server, openApp }) => {
  const parent = await addParent(server);
  const phone = await openApp(parent, { path: '/account' });
  await tap(phone, 'Children');
  await enterAri(phone, server);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await phone.route(`${server.url}/children`, loseReply, { times: 1 });
  await tap(phone, 'Save');

  await tap(phone, 'Retry');

  await expect(rowOfAri(phone)).toBeVisible();
  expect(await itemsOf(parent.get('/children'))).toHaveLength(1);
});
