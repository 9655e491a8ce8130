import { useRide } from '@homebell/client';
import { cancellationFee, isOpenStatus, type RideDetail, searchWindowFor } from '@homebell/domain';
import { Button, Card, Column, Screen, StateMessage, Text } from '@homebell/ui';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  QueryScreen,
  type ScreenProps,
  useAppNavigation,
  useFormat,
  useNow,
  useOpenTab,
} from '../../common/index.ts';
import { describeRide } from '../../common/rides/describe-ride.ts';
import { sameRideAgain } from '../../common/rides/same-ride-again.ts';
import { useDeadline } from '../../common/time/use-deadline.ts';
import { StopRail } from '../../common/rides/stop-rail.tsx';
import { CancelRide } from '../ride/cancel-ride.tsx';
import { RideTerms } from '../ride/ride-terms.tsx';
import { CallSupport } from '../sos/call-support.tsx';
import { Beacon } from './beacon.tsx';

/** Live Ride takes over from the first driver on, even if that one has handed the ride back. */
const hasFoundDriver = ({ status, timeline }: RideDetail) =>
  status === 'completed' ||
  (isOpenStatus(status) && timeline.some((entry) => entry.status === 'assigned'));

export function SearchingScreen({ route, navigation }: ScreenProps<'Searching'>) {
  const { rideId } = route.params;
  const query = useRide(rideId);
  const isFound = !!query.data && hasFoundDriver(query.data);

  useFocusEffect(
    useCallback(() => {
      if (isFound) navigation.replace('LiveRide', { rideId });
    }, [isFound, navigation, rideId]),
  );

  return (
    <QueryScreen query={query}>
      {(ride) => (
        <Screen footer={<Actions ride={ride} />} onRefresh={query.refetch}>
          {isOpenStatus(ride.status) ? <Search ride={ride} /> : <Outcome ride={ride} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

function Search({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const paidAt = ride.timeline.find(({ status }) => status === 'searching')?.at ?? now;
  const { searchUntil } = searchWindowFor(ride.type, new Date(ride.scheduledAt), new Date(paidAt));
  const deadline = useDeadline(searchUntil);

  return (
    <>
      <Column gap="sm" align="center" justify="center" style={{ flexGrow: 1 }}>
        <Beacon />
        <Text variant="heading" align="center">
          {describeRide(ride, now).sentence}
        </Text>
        <Text ink="quiet" align="center">
          {t('searching.answerBy', { deadline })}
        </Text>
      </Column>
      <Card>
        <StopRail stops={ride.stops} />
      </Card>
    </>
  );
}

function Outcome({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation('translation', { keyPrefix: 'searching' });
  const navigation = useAppNavigation();
  const { sentence, tone } = describeRide(ride, useNow());
  const fare = useFormat().money(ride.fareMinor);
  const message = ride.status === 'noDriver' ? t('refunded', { fare }) : undefined;
  const paymentId = ride.orderId;

  return (
    <StateMessage icon="car-off" tone={tone} title={sentence} message={message}>
      <RideTerms ride={ride} />
      {!!paymentId && (
        <Button
          kind="text"
          icon="receipt-text-outline"
          label={t('receipt')}
          onPress={() => navigation.navigate('Receipt', { paymentId })}
        />
      )}
    </StateMessage>
  );
}

function Actions({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  return (
    <>
      {ride.status === 'searching' && <CostOfCancelling ride={ride} />}
      {ride.status === 'noDriver' && <NextSteps ride={ride} />}
      {ride.status === 'cancelled' && (
        <Button label={t('common.done')} onPress={() => openTab('Home')} />
      )}
      <CancelRide ride={ride} />
    </>
  );
}

function CostOfCancelling({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const feeMinor = cancellationFee(ride, useNow());
  const fee = useFormat().money(feeMinor);

  return (
    <Text variant="caption" ink="quiet" align="center">
      {feeMinor > 0 ? t('searching.fee', { fee }) : t('searching.free')}
    </Text>
  );
}

function NextSteps({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <Button
        label={t('searching.tryAgain')}
        onPress={() => navigation.replace('QuickRide', sameRideAgain(ride))}
      />
      <CallSupport kind="tinted" />
    </>
  );
}
