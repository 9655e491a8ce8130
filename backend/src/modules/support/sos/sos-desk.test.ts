import { beforeEach, expect, it } from 'vitest';
import {
  addAgent,
  addParent,
  bodyOf,
  itemsOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { pressSos } from '../../../../../test/harness/support.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer();

let agent, parent, sos;

beforeEach(async () => {
  agent = await addAgent(server);
  parent = await addParent(server);
  sos = await pressSos(parent);
});

const acknowledge = (by) => by.post(`/support/sos/${sos.id}/acknowledge`);
const resolve = (by) => by.post(`/support/sos/${sos.id}/resolve`, { note: 'Pressed by mistake' });

it('whoever pressed it can see that an agent has it', async () => {
  await acknowledge(agent);

  expect(await bodyOf(parent.get(`/sos/${sos.id}`))).toMatchObject({
    status: 'acknowledged',
    agentId: agent.id,
  });
});

it('of two agents who acknowledge at once, one is told that they came second', async () => {
  const other = await addAgent(server);

  const replies = await Promise.all([acknowledge(agent), acknowledge(other)]);

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('each step is recorded once, with its agent', async () => {
  await acknowledge(agent);
  await bodyOf(acknowledge(agent));

  const { actions } = await bodyOf(resolve(await addAgent(server, { name: 'Lee Chan' })));

  expect(actions).toMatchObject([
    { kind: 'sosAcknowledged', agentName: 'Jo Price' },
    { kind: 'sosResolved', agentName: 'Lee Chan', note: 'Pressed by mistake' },
  ]);
});

it("a resolved SOS can't go back to acknowledged", async () => {
  await resolve(agent);

  expect(await refusalOf(acknowledge(agent))).toMatchObject({ status: 409 });
});

it("a resend from the phone doesn't reopen it", async () => {
  await resolve(agent);

  await pressSos(parent, { id: sos.id });

  expect(await itemsOf(agent.get('/support/sos?status=open'))).toEqual([]);
});

it('the counts tell unanswered from acknowledged', async () => {
  await Promise.all([pressSos(parent), pressSos(parent)]);

  await acknowledge(agent);

  expect((await bodyOf(agent.get('/support/counts'))).sos).toEqual({ open: 2, acknowledged: 1 });
});
