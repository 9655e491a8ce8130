import { useMoveRide } from '@homebell/client';
import {
  checkPickupTime,
  formatWallTime,
  FREE_CHANGE_MINUTES,
  type Instant,
  type Ride,
  toWallTime,
} from '@homebell/domain';
import { Banner, Confirmation, haptics } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, useArea, useNow } from '../../common/index.ts';
import { StrandedChildWarning } from '../../common/rides/cancellation-cost.tsx';
import { useStranding } from './use-stranding.ts';

/** Marks a ride that was moved on its own, and puts it back while there is still time. */
export function MovedNote({ ride, movedFrom }: { ride: Ride; movedFrom: Instant }) {
  const { t } = useTranslation('translation', { keyPrefix: 'ride.moved' });
  const { timeZone } = useArea();
  const move = useMoveRide();
  const [isAsking, setAsking] = useState(false);
  const usual = toWallTime(movedFrom, timeZone);
  const stranding = useStranding(ride, usual.date);
  const isSameDay = usual.date === toWallTime(ride.scheduledAt, timeZone).date;
  const pickup = isSameDay ? usual.time : formatWallTime(usual);
  const limits = { now: useNow(), timeZone, noticeMinutes: FREE_CHANGE_MINUTES };
  const isUsualTooSoon = checkPickupTime(new Date(movedFrom), limits) !== null;

  function putBack() {
    haptics.select();
    setAsking(false);
    move.mutate({ id: ride.id, ...usual });
  }
  const isHarmless = stranding.isKnown && !stranding.strandsChild;
  const action = {
    label: t('putBack'),
    busy: move.isPending,
    onPress: isHarmless ? putBack : () => setAsking(true),
  };

  return (
    <>
      <Banner
        tone="action"
        icon="clock-edit-outline"
        message={t('from', { pickup })}
        action={isUsualTooSoon ? undefined : action}
      />
      <Problem error={move.error} onRetry={action.onPress} />
      <Confirmation
        visible={isAsking}
        title={t('title', { pickup })}
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        disabled={!stranding.isKnown}
        onConfirm={putBack}
        onClose={() => setAsking(false)}
      >
        {stranding.strandsChild && <StrandedChildWarning />}
        <Problem error={stranding.error} onRetry={stranding.retry} />
      </Confirmation>
    </>
  );
}
