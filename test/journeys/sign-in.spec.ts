import { addParent } from '../harness/people.ts';
import { expect, test } from './harness/journey.ts';
import { tap } from './harness/phone.ts';

test('a parent who signs in with a texted code stays signed in', async ({ server, openApp }) => {
  await addParent(server, { phone: '+447400123456' });
  const phone = await openApp();

  await phone.getByRole('textbox').fill('07400 123456');
  await tap(phone, 'Continue');
  const [code] = (await phone.getByTestId('sms').innerText()).match(/\d{6}/);
  await phone.getByRole('textbox').first().fill(code);
  await expect(phone.getByRole('tab', { name: 'Account' })).toBeVisible();
  await phone.reload();

  await expect(phone.getByRole('tab', { name: 'Account' })).toBeVisible();
});
