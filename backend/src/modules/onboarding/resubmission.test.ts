import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { driveTo, goOnline } from '../../../../test/harness/driving.ts';
import {
  giveVerdict,
  sendDocuments,
  submitDocuments,
} from '../../../../test/harness/onboarding.ts';
import { bookQuickRide, readRide } from '../../../../test/harness/orders.ts';
import { addAgent, addFamily, bodyOf, refusalOf } from '../../../../test/harness/people.ts';
import { blankImage, openLink } from '../../../../test/harness/photos.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { addNewDriver, addReviewedDriver, NO_FILES, storedFiles } from './onboarding.fixtures.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

const NEW_CAR = { plate: 'XY27 ZZZ' };
const SHARPER_PHOTO = await blankImage(80, 60).toBuffer();

async function driverWithRide(status) {
  const { driver } = await addReviewedDriver(server, 'approve');
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);
  await driveTo(server, ride, status, { driver: await goOnline(driver, LANDMARKS.home) });
  return { ...family, driver, ride };
}

it('a rejected driver who replaces one document is pending again', async () => {
  const { driver } = await addReviewedDriver(server, 'reject');

  const resubmitted = await submitDocuments(driver, { ...NO_FILES, licence: SHARPER_PHOTO });

  expect(resubmitted).toMatchObject({ verificationStatus: 'pending', rejectReason: null });
});

it('the documents that are left out of a form are kept', async () => {
  const { driver } = await addReviewedDriver(server, 'reject');
  const before = await bodyOf(driver.get('/driver/documents'));

  await submitDocuments(driver, { ...NO_FILES, ...NEW_CAR });

  expect(await bodyOf(driver.get('/driver/documents'))).toEqual(before);
});

it('a replaced document is deleted', async () => {
  const { driver } = await addReviewedDriver(server);
  const { licence } = await bodyOf(driver.get('/driver/documents'));

  await submitDocuments(driver, { licence: SHARPER_PHOTO });

  await openLink(server, licence.url).expect(404);
  expect(await storedFiles(server)).toHaveLength(3);
});

it.each([
  ['plate', NEW_CAR],
  ['photo', { photo: SHARPER_PHOTO }],
])('an online driver with a new %s goes offline until approved again', async (_part, changes) => {
  const { driver } = await addReviewedDriver(server, 'approve');
  await goOnline(driver, LANDMARKS.home);

  const changed = await submitDocuments(driver, changes);

  expect(changed).toMatchObject({ verificationStatus: 'pending', online: false });
});

it('changed documents hand back the rides that the driver had accepted', async () => {
  const { driver, parent, ride } = await driverWithRide('assigned');

  await submitDocuments(driver, NEW_CAR);

  expect(await readRide(parent, ride)).toMatchObject({ status: 'searching', driver: null });
});

it("documents can't be changed with a child aboard", async () => {
  const { driver } = await driverWithRide('onboard');
  const before = await storedFiles(server);

  const refusal = await refusalOf(sendDocuments(driver, { photo: SHARPER_PHOTO }));

  expect(refusal).toMatchObject({ status: 409, code: 'rideUnderWay' });
  expect(await storedFiles(server)).toEqual(before);
});

it.each(['approve', 'reject'])(
  'after "%s", the same form typed differently changes nothing',
  async (verdict) => {
    const { driver, agent } = await addReviewedDriver(server, verdict);
    const before = await bodyOf(agent.get(`/support/drivers/${driver.id}`));
    await server.moveClockBy({ minutes: 1 });

    await submitDocuments(driver, { plate: 'ab12cde' });

    expect(await bodyOf(agent.get(`/support/drivers/${driver.id}`))).toEqual(before);
  },
);

it('a driver suspended by an agent stays suspended with new documents', async () => {
  const { driver } = await addReviewedDriver(server, 'approve', 'suspend');

  const changed = await submitDocuments(driver, NEW_CAR);

  expect(changed).toMatchObject({
    verificationStatus: 'suspended',
    rejectReason: 'A complaint',
    vehicle: NEW_CAR,
  });
});

it('a driver whose licence has expired is pending once they send the new one', async () => {
  const driver = await addNewDriver(server);
  await submitDocuments(driver, { licenceExpiry: '2027-03-09' });
  await giveVerdict(await addAgent(server), driver, 'approve');
  await server.moveClockBy({ days: 1 });
  expect((await bodyOf(driver.get('/driver'))).verificationStatus).toBe('suspended');

  const renewed = await submitDocuments(driver, { licence: SHARPER_PHOTO });

  expect(renewed).toMatchObject({ verificationStatus: 'pending', rejectReason: null });
});

it("an agent can't approve a document that was replaced while they looked", async () => {
  const { driver, agent } = await addReviewedDriver(server);
  const { version } = await bodyOf(agent.get(`/support/drivers/${driver.id}`));
  await submitDocuments(driver, { licence: SHARPER_PHOTO });

  const approval = { version, backgroundCheckDate: '2027-03-01' };
  const refusal = await refusalOf(agent.post(`/support/drivers/${driver.id}/approve`, approval));

  expect(refusal).toMatchObject({ status: 409, code: 'documentsChanged' });
});

it.each([
  ['approve', 'Samuel Obi', 'pending'],
  ['reject', 'Samuel Okafor', 'pending'],
  ['approve', 'SAM OKAFOR', 'approved'],
])('after "%s", Sam Okafor renamed "%s" is %s', async (verdict, name, verificationStatus) => {
  const { driver } = await addReviewedDriver(server, verdict);

  await bodyOf(driver.patch('/me', { name }));

  expect(await bodyOf(driver.get('/driver'))).toMatchObject({ name, verificationStatus });
});
