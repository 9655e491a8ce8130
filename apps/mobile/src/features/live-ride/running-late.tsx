import { useSayRunningLate } from '@homebell/client';
import { AWAITING_PICKUP_STATUSES, type Ride } from '@homebell/domain';
import { Banner, Button, haptics } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';

/** One tap tells the driver that the child needs a few more minutes. */
export function RunningLate({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const say = useSayRunningLate();
  if (!AWAITING_PICKUP_STATUSES.includes(ride.status)) return null;
  if (ride.runningLateAt) {
    return <Banner tone="done" message={t('liveRide.runningLate.told', namesIn(ride))} />;
  }
  return (
    <>
      <Problem error={say.error} />
      <Button
        kind="tinted"
        icon="clock-alert-outline"
        label={t('liveRide.runningLate.tell', namesIn(ride))}
        busy={say.isPending}
        onPress={() => say.mutate(ride.id, { onSuccess: haptics.success })}
      />
    </>
  );
}
