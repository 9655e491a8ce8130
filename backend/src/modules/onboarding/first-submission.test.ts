import sharp from 'sharp';
import { expect, it } from 'vitest';
import { BLANK_PDF, sendDocuments, submitDocuments } from '../../../../test/harness/onboarding.ts';
import {
  addAgent,
  addParent,
  bodyOf,
  itemsOf,
  refusalOf,
} from '../../../../test/harness/people.ts';
import { blankImage, openLink } from '../../../../test/harness/photos.ts';
import { openAccountSocket } from '../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { addNewDriver, storedFiles } from './onboarding.fixtures.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

async function submitAndOpen(kind, file) {
  const driver = await addNewDriver(server);
  await submitDocuments(driver, { [kind]: file });
  const documents = await bodyOf(driver.get('/driver/documents'));
  return openLink(server, documents[kind].url).responseType('blob');
}

it('a driver who sends their documents is pending, with what they typed tidied', async () => {
  const typed = { licenceNo: ' okafo 807156  sm9ij', plate: 'ab12 cde ', model: 'Octavia  Estate' };

  const driver = await submitDocuments(await addNewDriver(server), typed);

  expect(driver).toMatchObject({
    verificationStatus: 'pending',
    online: false,
    licenceNo: 'OKAFO 807156 SM9IJ',
    vehicle: { make: 'Skoda', model: 'Octavia Estate', plate: 'AB12 CDE', seats: 4 },
  });
});

it("a new driver joins the agents' queue at once", async () => {
  const [driver, agent] = [await addNewDriver(server), await addAgent(server)];
  const socket = await openAccountSocket(server, agent);

  await submitDocuments(driver);

  await socket.next('queue.changed', ({ queue }) => queue === 'drivers');
  const queue = await itemsOf(agent.get('/support/drivers?status=pending'));
  expect(queue.map(({ id }) => id)).toEqual([driver.id]);
});

it('a registration sent as a PDF is kept as it is', async () => {
  const { type, body } = await submitAndOpen('registration', BLANK_PDF);

  expect([type, body]).toEqual(['application/pdf', BLANK_PDF]);
});

it('a registration may be a photo', async () => {
  const { type } = await submitAndOpen('registration', await blankImage().png().toBuffer());

  expect(type).toBe('image/jpeg');
});

it('a sideways photo of a licence is stored upright, and large enough to read', async () => {
  const sideways = await blankImage(3200, 2400).withMetadata({ orientation: 6 }).toBuffer();

  const { body } = await submitAndOpen('licence', sideways);

  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({ width: 1800, height: 2400, exif: undefined });
});

it.each([
  ['no photo', { photo: null }, 'documentMissing'],
  ['no registration', { registration: null }, 'documentMissing'],
  ['a PDF for the licence', { licence: BLANK_PDF }, 'unreadableDocument'],
  ['half a PDF', { registration: BLANK_PDF.subarray(0, 80) }, 'unreadableDocument'],
  ['a web page', { registration: Buffer.from('<html>V5C</html>') }, 'unreadableDocument'],
  ['a licence that expires today', { licenceExpiry: '2027-03-08' }, 'licenceExpired'],
  ['a plate of dashes', { plate: '---' }, 'notAPlate'],
  ['no licence number', { licenceNo: null }, 'badInput'],
  ['no seats', { seats: 0 }, 'badInput'],
  ['seats in words', { seats: 'four' }, 'badInput'],
])('a form with %s is refused, and leaves no file behind', async (_fault, changes, code) => {
  const refusal = await refusalOf(sendDocuments(await addNewDriver(server), changes));

  expect(refusal).toMatchObject({ status: 400, code });
  expect(await storedFiles(server)).toEqual([]);
});

it('the refusal of a file says which one it is', async () => {
  const request = sendDocuments(await addNewDriver(server), { licence: Buffer.from('hello') });

  expect((await refusalOf(request)).message).toContain('the photo of your licence');
});

it('a file of more than 15 MB is too large', async () => {
  const registration = Buffer.concat([BLANK_PDF], 15 * 1024 * 1024 + 1);

  await sendDocuments(await addNewDriver(server), { registration }).expect(413);
});

it('the same form sent twice at once stores each file once', async () => {
  const driver = await addNewDriver(server);

  await Promise.all([submitDocuments(driver), submitDocuments(driver)]);

  expect(await storedFiles(server)).toHaveLength(3);
});

it('an agent is given the same documents as the driver', async () => {
  const [driver, agent] = [await addNewDriver(server), await addAgent(server)];
  await submitDocuments(driver);

  const { documents } = await bodyOf(agent.get(`/support/drivers/${driver.id}`));

  expect(documents).toEqual(await bodyOf(driver.get('/driver/documents')));
});

it("the link to a driver's photo, which families get, doesn't open the licence", async () => {
  const driver = await addNewDriver(server);
  const { photoUrl } = await submitDocuments(driver);
  const { licence } = await bodyOf(driver.get('/driver/documents'));

  await server.stranger.get(new URL(licence.url).pathname + new URL(photoUrl).search).expect(404);
});

it("a parent can't ask for documents", async () => {
  const parent = await addParent(server);

  await parent.get('/driver/documents').expect(403);
});
