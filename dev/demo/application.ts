import { addLocalDays, formatLocalDate, type LocalDate } from '@homebell/domain';
import sharp from 'sharp';
import type { DemoDriver } from './cast.ts';
import { drawPortrait } from './portrait.ts';

const LICENCE_NO = 'SAMPL 856102 NR9AB';
const LICENCE_DAYS = 1500;

interface Paper {
  title: string;
  colour: string;
  facts: Record<string, string>;
  photo?: Buffer;
}

/** An official-looking card that says it is a specimen, as a JPEG. */
function drawPaper({ title, colour, facts, photo }: Paper): Promise<Buffer> {
  const lines = Object.entries(facts).map(
    ([label, value], row) => `
      <text x="40" y="${160 + row * 95}" font-size="22" fill="#526076">${label}</text>
      <text x="40" y="${200 + row * 95}" font-size="34" font-weight="bold">${value}</text>`,
  );
  const picture = photo
    ? `<image x="570" y="140" width="250" height="250" href="data:image/jpeg;base64,${photo.toString('base64')}"/>`
    : '';
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
      <rect width="860" height="540" fill="${colour}"/>
      <rect width="860" height="100" fill="#1E3A5F"/>
      <text x="40" y="64" font-size="38" font-weight="bold" fill="#FFFFFF">${title}</text>
      ${lines.join('')}${picture}
      <text x="40" y="495" font-size="26" letter-spacing="8" fill="#526076">SPECIMEN</text>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg().toBuffer();
}

/** The onboarding form as a driver would send it, with drawn documents. */
export async function fillInApplication(
  { name, vehicle, looks }: DemoDriver,
  today: LocalDate,
): Promise<FormData> {
  const licenceExpiry = addLocalDays(today, LICENCE_DAYS);
  const photo = await drawPortrait(looks);
  const licence = await drawPaper({
    title: 'Driving licence',
    colour: '#FBE4EC',
    facts: { Name: name, Number: LICENCE_NO, Expires: formatLocalDate(licenceExpiry, 'd MMMM y') },
    photo,
  });
  const registration = await drawPaper({
    title: 'Vehicle registration',
    colour: '#E3F2E6',
    facts: { Keeper: name, Vehicle: `${vehicle.make} ${vehicle.model}`, Plate: vehicle.plate },
  });

  const form = new FormData();
  for (const [field, value] of Object.entries({ ...vehicle, licenceNo: LICENCE_NO, licenceExpiry }))
    form.set(field, String(value));
  for (const [field, bytes] of Object.entries({ photo, licence, registration }))
    form.set(field, new Blob([bytes]));
  return form;
}
