import {
  canChangeStatus,
  cancellationFee,
  checkMovable,
  freeChangeDeadline,
  type Ride,
} from '@homebell/domain';
import { Banner, Button, Column, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useFormat, useNow } from '../../common/index.ts';
import { sameRideAgain } from '../../common/rides/same-ride-again.ts';
import { useDeadline } from '../../common/time/use-deadline.ts';
import { RunningLate } from '../live-ride/running-late.tsx';
import { MovedNote } from './moved-note.tsx';

/** What can still be done about a ride, and until when. For a cancelled one, what it cost. */
export function RideTerms({ ride }: { ride: Ride }) {
  const refusal = checkMovable(ride, useNow());
  if (!refusal) return <FreeToChange ride={ride} />;
  if (ride.status === 'cancelled') return <CancelledNote ride={ride} />;

  const isAwaited =
    ride.status !== 'pendingPayment' && canChangeStatus(ride.status, 'cancelled', 'parent');
  return isAwaited && <TooLateToMove ride={ride} rule={refusal.message} />;
}

function FreeToChange({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const deadline = useDeadline(freeChangeDeadline(ride.scheduledAt));
  return (
    <Column gap="sm">
      {!!ride.movedFrom && <MovedNote ride={ride} movedFrom={ride.movedFrom} />}
      <Banner tone="done" icon="clock-check-outline" message={t('ride.deadline', { deadline })} />
    </Column>
  );
}

function TooLateToMove({ ride, rule }: { ride: Ride; rule: string }) {
  const { t } = useTranslation('translation', { keyPrefix: 'ride.locked' });
  const navigation = useAppNavigation();
  const { money } = useFormat();
  const feeMinor = cancellationFee(ride, useNow());
  const cost = feeMinor > 0 ? t('fee', { fee: money(feeMinor) }) : t('free');

  return (
    <Column gap="sm">
      <RunningLate ride={ride} />
      <Banner tone="neutral" icon="lock-clock" title={t('title')} message={`${rule} ${cost}`} />
      <Button
        kind="tinted"
        icon="car-outline"
        label={t('quickRide')}
        onPress={() => navigation.navigate('QuickRide', sameRideAgain(ride))}
      />
      {!ride.driver && (
        <Text variant="caption" ink="quiet">
          {t('noDriverYet')}
        </Text>
      )}
    </Column>
  );
}

function outcomeOf({ cancelReason, cancelFeeMinor, packageId }: Ride) {
  if (cancelReason === 'unpaid') return 'unpaid';
  if (cancelFeeMinor > 0) return 'fee';
  const hasEndedPackage = cancelReason === 'packageCancelled' || cancelReason === 'accountDeletion';
  return packageId && !hasEndedPackage ? 'credit' : 'refund';
}

function CancelledNote({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const fee = useFormat().money(ride.cancelFeeMinor);
  return <Banner tone="neutral" message={t(`ride.cancelled.${outcomeOf(ride)}`, { fee })} />;
}
