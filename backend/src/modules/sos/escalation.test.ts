import { beforeEach, expect, it, vi } from 'vitest';
import { addAgent, addParent, bodyOf, noticesOf } from '../../../../test/harness/people.ts';
import { silenceLogs } from '../../../../test/harness/silence-logs.ts';
import { pressSos } from '../../../../test/harness/support.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

let agents, sos;

beforeEach(async () => {
  agents = [await addAgent(server), await addAgent(server)];
  sos = await pressSos(await addParent(server));
});

const phonesTexted = () => server.sms.messages.map(({ phone }) => phone).sort();
const agentsPhones = () => agents.map(({ phone }) => phone);

it('nobody is texted at 1 minute 59', async () => {
  await server.moveClockBy({ minutes: 1, seconds: 59 });

  expect(phonesTexted()).toEqual([]);
});

it('after 2 minutes every agent is texted, once', async () => {
  await server.moveClockBy({ minutes: 2 });
  await server.moveClockBy({ minutes: 10 });

  expect(phonesTexted()).toEqual(agentsPhones());
});

it('after 2 minutes every agent gets a notice', async () => {
  await server.moveClockBy({ minutes: 2 });

  const notices = await Promise.all(agents.map((agent) => noticesOf(agent, 'sos')));
  expect(notices.map(({ length }) => length)).toEqual([1, 1]);
});

it("an acknowledged SOS doesn't escalate", async () => {
  await bodyOf(agents[0].post(`/support/sos/${sos.id}/acknowledge`));

  await server.moveClockBy({ minutes: 5 });

  expect(phonesTexted()).toEqual([]);
});

it('a text that the gateway refuses is tried again, and no other is repeated', async () => {
  silenceLogs();
  vi.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('The gateway is down.'));

  await server.moveClockBy({ minutes: 2 });

  expect(phonesTexted()).toEqual(agentsPhones());
});
