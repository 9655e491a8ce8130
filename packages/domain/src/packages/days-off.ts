import type { Refusal } from '../api/api.types.ts';
import { addLocalDays, type LocalDate } from '../time/local-time.ts';
import type { DayRange } from './days-off.types.ts';

export const MAX_DAYS_OFF_IN_A_ROW = 366;

export function isDayOff(date: LocalDate, daysOff: DayRange[]): boolean {
  return daysOff.some(({ fromDate, toDate }) => date >= fromDate && date <= toDate);
}

export function checkDaysOff({ fromDate, toDate }: DayRange, today: LocalDate): Refusal | null {
  if (toDate < today) return { code: 'inThePast', message: 'Those days have already passed.' };
  if (toDate < addLocalDays(fromDate, MAX_DAYS_OFF_IN_A_ROW)) return null;
  const message = 'Days off can last a year at most. For longer, turn renewal off.';
  return { code: 'tooLong', message };
}
