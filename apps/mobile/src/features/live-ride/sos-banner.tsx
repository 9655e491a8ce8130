import { useRideFrames } from '@homebell/client';
import type { Ride, SosFrame } from '@homebell/domain';
import { Banner } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { namesIn } from '../../common/rides/describe-ride.ts';

/** An SOS on this ride, until support resolves it. */
export function SosBanner({ ride }: { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'liveRide.sos' });
  const [heard, setHeard] = useState<Record<string, SosFrame['data']>>({});
  useRideFrames(ride, ({ event, data }) => {
    if (event === 'sos') setHeard((earlier) => ({ ...earlier, [data.id]: data }));
  });

  const sos = Object.values(heard).find(({ status }) => status !== 'resolved');
  if (!sos) return null;
  return (
    <Banner
      tone="danger"
      title={sos.raisedBy === ride.parentId ? t('own') : t('drivers', namesIn(ride))}
      message={t(sos.status === 'open' ? 'open' : 'acknowledged')}
    />
  );
}
