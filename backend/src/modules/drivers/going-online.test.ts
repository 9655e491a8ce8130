import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { addDriver, bodyOf, refusalOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

const { lat, lng } = LANDMARKS.club;
const goOnline = (driver) => driver.put('/driver/online', { online: true, lat, lng });

it('an approved driver can go online', async () => {
  expect((await bodyOf(goOnline(await addDriver(server)))).online).toBe(true);
});

it('a pending driver is told "Awaiting verification"', async () => {
  const driver = await addDriver(server, { verificationStatus: 'pending' });

  const refusal = await refusalOf(goOnline(driver));

  expect(refusal).toMatchObject({ status: 409, message: 'Awaiting verification' });
});

it("a driver whose licence expires today can't go online", async () => {
  const driver = await addDriver(server);
  await server.db.query("UPDATE drivers SET licence_expiry = '2027-03-08'");

  expect(await refusalOf(goOnline(driver))).toMatchObject({ status: 409, code: 'licenceExpired' });
});

it('going online needs a position', async () => {
  const driver = await addDriver(server);

  await driver.put('/driver/online', { online: true }).expect(400);
});

it("going offline forgets the driver's position", async () => {
  const driver = await addDriver(server);
  await goOnline(driver);

  await driver.put('/driver/online', { online: false });

  expect(await server.db.query('SELECT position FROM drivers')).toEqual([{ position: null }]);
});

it("a refresh moves an online driver's position", async () => {
  const driver = await addDriver(server);
  await goOnline(driver);
  const position = { lat: lat + 0.01, lng };

  await driver.put('/driver/position', position).expect(204);

  expect(await server.db.query('SELECT position FROM drivers')).toEqual([{ position }]);
});

it('a refresh leaves an offline driver offline, with no position', async () => {
  const driver = await addDriver(server);

  await driver.put('/driver/position', { lat, lng }).expect(204);

  const stored = await server.db.query('SELECT online, position FROM drivers');
  expect(stored).toEqual([{ online: false, position: null }]);
});
