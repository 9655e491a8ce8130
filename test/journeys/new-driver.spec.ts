import { LANDMARKS } from '../../dev/town/landmarks.ts';
import { BLANK_PDF } from '../harness/onboarding.ts';
import { bookQuickRide } from '../harness/orders.ts';
import { addAgent, addDriver, addFamily, bodyOf } from '../harness/people.ts';
import { blankImage } from '../harness/photos.ts';
import { dropOffAt, expectRide, onlineSwitch, pickUpAri, switchOnline } from './harness/driver.ts';
import { expect, test } from './harness/journey.ts';
import { answerPicker, tap } from './harness/phone.ts';
import { signUp } from './harness/sign-in.ts';

async function addFile(phone, document, source, file) {
  await phone.getByText(document, { exact: true }).click();
  const chooser = phone.waitForEvent('filechooser');
  await tap(phone, source);
  await (await chooser).setFiles(file);
  await expect(phone.getByText(source)).toBeHidden();
}

async function fillInDocuments(phone, server) {
  const photo = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await blankImage().toBuffer(),
  };
  const pdf = { name: 'v5c.pdf', mimeType: 'application/pdf', buffer: BLANK_PDF };
  await addFile(phone, 'Photo of you', 'Choose from library', photo);
  await addFile(phone, 'Photo of your licence', 'Choose from library', photo);
  await phone.getByLabel('Licence number').fill('okafo 807156 sm9ij');
  await tap(phone, 'Licence expiry: Choose a date');
  await answerPicker(phone, server.day(1000));
  await addFile(phone, 'Registration document', 'Choose a PDF or other file', pdf);
  await phone.getByLabel('Make').fill('Skoda');
  await phone.getByLabel('Model').fill('Octavia');
  await phone.getByLabel('Number plate').fill('ab12  cde');
}

test("check 6: a pending driver's Online toggle is disabled", async ({ server, openApp }) => {
  const driver = await addDriver(server, { verificationStatus: 'pending' });
  const phone = await openApp(driver, { position: LANDMARKS.club });

  await onlineSwitch(phone).click({ force: true });

  await expect(onlineSwitch(phone)).toBeDisabled();
  await expect(onlineSwitch(phone)).toContainText('Awaiting verification');
  expect((await bodyOf(driver.get('/driver'))).online).toBe(false);
});

test('a new driver goes from sign-up, through approval, to a first ride', async ({
  server,
  openApp,
  openConsole,
}) => {
  const family = await addFamily(server);
  const phone = await openApp(undefined, { position: family.home });
  await signUp(phone, 'driver', 'Sam Okafor');
  await fillInDocuments(phone, server);
  await tap(phone, 'Send for review');
  await expect(phone.getByRole('heading', { name: 'Pending' })).toBeVisible();

  const desk = await openConsole(await addAgent(server), { path: '/console/drivers' });
  await expect(desk.getByText('OKAFO 807156 SM9IJ')).toBeVisible();
  await tap(desk, 'Approve');
  await desk.getByLabel('Date of the background check').fill(server.day(0));
  await tap(desk, 'Approve driver');
  await expect(phone.getByRole('heading', { name: 'Approved' })).toBeVisible();

  await phone.getByLabel(/back$/).click();
  await switchOnline(phone);
  const ride = await bookQuickRide(family);
  await tap(phone, 'Accept');
  await tap(phone, 'Start');
  await pickUpAri(phone, family.home);
  await dropOffAt(phone, family.school);

  const driver = {
    name: 'Sam Okafor',
    photoUrl: expect.any(String),
    vehicle: { plate: 'AB12 CDE' },
  };
  await expectRide(family.parent, ride, { status: 'completed', driver });
});
