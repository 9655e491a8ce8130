import { formatWallTime, type Instant, toWallTime } from '@homebell/domain';
import { differenceInMinutes } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';

/** "just now", "12 min ago", "today at 07:30" or "Mon 15 Mar at 07:30". */
export function timeAgo(at: Instant, now: Date, timeZone: string): string {
  const minutes = differenceInMinutes(now, at);
  if (minutes < 1) return 'just now';
  return minutes < minutesInHour ? `${minutes} min ago` : dayAndTime(at, now, timeZone);
}

export function dayAndTime(at: Instant, now: Date, timeZone: string): string {
  const wall = toWallTime(at, timeZone);
  const isToday = wall.date === toWallTime(now, timeZone).date;
  return isToday ? `today at ${wall.time}` : formatWallTime(wall);
}
