import { useCancellationCost, useCancelRide } from '@homebell/client';
import { canChangeStatus, type CancellationConsent, type Ride } from '@homebell/domain';
import { Button, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../common/index.ts';
import { CostConfirmation } from '../../common/rides/cost-confirmation.tsx';
import { namesIn } from '../../common/rides/describe-ride.ts';

interface CancelRideProps {
  ride: Ride;
  /** Shares a row with its neighbours. */
  grow?: boolean;
  onCancelled?: () => void;
}

/** A button that cancels the ride once its cost has been seen. It hides when that can't be done. */
export function CancelRide({ ride, grow, onCancelled }: CancelRideProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'ride' });
  const format = useFormat();
  const toast = useToast();
  const [wasOpened, setOpened] = useState(false);
  const isCancellable = canChangeStatus(ride.status, 'cancelled', 'parent');
  // If the child gets in meanwhile, the sheet stays: closing it would look like success.
  const isAsking = wasOpened && ride.status !== 'cancelled';
  const cost = useCancellationCost(isAsking ? ride.id : null);
  const cancel = useCancelRide();
  const feeMinor = cost.data?.feeMinor ?? 0;
  const fee = format.money(feeMinor);

  function confirm(consent: CancellationConsent) {
    const onSuccess = () => {
      toast(t('cancel.done'));
      onCancelled?.();
    };
    cancel.mutate({ id: ride.id, ...consent }, { onSuccess });
  }

  return (
    <>
      {isCancellable && (
        <Button
          grow={grow}
          kind="tinted"
          tone="neutral"
          label={t('cancel.action')}
          onPress={() => setOpened(true)}
        />
      )}
      <CostConfirmation
        visible={isAsking && !cancel.isSuccess}
        title={t('cancel.title', { ride: t(`names.${ride.type}`, namesIn(ride)) })}
        message={format.dayAndTime(ride.scheduledAt)}
        confirmLabel={feeMinor > 0 ? t('cancel.confirmWithFee', { fee }) : t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        cost={cost}
        write={cancel}
        onConfirm={confirm}
        onClose={() => setOpened(false)}
      />
    </>
  );
}
