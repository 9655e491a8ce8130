import { screen } from '@testing-library/react-native';
import {
  DRIVER_USER,
  fill,
  refusal,
  renderScreen,
  tap,
  UNREACHABLE,
} from '../../../../../test/phone/index.ts';
import { aDriver } from '../streaming/streaming.fixtures.tsx';
import { DriverOnboardingScreen } from './driver-onboarding.screen.tsx';

const SUBMIT = 'PUT /driver/documents';
const NOT_SUBMITTED = refusal(404, 'notFound', "We couldn't find that driver.");
const REJECTED = aDriver({
  verificationStatus: 'rejected',
  rejectReason: 'The licence is blurred.',
});
const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
const PDF = { uri: 'file:///v5c.pdf', name: 'v5c.pdf', type: 'application/pdf' };
const HELD = { url: 'https://homebell.test/files/1', isPdf: false };

async function openOnboarding(driver = NOT_SUBMITTED) {
  const api = {
    'GET /driver': () => driver,
    'GET /driver/documents': { photo: HELD, licence: HELD, registration: HELD },
    [SUBMIT]: () => (driver = aDriver({ verificationStatus: 'pending' })),
  };
  const app = await renderScreen(DriverOnboardingScreen, { user: DRIVER_USER, api });
  app.device.files.pickPhoto.mockResolvedValue(PHOTO);
  app.device.files.pickDocument.mockResolvedValue(PDF);
  app.device.pickers.date.mockResolvedValue('2031-07-14');
  return { ...app, api };
}

async function addFile(document, source = 'Choose from library') {
  await tap(new RegExp(`^${document}`));
  await tap(source);
}

async function typeDetails() {
  await fill('Licence number', 'OKAFO807156SM9IJ');
  await tap('Licence expiry: Choose a date');
  await fill('Make', 'Skoda');
  await fill('Model', 'Octavia');
  await fill('Number plate', 'ab12 cde');
}

async function completeForm() {
  await typeDetails();
  await addFile('Photo of you\\b');
  await addFile('Photo of your licence');
  await addFile('Registration document', 'Choose a PDF or other file');
}

describe('a new driver', () => {
  it('sends the details and three files in one form, and is then pending', async () => {
    const { device } = await openOnboarding();
    await completeForm();

    await tap('Send for review');

    expect(device.files.toForm).toHaveBeenCalledWith({
      licenceNo: 'OKAFO807156SM9IJ',
      licenceExpiry: '2031-07-14',
      make: 'Skoda',
      model: 'Octavia',
      plate: 'ab12 cde',
      seats: '4',
      photo: PHOTO,
      licence: PHOTO,
      registration: PDF,
    });
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('has each missing document marked, and sends nothing', async () => {
    const { server } = await openOnboarding();
    await typeDetails();

    await tap('Send for review');

    expect(screen.getAllByText('Please add this.')).toHaveLength(3);
    expect(server.sent(SUBMIT)).toEqual([]);
  });

  it('is told the limits of a wrong number of seats', async () => {
    await openOnboarding();
    await fill('Passenger seats', '0');

    await tap('Send for review');

    expect(screen.getByText('Enter a number from 1 to 16.')).toBeOnTheScreen();
  });

  it('can pick no expiry before tomorrow', async () => {
    const { device } = await openOnboarding();

    await tap('Licence expiry: Choose a date');

    expect(device.pickers.date.mock.lastCall[0].min).toBe('2027-03-16');
  });

  it('is no longer told that a file is unreadable once it is replaced', async () => {
    const { server } = await openOnboarding();
    await completeForm();
    server.reply({ [SUBMIT]: refusal(400, 'badFile', "We can't read the licence.") });
    await tap('Send for review');
    const complaint = await screen.findByText("We can't read the licence.");

    await addFile('Photo of your licence');

    expect(complaint).not.toBeOnTheScreen();
  });

  it('loses nothing when the form fails to send', async () => {
    const { server, api } = await openOnboarding();
    await completeForm();
    server.reply({ [SUBMIT]: UNREACHABLE });
    await tap('Send for review');
    server.reply(api);

    await tap('Retry');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});

describe('a rejected driver', () => {
  it('is shown the reason', async () => {
    await openOnboarding(REJECTED);

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
    expect(screen.getByText('The licence is blurred.')).toBeOnTheScreen();
  });

  it("can't send the same details again", async () => {
    await openOnboarding(REJECTED);
    await tap('Update documents');

    await fill('Number plate', 'ab12cde');

    expect(screen.getByRole('button', { name: 'Send for review' })).toBeDisabled();
  });

  it('sends only the file that was replaced', async () => {
    const { device } = await openOnboarding(REJECTED);
    await tap('Update documents');
    await addFile('Photo of your licence');

    await tap('Send for review');

    const [{ photo, licence, registration }] = device.files.toForm.mock.lastCall;
    expect([photo, licence, registration]).toEqual([undefined, PHOTO, undefined]);
  });
});

it('an approved driver is warned that a change stops them driving, before it is sent', async () => {
  const { server } = await openOnboarding(aDriver());
  await tap('Update documents');
  await fill('Number plate', 'XY27 ZZZ');

  await tap('Send for review');

  expect(screen.getByText(/You'll go offline/)).toBeOnTheScreen();
  expect(server.sent(SUBMIT)).toEqual([]);
});
