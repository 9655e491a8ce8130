import { randomUUID } from 'node:crypto';
import { on } from 'node:events';
import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { Stage } from '../../dev/samples/scene/stage.ts';
import { LANDMARKS } from '../../dev/town/landmarks.ts';
import { bodyOf } from '../harness/people.ts';
import { handshakeStatus, openAccountSocket, openRideSocket } from '../harness/sockets.ts';
import { rideWithSupport } from '../harness/support.ts';
import { useLastingServer } from '../harness/use-test-server.ts';
import { fieldsIn, withField } from './fields.ts';
import { damagedBytes, oddValueFor, SEED } from './odd-values.ts';
import { readTable } from './read-table.ts';
import { keepAsItIs } from './use-scene.ts';

const HANDSHAKES = readTable(`
              /ride/:id  /account
parent        101        101
driver        101        101
agent         101        101
viewer        101        401
stranger      401        401
newcomer      403        403
other parent  404        101
other driver  404        101
other viewer  404        401
`);

/** 200 stands for a frame that is taken. */
const FRAMES = readTable(`
                     ping  chat.send  heartbeat
parent on /ride/:id  403   200        200
driver on /ride/:id  200   200        200
agent on /ride/:id   403   403        200
viewer on /ride/:id  403   403        200
parent on /account   403   200        200
driver on /account   400   200        200
agent on /account    403   403        200
`);

const ANSWERS = ['ping.ack', 'chat.message', 'heartbeat', 'error'];

const server = useLastingServer();

let ride, holders, reset;

beforeAll(async () => {
  const [ours, theirs] = [await rideWithSupport(server), await rideWithSupport(server)];
  const share = ({ parent, ride }) => bodyOf(parent.post(`/rides/${ride.id}/shares`));
  ride = ours.ride;
  holders = {
    ...ours,
    viewer: await share(ours),
    stranger: {},
    newcomer: await new Stage(server.url).addNewcomer(),
    'other parent': theirs.parent,
    'other driver': theirs.driver,
    'other viewer': await share(theirs),
  };
  reset = await keepAsItIs(server);
});

afterEach(() => reset());

function validFrame(event) {
  const { lat, lng } = LANDMARKS.home;
  const data = {
    ping: {
      lat,
      lng,
      at: server.clock.now().toISOString(),
      heading: 90,
      speedKph: 28,
      accuracyM: 8,
    },
    'chat.send': { id: randomUUID(), text: 'Nearly there.' },
    heartbeat: {},
  };
  return { event, data: data[event] };
}

function connect(sender) {
  const [name, path] = sender.split(' on ');
  const open = path === '/account' ? openAccountSocket : openRideSocket;
  return open(server, holders[name], ride);
}

async function statusOf({ socket }, payload) {
  socket.send(payload);
  for await (const [text] of on(socket, 'message')) {
    const { event, data } = JSON.parse(text);
    if (ANSWERS.includes(event)) return event === 'error' ? data.status : 200;
  }
}

describe('who may use a socket', () => {
  it.each(HANDSHAKES)('%s opening %s gets %i', async (name, path, status) => {
    const { token } = holders[name];

    expect(await handshakeStatus(server, path.replace(':id', ride.id), token)).toBe(status);
  });

  it.each(FRAMES)('%s sending %s gets %i', async (sender, event, status) => {
    expect(await statusOf(await connect(sender), JSON.stringify(validFrame(event)))).toBe(status);
  });
});

it.each([
  ['driver on /ride/:id', 'ping'],
  ['parent on /ride/:id', 'chat.send'],
  ['parent on /account', 'chat.send'],
])('%s gets no 500 for an odd or damaged %s', async (sender, event) => {
  const client = await connect(sender);
  const valid = validFrame(event);
  const malformed = fc.oneof(
    damagedBytes(Buffer.from(JSON.stringify(valid))),
    ...fieldsIn(valid).map(({ path, value }) =>
      oddValueFor(value).map((odd) => JSON.stringify(withField(validFrame(event), path, odd))),
    ),
  );

  await fc.assert(
    fc.asyncProperty(malformed, async (payload) => {
      expect(await statusOf(client, payload)).toBeLessThan(500);
    }),
    { numRuns: 60, seed: SEED, unbiased: true, endOnFailure: true },
  );
});
