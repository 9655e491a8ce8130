import { formatLocalDate } from '@homebell/domain';
import { answerPicker, tap } from './phone.ts';

export const openSchedule = (phone) => phone.getByRole('tab', { name: 'Schedule' }).click();

/** A day on Schedule's calendar. Its name ends with its number of rides. */
export const calendarDay = (phone, date) =>
  phone.getByRole('radio', { name: formatLocalDate(date, 'EEEE d MMMM') });

/** Taps a date or time, and answers its picker. */
export async function pick(phone, name, value) {
  await phone.getByRole('button', { name }).click();
  await answerPicker(phone, value);
}

/** Taps a field, and chooses a saved place from its sheet. */
export async function choosePlace(phone, name, place) {
  await phone.getByRole('button', { name }).click();
  await phone.getByRole('radio', { name: place.addressText }).click();
  await phone.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** From Package Setup's first step to Payment: Monday, Wednesday and Friday at 07:30 and 15:00. */
export async function setUpPackage(phone, { child, home, school }) {
  await phone.getByRole('radio', { name: child.name }).click();
  await choosePlace(phone, /^Home:/, home);
  await choosePlace(phone, /^School:/, school);
  await tap(phone, 'Continue');
  await phone.getByRole('checkbox', { name: 'Tuesday' }).click();
  await phone.getByRole('checkbox', { name: 'Thursday' }).click();
  await pick(phone, 'To school: pick up at', '07:30');
  await tap(phone, 'Continue');
  await tap(phone, 'Continue to payment');
}

/** On Payment. The answer is the test payment sheet's: "Approve" or "Decline". */
export async function payOnPhone(phone, answer = 'Approve') {
  await phone.getByRole('button', { name: /^Pay £/ }).click();
  await tap(phone, answer);
}
