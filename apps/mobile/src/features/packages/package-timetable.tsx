import {
  formatLocalDate,
  type Package,
  SCHOOL_RIDE_TYPES,
  type TimesChange,
  timesOn,
  type Weekday,
} from '@homebell/domain';
import { Section } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../common/index.ts';
import { describeWeekdays } from '../../common/time/day-words.ts';
import { LegTable } from '../../common/pickup-times/leg-table.tsx';
import { laterDate } from '../../common/time/wall-clock.ts';
import { daysWithOwnTimes, findOwnTime, planFrom } from '../../common/pickup-times/week-plan.ts';

/** The times in force, and then each change that is still to come. */
export function PackageTimetable({ bought }: { bought: Package }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.times' });
  const present = timesOn(bought.timetable, laterDate(useToday(), bought.startDate));
  const toCome = bought.timetable.filter(({ fromDate }) => fromDate > present.fromDate).reverse();

  return [present, ...toCome].map((times) => (
    <Section
      key={times.fromDate}
      title={times === present ? t('title') : t('from', { date: formatLocalDate(times.fromDate) })}
    >
      <TimesTable times={times} weekdays={bought.weekdays} />
    </Section>
  ));
}

/** The days that keep the usual times share a row. */
function TimesTable({ times, weekdays }: { times: TimesChange; weekdays: Weekday[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.times' });
  const plan = planFrom(times);
  const ownDays = daysWithOwnTimes(plan, weekdays);
  const usualDays = weekdays.filter((day) => !ownDays.includes(day));

  const rows = [usualDays, ...ownDays.map((day) => [day])].flatMap((days) => {
    const [weekday] = days;
    if (!weekday) return [];
    const cells = SCHOOL_RIDE_TYPES.map((type) => {
      const { pickup = '', arriveBy } =
        findOwnTime(plan, weekday, type)?.wanted ?? plan.usual[type];
      return { type, text: pickup, note: arriveBy && t('arriveBy', { time: arriveBy }) };
    });
    return { day: describeWeekdays(days), cells };
  });
  return <LegTable rows={rows} />;
}
