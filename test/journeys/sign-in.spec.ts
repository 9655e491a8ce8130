import { addParent } from '../harness/people.ts';
import { expect, test } from './harness/journey.ts';
import { askForCode } from './harness/sign-in.ts';

test('a parent who signs in with a pasted code stays signed in', async ({ server, openApp }) => {
  await addParent(server, { phone: '+447400123456' });
  const phone = await openApp();

  const code = await askForCode(phone, '07400 123456');
  await phone.getByRole('textbox').first().fill(code);
  await expect(phone.getByRole('tab', { name: 'Account' })).toBeVisible();
  await phone.reload();

  await expect(phone.getByRole('tab', { name: 'Account' })).toBeVisible();
});
