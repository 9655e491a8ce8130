import { type Package, type Ride, timesOn } from '@homebell/domain';
import { Banner, Card, FactRow, Line } from '@homebell/ui';
import { isAfter } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { StopRail } from '../../common/rides/stop-rail.tsx';
import { describeDates, describeWeekdays } from '../../common/time/day-words.ts';
import { useRider } from '../packages/use-rider.ts';

export function PackageSummary({ ordered }: { ordered: Package }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const rider = useRider(ordered.childId);
  const { amTime, pmTime, dayTimes } = timesOn(ordered.timetable, ordered.startDate);
  const sum = t('packages.sum', { count: ordered.ridesTotal, fare: money(ordered.fareMinor) });

  return (
    <>
      <Card>
        <ChildHeading
          child={rider}
          title={rider.name}
          subtitle={t(`packages.names.${ordered.period}`)}
        />
        <Line />
        <FactRow
          label={t('checkout.dates')}
          value={describeDates(ordered.startDate, ordered.endDate, 'd MMM')}
        />
        <FactRow label={t('checkout.days')} value={describeWeekdays(ordered.weekdays)} />
        <FactRow
          label={t(dayTimes?.length ? 'checkout.usualPickups' : 'checkout.pickups')}
          value={t('checkout.bothTimes', { amTime, pmTime })}
        />
        <FactRow label={t('checkout.price')} value={sum} />
        <Line />
        <FactRow total label={t('checkout.total')} value={money(ordered.priceMinor)} />
      </Card>
      {ordered.renews && (
        <Banner tone="action" icon="autorenew" message={t(`checkout.renews.${ordered.period}`)} />
      )}
    </>
  );
}

export function RideSummary({ ride }: { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'checkout' });
  const format = useFormat();
  const names = namesIn(ride);
  const isForLater = isAfter(ride.scheduledAt, useNow());

  return (
    <Card>
      <ChildHeading
        child={{ ...ride.child, name: names.child }}
        title={t('quickRide', names)}
        subtitle={isForLater ? format.dayAndTime(ride.scheduledAt) : t('asSoonAsPossible')}
      />
      <Line />
      <StopRail stops={ride.stops} />
      <Line />
      <FactRow label={t('distance')} value={t('km', { km: ride.km.toFixed(1) })} />
      <FactRow total label={t('total')} value={format.money(ride.fareMinor)} />
    </Card>
  );
}
