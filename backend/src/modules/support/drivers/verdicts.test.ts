import { beforeEach, expect, it } from 'vitest';
import { readRide } from '../../../../../test/harness/orders.ts';
import {
  addAgent,
  addDriver,
  bodyOf,
  itemsOf,
  noticesOf,
  refusalOf,
} from '../../../../../test/harness/people.ts';
import { openLink } from '../../../../../test/harness/photos.ts';
import { rideWithSupport } from '../../../../../test/harness/support.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { FileEntity } from '../../files/file.entity.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

let agent, driver;

beforeEach(async () => {
  agent = await addAgent(server);
  const details = { name: 'Zoë O’Brien', phone: '+447400987654', verificationStatus: 'pending' };
  driver = await addDriver(server, details);
});

const open = () => bodyOf(agent.get(`/support/drivers/${driver.id}`));
const give = (verdict, body) => agent.post(`/support/drivers/${driver.id}/${verdict}`, body);
const approve = ({ version }, backgroundCheckDate = '2027-03-01') =>
  give('approve', { version, backgroundCheckDate });

async function replaceRegistration() {
  const file = { ownerId: driver.id, contentType: 'application/pdf', bytes: Buffer.from('%PDF-') };
  const { id } = await server.db.manager.save(FileEntity, file);
  await server.db.manager.update(DriverEntity, driver.id, { registrationFileId: id });
}

it("approval records the background check's date and the agent", async () => {
  expect(await bodyOf(approve(await open()))).toMatchObject({
    verificationStatus: 'approved',
    backgroundCheckDate: '2027-03-01',
    actions: [{ kind: 'driverApproved', agentName: 'Jo Price' }],
  });
});

it('an approved driver is told', async () => {
  await approve(await open());

  expect(await noticesOf(driver, 'verification')).toMatchObject([{ title: "You're approved" }]);
});

it.each([
  ['a document', replaceRegistration],
  ['the name', () => bodyOf(driver.patch('/me', { name: 'Someone Else' }))],
])('approval is refused if %s has changed since the agent looked', async (_what, change) => {
  const seen = await open();
  await change();

  expect(await refusalOf(approve(seen))).toMatchObject({ status: 409, code: 'documentsChanged' });
});

it("a licence that expires today can't be approved", async () => {
  await server.db.manager.update(DriverEntity, driver.id, { licenceExpiry: '2027-03-08' });

  expect(await refusalOf(approve(await open()))).toMatchObject({ code: 'licenceExpired' });
});

it("a background check can't be dated tomorrow", async () => {
  expect(await refusalOf(approve(await open(), '2027-03-09'))).toMatchObject({
    code: 'checkInFuture',
  });
});

it('a rejected driver reads the reason', async () => {
  await give('reject', { version: (await open()).version, note: 'The licence is blurred' });

  expect(await bodyOf(driver.get('/driver'))).toMatchObject({
    verificationStatus: 'rejected',
    rejectReason: 'The licence is blurred',
  });
});

it.each(['reject', 'suspend'])('to %s needs a reason', async (verdict) => {
  const refusal = await refusalOf(give(verdict, { version: (await open()).version, note: ' ' }));

  expect(refusal).toMatchObject({ status: 400, message: 'note is required.' });
});

it("a driver whom a colleague has just approved can't be rejected", async () => {
  const seen = await open();
  await approve(seen);

  const refusal = await refusalOf(give('reject', { version: seen.version, note: 'Blurred' }));

  expect(refusal).toMatchObject({ status: 409, message: 'This driver is already approved.' });
});

it("suspension hands back the driver's ride", async () => {
  const scene = await rideWithSupport(server, 'driverArriving');

  await agent.post(`/support/drivers/${scene.driver.id}/suspend`, { note: 'A complaint' });

  expect(await readRide(scene.parent, scene.ride)).toMatchObject({ status: 'searching' });
});

it('an agent can open the documents', async () => {
  await replaceRegistration();

  const { url, isPdf } = (await open()).documents.registration;

  expect(isPdf).toBe(true);
  expect((await openLink(server, url)).type).toBe('application/pdf');
});

it('those awaiting review come longest-waiting first', async () => {
  await server.moveClockBy({ minutes: 1 });
  const later = await addDriver(server, { verificationStatus: 'pending' });
  await addDriver(server);

  expect(await itemsOf(agent.get('/support/drivers?status=pending'))).toMatchObject([
    { userId: driver.id },
    { userId: later.id },
  ]);
});

it.each(['zoe', "O'BRIEN", '07400 987654', 'hb27654'])('"%s" finds the driver', async (q) => {
  await addDriver(server, { phone: '+447400111111' });

  expect(await itemsOf(agent.get('/support/drivers').query({ q }))).toMatchObject([
    { userId: driver.id },
  ]);
});

it.each(['%', '_', '\\'])('"%s" is searched for as it is, and not as a pattern', async (q) => {
  expect(await itemsOf(agent.get('/support/drivers').query({ q }))).toEqual([]);
});
