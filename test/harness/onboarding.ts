import { bodyOf } from './people.ts';
import { blankImage } from './photos.ts';

export const BLANK_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`);

const PHOTO = await blankImage().toBuffer();

const FORM = {
  licenceNo: 'OKAFO 807156 SM9IJ',
  licenceExpiry: '2099-07-14',
  make: 'Skoda',
  model: 'Octavia',
  plate: 'AB12 CDE',
  seats: 4,
  photo: PHOTO,
  licence: PHOTO,
  registration: BLANK_PDF,
};

/** The whole onboarding form, but for `changes`, where null leaves a part out. It gives the request. */
export function sendDocuments(driver, changes) {
  const request = driver.put('/driver/documents');
  for (const [name, value] of Object.entries({ ...FORM, ...changes })) {
    if (Buffer.isBuffer(value)) request.attach(name, value, name);
    else if (value !== null) request.field(name, value);
  }
  return request;
}

export const submitDocuments = (driver, changes) => bodyOf(sendDocuments(driver, changes));

/** `verdict` is `approve`, `reject` or `suspend`. */
export async function giveVerdict(agent, { id }, verdict, note = 'The licence photo is blurred.') {
  const { version } = await bodyOf(agent.get(`/support/drivers/${id}`));
  const review = { version, note, backgroundCheckDate: '2020-01-06' };
  return bodyOf(agent.post(`/support/drivers/${id}/${verdict}`, review));
}
