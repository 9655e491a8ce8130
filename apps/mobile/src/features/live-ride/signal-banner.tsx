import { useLiveRide } from '@homebell/client';
import type { Ride } from '@homebell/domain';
import { Banner, useAnnouncement } from '@homebell/ui';
import { differenceInSeconds, secondsToMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../common/index.ts';

const AGE_TICK_MS = 1000;

/** "Reconnecting…" is about this phone's connection, and "Signal lost" about the driver's. */
export function SignalBanner({ ride }: { ride: Ride }) {
  const { isReconnecting, signalLost } = useLiveRide(ride, (live) => ({
    isReconnecting: live.connection === 'reconnecting',
    signalLost: live.signalLost,
  }));
  if (!isReconnecting && !signalLost) return null;
  return <Outage ride={ride} isOurs={isReconnecting} />;
}

function Outage({ ride, isOurs }: { ride: Ride; isOurs: boolean }) {
  const { t } = useTranslation();
  const age = usePositionAge(ride);
  const title = t(isOurs ? 'liveRide.reconnecting' : 'liveRide.signalLost');
  useAnnouncement(title);

  if (isOurs) return <Banner icon="sync" title={title} message={age} />;
  const message = `${age} ${t('liveRide.supportKnows')}`;
  return <Banner icon="signal-off" title={title} message={message} />;
}

function usePositionAge(ride: Ride): string {
  const { t } = useTranslation();
  const now = useNow(AGE_TICK_MS);
  const seenAt = useLiveRide(ride, ({ position }) => position?.at);
  if (!seenAt) return t('liveRide.noPosition');
  const seconds = Math.max(0, differenceInSeconds(now, seenAt));
  const minutes = secondsToMinutes(seconds);
  return minutes > 0
    ? t('liveRide.positionMinutes', { count: minutes })
    : t('liveRide.positionSeconds', { count: seconds });
}
