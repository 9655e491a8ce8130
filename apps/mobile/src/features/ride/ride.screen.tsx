import { useRide } from '@homebell/client';
import { checkMovable, isOpenStatus, type RideDetail } from '@homebell/domain';
import { Button, Row, Screen } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { QueryScreen, type ScreenProps, useAppNavigation, useNow } from '../../common/index.ts';
import { sameRideAgain } from '../../common/rides/same-ride-again.ts';
import { wasBooked } from '../../common/rides/was-booked.ts';
import { RideProblems } from '../live-ride/ride-problems.tsx';
import { CancelRide } from './cancel-ride.tsx';
import { RideLinks } from './ride-links.tsx';
import { RidePlan } from './ride-plan.tsx';
import { RideTerms } from './ride-terms.tsx';

export function RideScreen({ route }: ScreenProps<'Ride'>) {
  const query = useRide(route.params.rideId);
  return (
    <QueryScreen query={query}>
      {(ride) => (
        <Screen key={ride.id} footer={<Actions ride={ride} />} onRefresh={query.refetch}>
          <RideProblems ride={ride} timeline={ride.timeline} />
          <RidePlan ride={ride} />
          <RideTerms ride={ride} />
          <RideLinks ride={ride} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function Actions({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation('translation', { keyPrefix: 'ride' });
  const navigation = useAppNavigation();
  const isMovable = !checkMovable(ride, useNow());
  const isOpen = isOpenStatus(ride.status);
  const open = (screen: 'MoveRide' | 'LiveRide' | 'PastRide') => () =>
    navigation.navigate(screen, { rideId: ride.id }, { pop: true });
  const bookAgain = () => navigation.replace('QuickRide', sameRideAgain(ride));

  return (
    <Row gap="sm">
      <CancelRide grow ride={ride} />
      {isMovable && <Button grow label={t('move.action')} onPress={open('MoveRide')} />}
      {isOpen && ride.driver && <Button grow label={t('watch')} onPress={open('LiveRide')} />}
      {!isOpen && wasBooked(ride) && (
        <Button grow kind="tinted" label={t('history')} onPress={open('PastRide')} />
      )}
      {!wasBooked(ride) && <Button grow label={t('bookAgain')} onPress={bookAgain} />}
    </Row>
  );
}
