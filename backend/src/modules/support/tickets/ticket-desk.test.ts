import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  addAgent,
  addDriver,
  addParent,
  bodyOf,
  itemsOf,
  noticesOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { openAccountSocket } from '../../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { say, textsOf } from '../../chat/chat.fixtures.ts';

const server = useTestServer();

let agent, parent, socket, question, ticket;

beforeEach(async () => {
  agent = await addAgent(server);
  parent = await addParent(server);
  socket = await openAccountSocket(server, parent);
  question = await say(socket, 'Ari left a coat');
  ticket = `/support/tickets/${parent.id}`;
});

const ticketsThatAre = (status) => itemsOf(agent.get(`/support/tickets?status=${status}`));
const reply = (id) => agent.post(`${ticket}/messages`, { id, text: 'We have it' });
const close = () => agent.post(`${ticket}/close`, { lastMessageId: question.id });

it('a message to support opens a ticket', async () => {
  expect(await ticketsThatAre('waiting')).toMatchObject([
    { owner: { name: 'Maya Evans' }, lastText: 'Ari left a coat' },
  ]);
});

it("asking again doesn't cost a ticket its place in the queue", async () => {
  await server.moveClockBy({ minutes: 1 });
  const driver = await addDriver(server);
  await say(await openAccountSocket(server, driver), 'I found a coat');
  await server.moveClockBy({ minutes: 1 });

  await say(socket, 'Anyone there?');

  expect(await ticketsThatAre('waiting')).toMatchObject([{ id: parent.id }, { id: driver.id }]);
});

it("a reply reaches the owner's socket", async () => {
  await reply();

  expect(await socket.next('chat.message')).toMatchObject({
    authorRole: 'agent',
    text: 'We have it',
  });
});

it("a reply notifies an owner who isn't looking", async () => {
  await reply();
  await server.moveClockBy({ seconds: 2 });

  expect(await noticesOf(parent, 'chat')).toMatchObject([
    { title: 'Support has replied', rideId: null },
  ]);
});

it('a reply sent twice at once is stored once, with its agent', async () => {
  const id = randomUUID();

  await Promise.all([bodyOf(reply(id)), bodyOf(reply(id))]);

  expect(await itemsOf(agent.get(`${ticket}/messages`))).toMatchObject([
    { authorName: 'Jo Price' },
    { authorName: 'Maya Evans' },
  ]);
});

it('an answered ticket no longer counts as waiting', async () => {
  await reply();

  expect((await bodyOf(agent.get('/support/counts'))).tickets).toEqual({ waiting: 0, answered: 1 });
});

it('closing records the agent', async () => {
  expect(await bodyOf(close())).toMatchObject({
    status: 'closed',
    actions: [{ kind: 'ticketClosed', agentName: 'Jo Price' }],
  });
});

it("a ticket can't be closed over a message that the agent hasn't seen", async () => {
  await say(socket, 'And a bag');

  expect(await refusalOf(close())).toMatchObject({ status: 409, code: 'unreadMessage' });
});

it('a new message reopens a closed ticket', async () => {
  await bodyOf(close());

  await say(socket, 'And a bag');

  expect(await ticketsThatAre('waiting')).toMatchObject([{ lastText: 'And a bag' }]);
});

it('nobody else reads the chat', async () => {
  const other = await addParent(server);

  expect(await textsOf(other.get('/messages'))).toEqual([]);
});
