import { type CountedRide, countRides, type Package, timesOn } from '@homebell/domain';
import type { PackageEntity } from './package.entity.ts';

type RenewalOutlook = Pick<Package, 'nextRenewal' | 'renewalProblem'>;

export function presentPackage(
  row: PackageEntity,
  rides: CountedRide[],
  outlook: RenewalOutlook,
): Package {
  const { series, payment } = row;
  const { timetable } = series;
  const isLatest = row.startDate === series.lastStartDate;
  const isHistory = row.status === 'expired' && !isLatest;
  const times = isHistory ? timesOn(timetable, row.endDate) : timetable[0];
  return {
    id: row.id,
    seriesId: series.id,
    parentId: row.parentId,
    childId: series.childId,
    homePlaceId: series.homePlaceId,
    schoolPlaceId: series.schoolPlaceId,
    orderId: row.orderId,
    status: row.status,
    period: series.period,
    startDate: row.startDate,
    endDate: row.endDate,
    weekdays: series.weekdays,
    amTime: times.amTime,
    pmTime: times.pmTime,
    amArriveBy: times.amArriveBy,
    pmArriveBy: times.pmArriveBy,
    dayTimes: times.dayTimes ?? [],
    timetable,
    ridesTotal: row.ridesTotal,
    ...countRides(row.ridesTotal, rides),
    km: series.km,
    fareMinor: row.fareMinor,
    priceMinor: payment.amountMinor,
    refundedMinor: payment.refundedMinor,
    currency: payment.currency,
    isLatest,
    renews: series.renews,
    ...outlook,
  };
}
