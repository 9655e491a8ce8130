import { describe, expect, it, vi } from 'vitest';
import { newPhone, refusalOf } from '../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../test/harness/silence-logs.ts';
import { startSecondServer, useTestServer } from '../../../../test/harness/use-test-server.ts';
import { answerCode, askForCode, PHONE } from './sign-in.fixtures.ts';

const server = useTestServer();

const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const atOnce = (count, act) => Promise.all(Array.from({ length: count }, act));

describe('a code', () => {
  it('is refused as "Wrong code" when it is wrong', async () => {
    const code = await askForCode(server);

    const refusal = await refusalOf(answerCode(server, otherThan(code)));

    expect(refusal).toEqual({ status: 400, code: 'wrongCode', message: 'Wrong code' });
  });

  it('may be typed with spaces', async () => {
    const code = await askForCode(server);

    await answerCode(server, ` ${code.slice(0, 3)} ${code.slice(3)} `).expect(200);
  });

  it('works for exactly 5 minutes', async () => {
    const code = await askForCode(server);
    await server.moveClockBy({ minutes: 5 });

    await answerCode(server, code).expect(200);
  });

  it('stops working a second later', async () => {
    const code = await askForCode(server);
    await server.moveClockBy({ minutes: 5, seconds: 1 });

    expect(await refusalOf(answerCode(server, code))).toMatchObject({ code: 'codeExpired' });
  });

  it('works once, even when it is sent ten times at once', async () => {
    const code = await askForCode(server);

    const replies = await atOnce(10, () => answerCode(server, code));

    expect(replies.filter((reply) => reply.ok)).toHaveLength(1);
  });

  it('allows five tries, even when twenty arrive at once', async () => {
    const code = await askForCode(server);

    const refusals = await atOnce(20, () => refusalOf(answerCode(server, otherThan(code))));

    expect(refusals.filter((refusal) => refusal.code === 'wrongCode')).toHaveLength(5);
  });

  it('is dead after five wrong tries', async () => {
    const code = await askForCode(server);
    await atOnce(5, () => answerCode(server, otherThan(code)));

    expect(await refusalOf(answerCode(server, code))).toMatchObject({ code: 'codeExpired' });
  });

  it('replaces the one before it', async () => {
    await askForCode(server);
    await askForCode(server);

    expect(await server.db.query('SELECT FROM sign_in_codes WHERE tries_left > 0')).toHaveLength(1);
  });
});

describe('asking for codes', () => {
  it('is refused the sixth time in 15 minutes, on any server', async () => {
    await atOnce(5, () => askForCode(server));
    const second = await startSecondServer(server);

    const refusal = await refusalOf(second.stranger.post('/auth/otp', { phone: PHONE }));

    expect(refusal).toMatchObject({ status: 429, code: 'tooOften' });
  });

  it('works again after those 15 minutes', async () => {
    await atOnce(5, () => askForCode(server));
    await server.moveClockBy({ minutes: 15 });

    await server.stranger.post('/auth/otp', { phone: PHONE }).expect(204);
  });

  it('serves 600 people an hour on one network, and no more', async () => {
    for (let person = 0; person < 601; person += 1) {
      await server.stranger.post('/auth/otp', { phone: newPhone() });
    }

    expect(server.sms.messages).toHaveLength(600);
  });

  it('says so when the SMS gateway fails', async () => {
    silenceLogs();
    vi.spyOn(server.sms, 'send').mockRejectedValue(new Error('Down'));

    const refusal = await refusalOf(server.stranger.post('/auth/otp', { phone: PHONE }));

    expect(refusal).toMatchObject({ status: 503, code: 'unavailable' });
  });

  it('refuses a number that is too short', async () => {
    const refusal = await refusalOf(server.stranger.post('/auth/otp', { phone: '0740' }));

    expect(refusal).toMatchObject({ status: 400, code: 'badPhone' });
  });
});
