import {
  findNextPeriod,
  findSkippedPeriod,
  type LocalDate,
  type NextRenewal,
  periodFrom,
  type RenewalProblem,
  renewalTimeFor,
  type SchoolCalendar,
  type Tariff,
} from '@homebell/domain';
import { max } from 'date-fns';
import type { PackageEntity } from '../package.entity.ts';
import { pricePeriod } from '../price-period.ts';
import type { SeriesEntity } from '../series.entity.ts';

interface RenewalFacts {
  series: SeriesEntity;
  /** The series' unpaid and active packages. */
  periods: PackageEntity[];
  calendar: SchoolCalendar;
  tariff: Tariff;
}

const orderFor = (startDate: LocalDate, { periods }: RenewalFacts) =>
  periods.find((period) => period.startDate === startDate)?.payment;

function pricedPeriod(startDate: LocalDate, facts: RenewalFacts) {
  const { series, tariff } = facts;
  const priceMinor =
    orderFor(startDate, facts)?.amountMinor ?? pricePeriod(tariff, series).priceMinor;
  return { ...periodFrom(startDate, series.period), priceMinor };
}

export function presentNextRenewal(facts: RenewalFacts): NextRenewal | null {
  const { series, calendar } = facts;
  if (!series.renewAt) return null;
  const startDate = findNextPeriod(series, calendar);
  const chargeAt = max([series.renewAt, renewalTimeFor(startDate, calendar.timeZone)]);
  return { ...pricedPeriod(startDate, facts), chargeAt: chargeAt.toISOString() };
}

export function presentRenewalProblem(facts: RenewalFacts): RenewalProblem | null {
  const { series, periods, calendar } = facts;
  if (!series.renews) return null;
  const problemWith = (startDate: LocalDate, kind: RenewalProblem['kind']) => ({
    ...pricedPeriod(startDate, facts),
    kind,
    declineReason: orderFor(startDate, facts)?.declineReason ?? null,
  });

  if (series.stalledBy) return problemWith(findNextPeriod(series, calendar), series.stalledBy);
  const bought = periods.filter(({ status }) => status === 'active').map((one) => one.startDate);
  const skipped = findSkippedPeriod(series, bought, calendar);
  return skipped ? problemWith(skipped, 'skipped') : null;
}
