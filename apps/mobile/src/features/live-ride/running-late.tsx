import { useSayRunningLate } from '@homebell/client';
import type { Ride } from '@homebell/domain';
import { Banner, Button, haptics } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../common/index.ts';
import { namesIn } from '../../common/rides/describe-ride.ts';
import { isBeforePickup } from './find-ride-problems.ts';

/** One tap tells the driver that the child needs a few more minutes. */
export function RunningLate({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const say = useSayRunningLate();
  if (!isBeforePickup(ride)) return null;
  if (ride.runningLateAt) {
    return <Banner tone="done" message={t('liveRide.runningLate.told', namesIn(ride))} />;
  }
  return (
    <>
      <Button
        kind="tinted"
        icon="clock-alert-outline"
        label={t('liveRide.runningLate.tell', namesIn(ride))}
        busy={say.isPending}
        onPress={() => say.mutate(ride.id, { onSuccess: haptics.success })}
      />
      <Problem error={say.error} />
    </>
  );
}
