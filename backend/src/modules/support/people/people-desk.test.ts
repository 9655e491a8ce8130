import { beforeEach, expect, it } from 'vitest';
import { bookQuickRide } from '../../../../../test/harness/orders.ts';
import { buyPackage } from '../../../../../test/harness/packages.ts';
import {
  addAgent,
  addDriver,
  addFamily,
  addParent,
  itemsOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { rideWithSupport } from '../../../../../test/harness/support.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

const CALLER = { name: 'Zoë O’Brien', phone: '+447400987654' };

let agent;

beforeEach(async () => {
  agent = await addAgent(server);
});

const search = (q) => itemsOf(agent.get('/support/people').query({ q }));
const ridesOf = ({ id }, span) => agent.get(`/support/people/${id}/rides`).query(span);
const idsOf = (rides) => rides.map(({ id }) => id);

it.each(['zoe', "O'BRIEN", '07400 987654'])('"%s" finds the parent', async (q) => {
  const { id } = await addParent(server, CALLER);
  await addParent(server);

  expect(await search(q)).toEqual([{ id, role: 'parent', ...CALLER }]);
});

it.each(['zoe', '07400 987654'])('"%s" finds the driver', async (q) => {
  const { id } = await addDriver(server, CALLER);

  expect(await search(q)).toEqual([{ id, role: 'driver', ...CALLER }]);
});

it.each(['zoe', '07400 987654'])('"%s" finds no agent', async (q) => {
  await addAgent(server, CALLER);

  expect(await search(q)).toEqual([]);
});

it.each(['', '%'])('"%s" lists nobody', async (q) => {
  await addParent(server);

  expect(await search(q)).toEqual([]);
});

it("a parent's rides of one day are theirs alone, earliest first", async () => {
  const family = await addFamily(server);
  const [toSchool, home] = (await buyPackage(family)).rides;
  await bookQuickRide(await addFamily(server));

  const rides = await itemsOf(ridesOf(family.parent, { from: '2027-03-08', to: '2027-03-08' }));

  expect(idsOf(rides)).toEqual([toSchool.id, home.id]);
});

it('ended rides come latest first', async () => {
  const family = await addFamily(server);
  const [toSchool, home] = (await buyPackage(family)).rides;
  await server.moveClockTo('2027-03-08T16:00:00Z');

  const rides = await itemsOf(ridesOf(family.parent, { phase: 'ended' }));

  expect(idsOf(rides)).toEqual([home.id, toSchool.id]);
});

it("a driver's ended ride still names its child", async () => {
  const { driver, ride } = await rideWithSupport(server, 'completed');

  expect(await itemsOf(ridesOf(driver))).toMatchObject([
    { id: ride.id, child: { name: 'Ari Evans' } },
  ]);
});

it("an agent's id doesn't list everyone's rides", async () => {
  expect(await refusalOf(ridesOf(agent))).toMatchObject({ status: 404 });
});
