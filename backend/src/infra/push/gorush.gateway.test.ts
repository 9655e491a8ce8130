import { beforeEach, expect, it } from 'vitest';
import { startLoopbackGateway } from '../../../../test/harness/loopback-gateway.ts';
import { addParent } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { Sessions } from '../../modules/accounts/sessions.service.ts';
import { GorushGateway } from './gorush.gateway.ts';

const server = useTestServer();

let gorush, gateway, parent;

beforeEach(async () => {
  gorush = await startLoopbackGateway();
  gateway = new GorushGateway({ gorushUrl: gorush.url, iosBundleId: 'org.example.app' }, server.db);
  parent = await addParent(server);
  return gorush.stop;
});

async function register(user, platform) {
  const session = await server.app.get(Sessions).find(user.token);
  await gateway.register({ token: 'phone-1', platform, userId: user.id, sessionId: session.id });
}

const push = () =>
  gateway.send(parent.id, 'pickedUp', 'ride-1', { title: 'In', body: 'Off we go' });

function failWith(error) {
  gorush.answerPush = (response) => response.json({ logs: [{ type: 'failed-push', error }] });
}

it('an iPhone gets an alert, with its data under "body"', async () => {
  await register(parent, 'ios');

  await push();

  expect(gorush.pushes).toMatchObject([
    {
      tokens: ['phone-1'],
      platform: 1,
      topic: 'org.example.app',
      title: 'In',
      message: 'Off we go',
      data: { body: { kind: 'pickedUp', rideId: 'ride-1' } },
    },
  ]);
});

it("an iPhone's alert about a ride is time-sensitive", async () => {
  await register(parent, 'ios');

  await push();

  expect(gorush.pushes).toMatchObject([{ interruption_level: 'time-sensitive' }]);
});

it('an Android phone gets an urgent notification, which an open app shows too', async () => {
  await register(parent, 'android');

  await push();

  const body = '{"kind":"pickedUp","rideId":"ride-1"}';
  const data = { title: 'In', message: 'Off we go', body, channelId: 'rides' };
  const android = { priority: 'high', notification: { channel_id: 'rides' } };
  expect(gorush.pushes).toMatchObject([
    { tokens: ['phone-1'], platform: 2, title: 'In', message: 'Off we go', android, data },
  ]);
});

it.each(['Unregistered', 'BadDeviceToken', 'Requested entity was not found.'])(
  'a token that fails with "%s" is never used again',
  async (error) => {
    await register(parent, 'ios');
    failWith(error);

    await push();
    await push();

    expect(gorush.pushes).toHaveLength(1);
  },
);

it('a passing failure inside a 200 is a failure, told without the token', async () => {
  await register(parent, 'ios');
  failWith('Post "/3/device/phone-1": timeout');

  await expect(push()).rejects.toThrow('Post "/3/device/": timeout');
});

it("signing out removes the phone's token", async () => {
  await register(parent, 'ios');
  await parent.post('/auth/sign-out');

  await push();

  expect(gorush.pushes).toEqual([]);
});

it("a phone that someone else has signed in on stops getting the first user's pushes", async () => {
  await register(parent, 'ios');
  await register(await addParent(server), 'ios');

  await push();

  expect(gorush.pushes).toEqual([]);
});
