import type { Refusal } from '../api/api.types.ts';
import type { LocalDate } from '../time/local-time.ts';

export const MAX_CHILD_AGE_YEARS = 19;

export function ageInYears(birthDate: LocalDate, today: LocalDate): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return hadBirthday ? years : years - 1;
}

export function checkBirthDate(birthDate: LocalDate, today: LocalDate): Refusal | null {
  if (birthDate > today) {
    return { code: 'bornInFuture', message: "The date of birth can't be in the future." };
  }
  if (ageInYears(birthDate, today) > MAX_CHILD_AGE_YEARS) {
    const message = `Homebell drives children aged up to ${MAX_CHILD_AGE_YEARS}. Check the year of birth.`;
    return { code: 'tooOld', message };
  }
  return null;
}
