import { beforeEach, expect, it } from 'vitest';
import { startLoopbackGateway } from '../../../../test/harness/loopback-gateway.ts';
import { KannelGateway } from './kannel.gateway.ts';

let kannel, gateway;

beforeEach(async () => {
  kannel = await startLoopbackGateway();
  gateway = new KannelGateway({
    kannelUrl: kannel.url,
    kannelUsername: 'homebell',
    kannelPassword: 'p&ss word',
    smsSender: 'Homebell',
  });
  return kannel.stop;
});

it('the number and text reach Kannel as they are', async () => {
  await gateway.send('+447400123456', 'Zoë & co: 100% here?to=1');

  expect(kannel.messages).toEqual([
    {
      username: 'homebell',
      password: 'p&ss word',
      from: 'Homebell',
      to: '+447400123456',
      charset: 'UTF-8',
      text: 'Zoë & co: 100% here?to=1',
    },
  ]);
});

it("Kannel's refusal is a failure that doesn't name the number", async () => {
  kannel.answerSms = (response) => response.status(400).send('Denied: +447400123456');

  await expect(gateway.send('+447400123456', 'Hello')).rejects.toThrow(/^Kannel answered 400\.$/);
});
