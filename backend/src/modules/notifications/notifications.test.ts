import { expect, it, vi } from 'vitest';
import { addParent, itemsOf } from '../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../test/harness/silence-logs.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { Notifier } from './notifier.service.ts';

const server = useTestServer();

async function notify(user) {
  const notice = { userId: user.id, kind: 'pickedUp', title: 'Picked up', body: 'On the way.' };
  await server.app.get(Notifier).notify(server.db.manager, notice);
  await server.runDueWork();
}

const mute = (user, kind) => user.put('/notifications/settings', { mutedKinds: [kind] });

it('a notice is pushed once', async () => {
  const parent = await addParent(server);

  await notify(parent);
  await server.moveClockBy({ minutes: 1 });

  expect(server.push.pushes).toEqual([{ userId: parent.id, kind: 'pickedUp', rideId: null }]);
});

it('a refused push is tried twice more', async () => {
  silenceLogs();
  const send = vi.spyOn(server.push, 'send').mockRejectedValue(new Error('Refused'));

  await notify(await addParent(server));
  for (let minute = 0; minute < 5; minute += 1) await server.moveClockBy({ minutes: 1 });

  expect(send).toHaveBeenCalledTimes(3);
});

it("a stalled push doesn't hold up another family's", async ({ onTestFinished }) => {
  const stall = new Promise((resolve) => onTestFinished(resolve));
  vi.spyOn(server.push, 'send').mockReturnValueOnce(stall);
  await notify(await addParent(server));
  const other = await addParent(server);

  await notify(other);

  expect(server.push.pushes).toMatchObject([{ userId: other.id }]);
});

it("a muted kind isn't pushed", async () => {
  const parent = await addParent(server);
  await mute(parent, 'pickedUp');

  await notify(parent);

  expect(server.push.pushes).toEqual([]);
});

it('a muted kind still reaches the list', async () => {
  const parent = await addParent(server);
  await mute(parent, 'pickedUp');

  await notify(parent);

  expect(await itemsOf(parent.get('/notifications'))).toMatchObject([{ kind: 'pickedUp' }]);
});

it.each(['sos', 'noDriver'])("%s notices can't be muted", async (kind) => {
  await mute(await addParent(server), kind).expect(400);
});

it('reading the list marks its notices as read', async () => {
  const parent = await addParent(server);
  await notify(parent);

  await parent.post('/notifications/read');

  expect(await itemsOf(parent.get('/notifications'))).toMatchObject([{ read: true }]);
});

it("a phone's token is handed to the gateway", async () => {
  const parent = await addParent(server);

  await parent.put('/notifications/push-token', { token: 'abc', platform: 'ios' });

  expect(server.push.tokens).toMatchObject([{ token: 'abc', platform: 'ios', userId: parent.id }]);
});
