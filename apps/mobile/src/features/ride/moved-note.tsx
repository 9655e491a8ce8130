import { useMoveRide } from '@homebell/client';
import {
  checkPickupTime,
  formatWallTime,
  FREE_CHANGE_MINUTES,
  type Instant,
  type Ride,
  toWallTime,
} from '@homebell/domain';
import { Banner, haptics } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, useArea, useNow } from '../../common/index.ts';

/** Marks a ride that was moved on its own, and puts it back while there is still time. */
export function MovedNote({ ride, movedFrom }: { ride: Ride; movedFrom: Instant }) {
  const { t } = useTranslation();
  const { timeZone } = useArea();
  const move = useMoveRide();
  const usual = toWallTime(movedFrom, timeZone);
  const limits = { now: useNow(), timeZone, noticeMinutes: FREE_CHANGE_MINUTES };
  const isUsualTooSoon = checkPickupTime(new Date(movedFrom), limits) !== null;

  function putBack() {
    haptics.select();
    move.mutate({ id: ride.id, ...usual });
  }
  const action = { label: t('ride.putBack'), busy: move.isPending, onPress: putBack };

  return (
    <>
      <Banner
        tone="action"
        icon="clock-edit-outline"
        message={t('ride.movedFrom', { usual: formatWallTime(usual) })}
        action={isUsualTooSoon ? undefined : action}
      />
      <Problem error={move.error} onRetry={putBack} />
    </>
  );
}
