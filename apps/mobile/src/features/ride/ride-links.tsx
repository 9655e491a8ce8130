import { usePackage } from '@homebell/client';
import { isOpenStatus, type Ride, toWallTime } from '@homebell/domain';
import { ListRow, RowGroup } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useArea, useToday } from '../../common/index.ts';
import { useTodaysRides } from '../../common/rides/use-todays-rides.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { offersDayOff } from '../home/group-rides.ts';
import { useMayBookMakeUp } from '../packages/series.ts';
import { isCalledOff } from './is-called-off.ts';

/** Where a package's ride leads: to the whole day off, to a make-up ride, and to the package. */
export function RideLinks({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { date } = toWallTime(ride.scheduledAt, useArea().timeZone);
  const todaysRides = useTodaysRides().data ?? [];
  const { packageId, type } = ride;
  const mayBookMakeUp = useMayBookMakeUp(usePackage(packageId).data);
  if (!packageId || type === 'quick') return null;

  const isOpen = isOpenStatus(ride.status);
  const isToday = date === today;
  const childId = ride.childId ?? undefined;

  return (
    <RowGroup>
      {(isToday ? offersDayOff(ride, todaysRides) : isOpen) && (
        <ListRow
          icon="calendar-remove-outline"
          title={t(isToday ? 'ride.notGoingToday' : 'ride.dayOff')}
          onPress={() => navigation.navigate('DaysOff', { childId, date })}
        />
      )}
      {isCalledOff(ride) && mayBookMakeUp && (
        <ListRow
          icon="ticket-outline"
          title={t('packages.actions.makeUp')}
          onPress={() => navigation.navigate('MakeUpRide', { packageId, type })}
        />
      )}
      <ListRow
        icon="bag-personal-outline"
        title={t('ride.package', namesIn(ride))}
        onPress={() => navigation.navigate('Package', { packageId }, { pop: true })}
      />
    </RowGroup>
  );
}
