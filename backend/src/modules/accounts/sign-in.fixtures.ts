import { bodyOf } from '../../../../test/harness/people.ts';

export const PHONE = '+447400123456';

/** Asks for a code, and reads it from the SMS. */
export async function askForCode(server, phone = PHONE) {
  await bodyOf(server.stranger.post('/auth/otp', { phone }));
  return server.sms.messages.at(-1).text.match(/\d{6}/)[0];
}

export const answerCode = (server, code, phone = PHONE) =>
  server.stranger.post('/auth/verify', { phone, code });

export async function signIn(server, phone = PHONE) {
  return bodyOf(answerCode(server, await askForCode(server, phone), phone));
}
