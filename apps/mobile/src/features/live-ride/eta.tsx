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
    const pickupAt = time(ride.promisedAt ?? ride.scheduledAt);
    return <Reading ink="plain" large={pickupAt} caption={t('pickupAt')} />;
  }
  if (status === 'arrived') {
    const since = time(pickupOf(ride).arrivedAt ?? now);
    return <Reading large={t('here')} caption={t('arrivedAt')} clock={since} />;
  }
  if (!etaAt) return <Text ink="quiet">{t('unknown')}</Text>;
  // With no news, a countdown would run on to an arrival that nobody has seen.
  if (isStale) return <Reading ink="quiet" large={time(etaAt)} caption={t('lastEstimate')} />;

  const minutes = minutesUntil(etaAt, now);
  const caption = t(status === 'onboard' ? 'dropOffAt' : 'pickupAt');
  return <Reading large={t('minutes', { minutes })} caption={caption} clock={time(etaAt)} />;
}

interface ReadingProps {
  large: string;
  caption: string;
  clock?: string;
  ink?: Ink;
}

function Reading({ large, caption, clock, ink = 'live' }: ReadingProps) {
  return (
    <Row accessible justify="space-between" wrap>
      <Text variant="display" ink={ink}>
        {large}
      </Text>
      <Column gap="none" align="flex-end">
        <Text variant="caption" ink="quiet">
          {caption}
        </Text>
        {!!clock && (
          <Text variant="heading" role={undefined}>
            {clock}
          </Text>
        )}
      </Column>
    </Row>
  );
}
