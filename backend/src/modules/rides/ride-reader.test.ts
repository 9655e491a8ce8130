import { beforeEach, expect, it } from 'vitest';
import { bookQuickRide } from '../../../../test/harness/orders.ts';
import {
  addChild,
  addFamily,
  addParent,
  bodyOf,
  itemsOf,
} from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

let family, tuesday, wednesday, thursday;

beforeEach(async () => {
  family = await addFamily(server);
  const bookOn = async (date) =>
    (await bookQuickRide(family, { when: { date, time: '08:00' } })).id;
  thursday = await bookOn('2027-03-11');
  tuesday = await bookOn('2027-03-09');
  wednesday = await bookOn('2027-03-10');
});

const listed = async (query) =>
  (await itemsOf(family.parent.get(`/rides?${query}`))).map(({ id }) => id);

it('rides come earliest first', async () => {
  expect(await listed('')).toEqual([tuesday, wednesday, thursday]);
});

it('a cursor goes on from the end of its page', async () => {
  const { nextCursor } = await bodyOf(family.parent.get('/rides?limit=2'));

  expect(await listed(`cursor=${nextCursor}`)).toEqual([thursday]);
});

it('dates stand for whole days', async () => {
  expect(await listed('from=2027-03-10&to=2027-03-10')).toEqual([wednesday]);
});

it('instants count at both ends', async () => {
  const query = 'from=2027-03-09T08:00:00Z&to=2027-03-10T08:00:00Z';

  expect(await listed(query)).toEqual([tuesday, wednesday]);
});

it("a child's list leaves out a sibling's rides", async () => {
  const sibling = await addChild(family.parent, { name: 'Noa' });

  expect(await listed(`childId=${sibling.id}`)).toEqual([]);
});

it('ended rides come latest first', async () => {
  for (const id of [tuesday, thursday]) await family.parent.post(`/rides/${id}/cancel`);

  expect(await listed('phase=ended')).toEqual([thursday, tuesday]);
});

it("another parent finds none of them, even by the child's id", async () => {
  const other = await addParent(server);

  expect(await itemsOf(other.get(`/rides?childId=${family.child.id}`))).toEqual([]);
});

it('a filter that is left empty filters nothing', async () => {
  const query = 'packageId=&childId=&from=&to=&cursor=&limit=';

  expect(await itemsOf(family.parent.get(`/rides?${query}`))).toHaveLength(3);
});
