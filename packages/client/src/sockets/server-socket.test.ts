import { ACCESS_ENDED_CODE } from '@homebell/domain';
import { onlineManager } from '@tanstack/react-query';
import { expect, it, onTestFinished, vi } from 'vitest';
import { RequestError } from '../connection/request.error.ts';
import { ServerSocket } from './server-socket.ts';
import { fakeTheNetwork, wait } from './socket.fixtures.ts';

const dialled = fakeTheNetwork();

/** Gives the states that the socket goes through. `reply` is what a REST request would get. */
async function dial(reply) {
  const states = [];
  const socket = new ServerSocket({
    path: '/account',
    checkAccess: () => Promise.reject(new RequestError(reply)),
    onState: (state) => states.push(state),
  });
  onTestFinished(() => socket.close());
  await wait();
  return states;
}

it("a socket dials the server's own address, with the token as a subprotocol", async () => {
  await dial();

  expect(dialled).toMatchObject([
    { url: 'wss://homebell.test/account', protocols: ['homebell.v1', 'secret'] },
  ]);
});

it('a connection that drops comes back by itself', async () => {
  const states = await dial();
  dialled[0].accept();

  dialled[0].close();
  await wait(1000);
  dialled[1].accept();

  expect(states).toEqual(['open', 'reconnecting', 'open']);
});

it('the wait between failed tries doubles, up to a limit', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0);
  await dial();
  const waits = [];

  while (waits.length < 6) {
    const failedAt = Date.now();
    dialled.at(-1).emit('error');
    await vi.advanceTimersToNextTimerAsync();
    waits.push(Date.now() - failedAt);
  }

  expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 8000]);
});

it('a connection that has died without closing is given up after 15 seconds', async () => {
  const states = await dial();
  dialled[0].accept();

  await wait(15_000);

  expect(states).toEqual(['open', 'reconnecting']);
});

it('a quiet connection that answers its heartbeat is kept', async () => {
  const states = await dial();
  dialled[0].accept();

  await wait(10_000);
  dialled[0].say('heartbeat', {});
  await wait(9000);

  expect(states).toEqual(['open']);
});

it('a phone that is back online dials at once', async () => {
  onlineManager.setOnline(false);
  await dial();
  dialled[0].emit('error');

  onlineManager.setOnline(true);
  await wait();

  expect(dialled).toHaveLength(2);
});

it.each([
  ['the server ends its access', undefined, (socket) => socket.close(ACCESS_ENDED_CODE)],
  [
    'its handshake is refused',
    { status: 404, data: { error: { code: 'notFound' } } },
    (socket) => socket.emit('error'),
  ],
])('a socket stops trying when %s', async (_, reply, refuse) => {
  const states = await dial(reply);

  refuse(dialled[0]);
  await wait(60_000);

  expect(states.at(-1)).toBe('ended');
  expect(dialled).toHaveLength(1);
});
