import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../../dev/town/landmarks.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { AddressEntity } from './address.entity.ts';
import { loadAddresses } from './load-addresses.ts';

const server = useTestServer();

const HOME = { ...LANDMARKS.home, kind: 'house', keywords: '' };
const SCHOOL = { ...LANDMARKS.school, kind: 'school', keywords: '' };

const storedLabels = async () =>
  (await server.db.manager.find(AddressEntity)).map(({ label }) => label);

it("a new import's addresses replace the old ones", async () => {
  await loadAddresses(server.db, [HOME]);

  await loadAddresses(server.db, [SCHOOL]);

  expect(await storedLabels()).toEqual([SCHOOL.label]);
});

it('addresses that the database has lost are loaded again', async () => {
  await loadAddresses(server.db, [HOME]);
  await server.db.manager.clear(AddressEntity);

  await loadAddresses(server.db, [HOME]);

  expect(await storedLabels()).toEqual([HOME.label]);
});

it('addresses that are already there are not written again', async () => {
  const readVersion = () => server.db.query('SELECT xmin FROM addresses');
  await loadAddresses(server.db, [HOME]);
  const version = await readVersion();

  await loadAddresses(server.db, [HOME]);

  expect(await readVersion()).toEqual(version);
});

it('servers that start together load each address once', async () => {
  await loadAddresses(server.db, []);

  await Promise.all([1, 2, 3].map(() => loadAddresses(server.db, [SCHOOL, HOME])));

  expect(await storedLabels()).toEqual([SCHOOL.label, HOME.label]);
});
