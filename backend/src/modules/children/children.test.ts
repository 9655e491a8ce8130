import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  addChild,
  addFamily,
  addParent,
  bodyOf,
  itemsOf,
  refusalOf,
} from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

const ARI = { name: 'Ari', birthDate: '2018-05-04' };

it.each(['Ari', "Zoë O'Brien-Łukasz", '李明', '<b>Ari</b>'])(
  'a child named %s is listed as typed',
  async (name) => {
    const parent = await addParent(server);

    await addChild(parent, { name });

    expect(await itemsOf(parent.get('/children'))).toMatchObject([{ name, notes: '' }]);
  },
);

it('an account holds six children, even when eight are added at once', async () => {
  const parent = await addParent(server);

  const replies = await Promise.all(Array.from({ length: 8 }, () => parent.post('/children', ARI)));

  const statuses = replies.map(({ status }) => status).sort();
  expect(statuses).toEqual([201, 201, 201, 201, 201, 201, 409, 409]);
});

it('a retry keeps one child, with the latest details', async () => {
  const parent = await addParent(server);
  const id = randomUUID();
  await addChild(parent, { id, name: 'Arj' });

  await addChild(parent, { id, name: 'Ari' });

  expect(await itemsOf(parent.get('/children'))).toMatchObject([{ id, name: 'Ari' }]);
});

it("another family's child can't be taken over by its id", async () => {
  const { child } = await addFamily(server);
  const other = await addParent(server);

  await other.post('/children', { ...ARI, id: child.id }).expect(404);
});

it('an edit changes only the fields that it names', async () => {
  const { parent, child } = await addFamily(server);

  const edited = await bodyOf(parent.patch(`/children/${child.id}`, { notes: 'Booster seat' }));

  expect(edited).toEqual({ ...child, notes: 'Booster seat' });
});

it("a child's school can't be another family's place", async () => {
  const { school } = await addFamily(server);
  const other = await addParent(server);

  await other.post('/children', { ...ARI, schoolPlaceId: school.id }).expect(404);
});

it('a date of birth in the future is refused', async () => {
  const parent = await addParent(server);

  const refusal = await refusalOf(parent.post('/children', { ...ARI, birthDate: '2027-03-09' }));

  expect(refusal).toMatchObject({ status: 400, code: 'bornInFuture' });
});

it('notes of 301 characters are refused', async () => {
  const parent = await addParent(server);

  const refusal = await refusalOf(parent.post('/children', { ...ARI, notes: 'x'.repeat(301) }));

  expect(refusal.message).toBe('notes must be at most 300 characters.');
});
