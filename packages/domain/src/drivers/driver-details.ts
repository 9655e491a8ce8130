import type { Refusal } from '../api/api.types.ts';
import type { TextRule } from '../text/text-rules.ts';
import type { LocalDate } from '../time/local-time.ts';
import type { DriverDetails } from './documents.types.ts';
import type { Driver } from './driver.types.ts';

export const PASSENGER_SEATS = { min: 1, max: 16 };

export const DRIVER_TEXT_RULES = {
  licenceNo: { required: true, maxLength: 40 },
  make: { required: true, maxLength: 40 },
  model: { required: true, maxLength: 40 },
  plate: { required: true, maxLength: 16 },
} satisfies Record<string, TextRule>;

const singleSpaced = (typed: string) => typed.trim().replace(/\s+/g, ' ');

/** Countries group a plate's characters differently, so the driver's own grouping stays. */
const asPrinted = (typed: string) => singleSpaced(typed.normalize('NFKC')).toUpperCase();

const lettersAndDigits = (typed: string) => asPrinted(typed).replace(/[^\p{L}\p{N}]/gu, '');

export const readsTheSame = (one: string, other: string) => asPrinted(one) === asPrinted(other);

export function detailsOf(
  driver: Pick<Driver, 'licenceNo' | 'licenceExpiry' | 'vehicle'>,
): DriverDetails {
  return { licenceNo: driver.licenceNo, licenceExpiry: driver.licenceExpiry, ...driver.vehicle };
}

export function tidyDetails(typed: DriverDetails): DriverDetails {
  return {
    licenceNo: asPrinted(typed.licenceNo),
    licenceExpiry: typed.licenceExpiry,
    make: singleSpaced(typed.make),
    model: singleSpaced(typed.model),
    plate: asPrinted(typed.plate),
    seats: typed.seats,
  };
}

/** Letter case, and the spaces and hyphens in a plate or a licence number, make no difference. */
export function areSameDetails(one: DriverDetails, other: DriverDetails): boolean {
  return (
    lettersAndDigits(one.licenceNo) === lettersAndDigits(other.licenceNo) &&
    one.licenceExpiry === other.licenceExpiry &&
    readsTheSame(one.make, other.make) &&
    readsTheSame(one.model, other.model) &&
    lettersAndDigits(one.plate) === lettersAndDigits(other.plate) &&
    one.seats === other.seats
  );
}

export function checkLicenceNo(typed: string): Refusal | null {
  if (lettersAndDigits(typed)) return null;
  return { code: 'notALicenceNo', message: 'Type the number as it is on your licence.' };
}

export function checkPlate(typed: string): Refusal | null {
  if (lettersAndDigits(typed)) return null;
  return { code: 'notAPlate', message: 'Type the letters and digits on your number plate.' };
}

export function checkLicenceExpiry(licenceExpiry: LocalDate, today: LocalDate): Refusal | null {
  if (licenceExpiry > today) return null;
  return { code: 'licenceExpired', message: 'Your licence must expire after today.' };
}
