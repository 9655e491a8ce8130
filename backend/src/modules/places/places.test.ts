import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import {
  addFamily,
  addParent,
  addPlace,
  itemsOf,
  refusalOf,
} from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

it('a parent lists their own places only', async () => {
  await addFamily(server);
  const parent = await addParent(server);

  const club = await addPlace(parent, LANDMARKS.club);

  expect(await itemsOf(parent.get('/places'))).toEqual([club]);
});

it('a place far from any road is refused when it is saved', async () => {
  const parent = await addParent(server);
  const faraway = { ...LANDMARKS.home, lat: LANDMARKS.home.lat + 0.2 };

  const refusal = await refusalOf(parent.post('/places', faraway));

  expect(refusal).toMatchObject({ status: 409, code: 'outsideArea' });
});

it('a retry saves no second place', async () => {
  const parent = await addParent(server);
  const home = { ...LANDMARKS.home, id: randomUUID() };
  await addPlace(parent, home);

  await addPlace(parent, home);

  expect(await itemsOf(parent.get('/places'))).toHaveLength(1);
});

it("a retry can't move a place", async () => {
  const { parent, home } = await addFamily(server);

  const refusal = await refusalOf(parent.post('/places', { ...LANDMARKS.club, id: home.id }));

  expect(refusal).toMatchObject({ status: 409, code: 'alreadySaved' });
});

it("another family's place can't be taken over by its id", async () => {
  const { home } = await addFamily(server);
  const other = await addParent(server);

  await other.post('/places', home).expect(404);
});
