import { type LocalDate, type LocalTime } from '@homebell/domain';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

const minuteOfDay = (time: LocalTime) =>
  Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Counts forward, through midnight if need be. */
export function minutesBetween(from: LocalTime, to: LocalTime): number {
  return (minuteOfDay(to) - minuteOfDay(from) + minutesInDay) % minutesInDay;
}

/** Stops at either end of the day. */
export function shiftTime(time: LocalTime, minutes: number): LocalTime {
  const minute = Math.min(Math.max(minuteOfDay(time) + minutes, 0), minutesInDay - 1);
  return `${twoDigits(Math.floor(minute / minutesInHour))}:${twoDigits(minute % minutesInHour)}`;
}

export const laterDate = (one: LocalDate, other: LocalDate) => (one > other ? one : other);
