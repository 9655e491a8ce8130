import { HEARTBEAT } from '@homebell/domain';
import { expect, it } from 'vitest';
import { addDriver, addParent } from '../../../../test/harness/people.ts';
import { handshakeStatus, openAccountSocket } from '../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { Grants } from './grants.service.ts';

const server = useTestServer();

const TOO_BIG_CODE = 1009;
const DROPPED_CODE = 1006;

it.each([
  ['text that is not JSON', 'hello'],
  ['null', 'null'],
  ['a list', '[]'],
  ['an unknown event', '{"event":"dance","data":{}}'],
  ['a ping with no ride', '{"event":"ping","data":{}}'],
  ['a message with no data', '{"event":"chat.send"}'],
  ['deep nesting', `{"event":"chat.send","data":{"text":${'['.repeat(5000)}${']'.repeat(5000)}}}`],
  ['bytes', Buffer.from([0xff, 0x00])],
])('%s is answered with an error, and the socket lives on', async (_, frame) => {
  const client = await openAccountSocket(server, await addDriver(server));

  client.socket.send(frame);
  client.send('heartbeat');

  expect(await client.next('error')).toMatchObject({ status: 400, code: 'badInput' });
  expect(await client.next('heartbeat')).toEqual(HEARTBEAT.data);
});

it('a frame over 16 KiB closes its socket', async () => {
  const client = await openAccountSocket(server, await addParent(server));

  client.socket.send('x'.repeat(16 * 1024 + 1));

  expect(await client.closed).toBe(TOO_BIG_CODE);
});

it('the 301st frame in 10 seconds is refused', async () => {
  const client = await openAccountSocket(server, await addParent(server));

  for (let frame = 0; frame < 301; frame += 1) client.send('heartbeat', { id: `${frame + 1}` });

  expect(await client.next('error')).toMatchObject({ status: 429, about: '301' });
});

it("a token's 101st socket is refused", async () => {
  const parent = await addParent(server);
  await Promise.all(Array.from({ length: 100 }, () => openAccountSocket(server, parent)));

  expect(await handshakeStatus(server, '/account', parent.token)).toBe(429);
});

it('a client that stops reading is dropped, and not buffered for', async () => {
  const parent = await addParent(server);
  const client = await openAccountSocket(server, parent);
  const peer = server.app
    .get(Grants)
    .everyone()
    .find(({ pass }) => pass.member.id === parent.id);
  const megabyte = { event: 'route', data: { polyline: 'x'.repeat(1_000_000) } };
  client.socket.pause();

  for (let sent = 0; sent < 50; sent += 1) peer.send(megabyte);

  client.socket.resume();
  expect(await client.closed).toBe(DROPPED_CODE);
});
