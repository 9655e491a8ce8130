import {
  formatLocalDate,
  formatMoney,
  type Instant,
  type LocalDate,
  type ServiceInfo,
  toWallTime,
} from '@homebell/domain';
import { createContext, use } from 'react';
import { dayAndTime, timeAgo } from '../../common/time-ago.ts';
import { useNow } from '../../common/use-now.ts';

export const AreaContext = createContext<ServiceInfo | null>(null);

/** Words times and money in the area's zone and currency, wherever the agent sits. */
export function useFormat() {
  const area = use(AreaContext);
  const now = useNow();
  if (!area) throw new Error('Render this inside <AreaContext>.');

  const { timeZone, currency } = area;
  return {
    currency,
    today: toWallTime(now, timeZone).date,
    ago: (at: Instant) => timeAgo(at, now, timeZone),
    when: (at: Instant) => dayAndTime(at, now, timeZone),
    time: (at: Instant) => toWallTime(at, timeZone).time,
    date: (date: LocalDate) => formatLocalDate(date, 'd MMM yyyy'),
    money: (amountMinor: number) => formatMoney(amountMinor, currency),
  };
}
