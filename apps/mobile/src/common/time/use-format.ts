import {
  addLocalDays,
  formatLocalDate,
  formatMoney,
  type Instant,
  type LocalDate,
  toWallTime,
} from '@homebell/domain';
import { useTranslation } from 'react-i18next';
import { useArea } from '../session/signed-in.context.ts';
import { useToday } from './use-now.ts';

/** Words times, days and money for people, in the area's zone and currency. */
export function useFormat() {
  const { t } = useTranslation();
  const { timeZone, currency } = useArea();
  const today = useToday();

  /** "Today", "Tomorrow", "Yesterday" or "Wed 17 Mar", with the year if it isn't this one. */
  function date(localDate: LocalDate): string {
    if (localDate === today) return t('common.days.today');
    if (localDate === addLocalDays(today, 1)) return t('common.days.tomorrow');
    if (localDate === addLocalDays(today, -1)) return t('common.days.yesterday');
    const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
    return formatLocalDate(localDate, isThisYear ? undefined : 'EEE d MMM yyyy');
  }

  const day = (at: Date | Instant) => date(toWallTime(at, timeZone).date);
  const time = (at: Date | Instant) => toWallTime(at, timeZone).time;

  return {
    date,
    day,
    time,
    dayAndTime: (at: Date | Instant) => t('common.days.at', { day: day(at), time: time(at) }),
    money: (amountMinor: number) => formatMoney(amountMinor, currency),
  };
}
