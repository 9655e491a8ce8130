import { expect, it } from 'vitest';
import { driveOn, driveTo } from '../../../../test/harness/driving.ts';
import { bookQuickRide } from '../../../../test/harness/orders.ts';
import { addFamily, bodyOf, noticesOf, refusalOf } from '../../../../test/harness/people.ts';
import { openRideSocket } from '../../../../test/harness/sockets.ts';
import { rideWithSupport } from '../../../../test/harness/support.ts';
import { startSecondServer, useTestServer } from '../../../../test/harness/use-test-server.ts';
import { say, textsOf } from './chat.fixtures.ts';

const server = useTestServer();

async function rideWithChat() {
  const scene = await rideWithSupport(server, 'driverArriving');
  const { ride, parent } = scene;
  const socket = await openRideSocket(server, parent, ride);
  return { ...scene, socket, history: `/messages?rideId=${ride.id}` };
}

it('the longest message, in the widest characters, reaches a driver on another server', async () => {
  const { ride, parent, driver, socket } = await rideWithChat();
  const drivers = await openRideSocket(await startSecondServer(server), driver, ride);
  const text = '🚗'.repeat(1000);

  await say(socket, text);

  expect(await drivers.next('chat.message')).toMatchObject({ text, authorId: parent.id });
});

it('messages sent in one instant keep their order, across pages', async () => {
  const { driver, socket, history } = await rideWithChat();

  await Promise.all(['one', 'two', 'three'].map((text) => say(socket, text)));

  const first = await bodyOf(driver.get(`${history}&limit=2`));
  const rest = await textsOf(driver.get(`${history}&cursor=${first.nextCursor}`));
  expect([...first.items.map(({ text }) => text), ...rest]).toEqual(['three', 'two', 'one']);
});

it('a resent message is confirmed again, but stored once', async () => {
  const { driver, socket, history } = await rideWithChat();
  const { id } = await say(socket, 'Side gate');

  await say(socket, 'Side gate', id);

  expect(await textsOf(driver.get(history))).toEqual(['Side gate']);
});

it("someone who isn't looking gets a notice that quotes no text and no name", async () => {
  const { ride, driver, socket } = await rideWithChat();

  await say(socket, 'Ari has the gate code');
  await server.moveClockBy({ seconds: 2 });

  expect(await noticesOf(driver, 'chat')).toMatchObject([
    { rideId: ride.id, title: 'New message from the parent', body: 'Open the chat to read it.' },
  ]);
});

it('seeing a message calls off the notices up to it, and no later ones', async () => {
  const { driver, socket } = await rideWithChat();
  const [, second] = await Promise.all(['one', 'two', 'three'].map((text) => say(socket, text)));

  await bodyOf(driver.post(`/messages/${second.id}/seen`));
  await server.moveClockBy({ seconds: 2 });

  expect(await noticesOf(driver, 'chat')).toHaveLength(1);
});

it('a replaced driver loses the chat', async () => {
  const { ride, driver, socket, history } = await rideWithChat();
  await say(socket, 'Side gate');

  await bodyOf(driver.post(`/rides/${ride.id}/hand-back`));

  expect(await refusalOf(driver.get(history))).toMatchObject({ status: 404 });
});

it("a new driver doesn't read what was said to the one before", async () => {
  const { ride, driver, socket, history } = await rideWithChat();
  await say(socket, 'For the first driver');
  await bodyOf(driver.post(`/rides/${ride.id}/hand-back`));
  const next = await driveTo(server, ride, 'assigned');

  await say(socket, 'For the second driver');

  expect(await textsOf(next.get(history))).toEqual(['For the second driver']);
});

it('the parent keeps the chat once the ride has ended', async () => {
  const { ride, parent, driver, socket, history } = await rideWithChat();
  await say(socket, 'Side gate');

  await driveOn(driver, ride, 'completed');

  expect(await textsOf(parent.get(history))).toEqual(['Side gate']);
});

it('the driver loses the chat once the ride has ended', async () => {
  const { ride, driver, socket, history } = await rideWithChat();
  await say(socket, 'Side gate');

  await driveOn(driver, ride, 'completed');

  expect(await textsOf(driver.get(history))).toEqual([]);
});

it('nothing can be sent before a driver has the ride', async () => {
  const family = await addFamily(server);
  const socket = await openRideSocket(server, family.parent, await bookQuickRide(family));

  socket.send('chat.send', { text: 'Hello?' });

  expect(await socket.next('error')).toMatchObject({ status: 409, code: 'chatClosed' });
});

it("an agent who is watching can't write in it", async () => {
  const { ride, agent } = await rideWithChat();
  const socket = await openRideSocket(server, agent, ride);

  socket.send('chat.send', { text: 'Hello' });

  expect(await socket.next('error')).toMatchObject({ status: 403 });
});

it.each([
  ['  ', 'text is required.'],
  ['x'.repeat(1001), 'text must be at most 1000 characters.'],
  ['a\u0000b', 'text holds a character that is not text.'],
])('bad text %# is refused with the reason', async (text, message) => {
  const { socket } = await rideWithChat();

  socket.send('chat.send', { text });

  expect(await socket.next('error')).toMatchObject({ status: 400, message });
});

it('the 61st message in a minute is refused', async () => {
  const { socket } = await rideWithChat();
  await Promise.all(Array.from({ length: 60 }, () => say(socket, 'Hello')));

  socket.send('chat.send', { text: 'Hello' });

  expect(await socket.next('error')).toMatchObject({ status: 429 });
});
