import { formatLocalDate, type Instant, toWallTime } from '@homebell/domain';
import { useTranslation } from 'react-i18next';
import { useArea } from '../session/signed-in.context.ts';
import { useToday } from './use-now.ts';

/** Words a moment to follow "until": "06:30" today, and otherwise "06:30 on Wed 17 Mar". */
export function useDeadline(at: Date | Instant): string {
  const { t } = useTranslation();
  const { date, time } = toWallTime(at, useArea().timeZone);
  return date === useToday() ? time : t('times.timeOn', { time, date: formatLocalDate(date) });
}
