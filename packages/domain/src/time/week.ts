import { addLocalDays, type LocalDate, weekdayOf } from './local-time.ts';

export const mondayOf = (date: LocalDate) => addLocalDays(date, 1 - weekdayOf(date));
