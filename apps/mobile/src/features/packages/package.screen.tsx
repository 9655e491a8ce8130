import { RequestError, usePackage, usePlaces } from '@homebell/client';
import { formatLocalDate, type Package } from '@homebell/domain';
import { Button, Card, ListRow, Pill, RowGroup, Screen, Section, Text } from '@homebell/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { GoBack, QueryScreen, type ScreenProps, useAppNavigation } from '../../common/index.ts';
import { StopRail } from '../../common/rides/stop-rail.tsx';
import { describeDates } from '../../common/time/day-words.ts';
import { CancelPackage } from './cancel-package.tsx';
import { PackageOverview } from './package-overview.tsx';
import { PackageTimetable } from './package-timetable.tsx';
import { RenewalAlert, RenewalSwitch } from './renewal.tsx';
import { isRunning, useMayBookMakeUp, useOtherPeriods } from './series.ts';
import { Statement } from './statement.tsx';
import { UnpaidPackage } from './unpaid-package.tsx';

export function PackageScreen({ route }: ScreenProps<'Package'>) {
  const query = usePackage(route.params.packageId);
  const wasDiscarded = query.data && RequestError.hasCode(query.error, 'notFound');
  if (wasDiscarded) return <GoBack />;

  return (
    <QueryScreen query={query}>
      {(bought) =>
        bought.status === 'pendingPayment' ? (
          <Screen>
            <Card>
              <PackageOverview bought={bought} />
              <UnpaidPackage unpaid={bought} />
            </Card>
          </Screen>
        ) : (
          <PaidPackage key={bought.id} bought={bought} />
        )
      }
    </QueryScreen>
  );
}

function PaidPackage({ bought }: { bought: Package }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages' });
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const mayBookMakeUp = useMayBookMakeUp(bought);
  const { id: packageId, status } = bought;
  const isOver = status === 'expired' || status === 'cancelled';

  const footer = isRunning(bought) && (
    <Button
      icon="clock-edit-outline"
      label={t('actions.changeTimes')}
      onPress={() => navigation.navigate('ChangeTimes', { packageId })}
    />
  );

  return (
    <Screen footer={footer} onRefresh={() => queryClient.invalidateQueries()}>
      <Card>
        <PackageOverview
          bought={bought}
          trailing={isOver && <Pill label={t(`statuses.${status}`)} />}
        />
        <RenewalAlert bought={bought} />
        {mayBookMakeUp && (
          <>
            <Button
              kind="tinted"
              icon="ticket-outline"
              label={t('actions.makeUp')}
              onPress={() => navigation.navigate('MakeUpRide', { packageId })}
            />
            <Text variant="caption" ink="quiet">
              {t('actions.credits', { date: formatLocalDate(bought.endDate) })}
            </Text>
          </>
        )}
      </Card>
      {isRunning(bought) && (
        <>
          <RenewalSwitch bought={bought} />
          <PackageTimetable bought={bought} />
          <Route bought={bought} />
        </>
      )}
      <Links bought={bought} />
      <Statement bought={bought} />
      <CancelPackage bought={bought} />
    </Screen>
  );
}

function Route({ bought }: { bought: Package }) {
  const { t } = useTranslation();
  const places = usePlaces().data;
  const home = places?.find(({ id }) => id === bought.homePlaceId);
  const school = places?.find(({ id }) => id === bought.schoolPlaceId);
  if (!home || !school) return null;
  return (
    <Section title={t('packages.route')}>
      <Card>
        <StopRail stops={[home, school]} />
      </Card>
    </Section>
  );
}

function Links({ bought }: { bought: Package }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.actions' });
  const navigation = useAppNavigation();
  const childId = bought.childId ?? undefined;
  return (
    <RowGroup>
      {useOtherPeriods(bought).map((other) => (
        <ListRow
          key={other.id}
          icon="calendar-range-outline"
          title={t(other.startDate > bought.startDate ? 'nextPeriod' : 'earlierPeriod')}
          subtitle={describeDates(other.startDate, other.endDate)}
          onPress={() => navigation.push('Package', { packageId: other.id })}
        />
      ))}
      {isRunning(bought) && (
        <ListRow
          icon="beach"
          title={t('daysOff')}
          onPress={() => navigation.navigate('DaysOff', { childId })}
        />
      )}
      {!isRunning(bought) && bought.isLatest && (
        <ListRow
          icon="plus"
          title={t('setUpNew')}
          onPress={() => navigation.navigate('PackageSetup', { childId })}
        />
      )}
      <ListRow
        icon="receipt-text-outline"
        title={t('receipt')}
        onPress={() => navigation.navigate('Receipt', { paymentId: bought.orderId })}
      />
    </RowGroup>
  );
}
