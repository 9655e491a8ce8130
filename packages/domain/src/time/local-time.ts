import { TZDate, tzOffset } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** ISO 8601, such as `2027-03-15T11:30:00.000Z`. */
export type Instant = string;
/** A day on the area's calendar, such as `2027-03-15`. */
export type LocalDate = string;
/** A time on the area's clocks, such as `07:30`. */
export type LocalTime = string;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
/** 1 is Monday. */
export type Weekday = (typeof WEEKDAYS)[number];

export interface WallTime {
  date: LocalDate;
  time: LocalTime;
}

export function isLocalDate(text: string): boolean {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(parseISO(text).getTime());
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function fromWallTime({ date, time }: WallTime, timeZone: string): Date {
  const wall = new Date(`${date}T${time}Z`);
  const zoned = new TZDate(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    timeZone,
  );
  return new Date(zoned.getTime());
}

export function toWallTime(at: Date | Instant, timeZone: string): WallTime {
  const instant = new Date(at);
  const offsetMs = tzOffset(timeZone, instant) * millisecondsInMinute;
  const wall = new Date(instant.getTime() + offsetMs).toISOString();
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export function startOfLocalDay(date: LocalDate, timeZone: string): Date {
  return fromWallTime({ date, time: '00:00' }, timeZone);
}

export function addLocalDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * millisecondsInDay).toISOString().slice(0, 10);
}

export function weekdayOf(date: LocalDate): Weekday {
  return (new Date(date).getUTCDay() || 7) as Weekday;
}

/** Words a date for people: "Mon 15 Mar", or by any other date-fns pattern. */
export function formatLocalDate(date: LocalDate, pattern = 'EEE d MMM'): string {
  return format(parseISO(date), pattern);
}

/** "Mon 15 Mar at 07:30" */
export function formatWallTime({ date, time }: WallTime): string {
  return `${formatLocalDate(date)} at ${time}`;
}
