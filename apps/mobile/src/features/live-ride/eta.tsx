import { useLiveRide } from '@homebell/client';
import { isLiveStatus, isOpenStatus, minutesUntil, pickupOf, type Ride } from '@homebell/domain';
import { Column, type Ink, Row, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../common/index.ts';
import { useIsStale } from './use-is-stale.ts';

const COUNTDOWN_TICK_MS = 5000;

/** The minutes to the pickup, and then to the drop-off, with the time that they come to. */
export function Eta({ ride }: { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'liveRide.eta' });
  const { time } = useFormat();
  const now = useNow(COUNTDOWN_TICK_MS);
  const { status, etaAt } = useLiveRide(ride, (live) => ({
    status: live.status,
    etaAt: live.etaAt,
  }));
  const isStale = useIsStale(ride);

  if (!isOpenStatus(status)) return null;
  if (!isLiveStatus(status)) {
    return <FixedTime clock={time(ride.promisedAt ?? ride.scheduledAt)} caption={t('pickup')} />;
  }
  if (status === 'arrived') {
    const since = time(pickupOf(ride).arrivedAt ?? now);
    return <Reading large={t('here')} caption={t('arrivedAt')} clock={since} />;
  }
  if (!etaAt) return <Text ink="quiet">{t('unknown')}</Text>;
  // With no news, a countdown would run on to an arrival that nobody has seen.
  if (isStale) return <FixedTime ink="quiet" clock={time(etaAt)} caption={t('lastEstimate')} />;

  const minutes = minutesUntil(etaAt, now);
  const caption = t(status === 'onboard' ? 'dropOffAt' : 'arrivesAt');
  return <Reading large={t('minutes', { minutes })} caption={caption} clock={time(etaAt)} />;
}

interface ReadingProps {
  large: string;
  caption: string;
  clock: string;
}

/** What is happening now, and across from it the time of day. */
function Reading({ large, caption, clock }: ReadingProps) {
  return (
    <Row accessible justify="space-between" wrap>
      <Text variant="display" ink="live">
        {large}
      </Text>
      <Column gap="none" align="flex-end">
        <Text variant="caption" ink="quiet">
          {caption}
        </Text>
        <Text variant="heading" role={undefined}>
          {clock}
        </Text>
      </Column>
    </Row>
  );
}

/** A time of day with no countdown. */
function FixedTime({ clock, caption, ink }: { clock: string; caption: string; ink?: Ink }) {
  return (
    <Row accessible gap="sm" align="baseline" wrap>
      <Text variant="display" ink={ink}>
        {clock}
      </Text>
      <Text ink="quiet">{caption}</Text>
    </Row>
  );
}
