import { tap } from './phone.ts';

/** From the first screen. Gives the code that the phone is texted. */
export async function askForCode(phone, number) {
  await phone.getByLabel('Mobile number').fill(number);
  await tap(phone, 'Continue');
  const [code] = (await phone.getByTestId('sms').innerText()).match(/\d{6}/);
  return code;
}

export async function signUp(phone, role, name) {
  const code = await askForCode(phone, '07400 654321');
  await phone.getByLabel('Code').first().pressSequentially(code);
  await phone.getByRole('radio', { name: `I'm a ${role}` }).click();
  await phone.getByLabel('Your name').fill(name);
  await tap(phone, 'Continue');
}
