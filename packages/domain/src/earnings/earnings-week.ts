import { addLocalDays, type LocalDate, toWallTime, WEEKDAYS } from '../time/local-time.ts';
import type { Earning, EarningsWeek } from './earnings.types.ts';

const totalOf = (earnings: Earning[]) =>
  earnings.reduce((total, { amountMinor }) => total + amountMinor, 0);

/** Sorts one week's earnings into its days. A ride counts on the day of its pickup. */
export function toEarningsWeek(all: Earning[], monday: LocalDate, timeZone: string): EarningsWeek {
  const days = WEEKDAYS.map((weekday) => {
    const date = addLocalDays(monday, weekday - 1);
    const earnings = all.filter(
      ({ scheduledAt }) => toWallTime(scheduledAt, timeZone).date === date,
    );
    return { date, totalMinor: totalOf(earnings), earnings };
  });
  return { totalMinor: totalOf(all), days };
}
