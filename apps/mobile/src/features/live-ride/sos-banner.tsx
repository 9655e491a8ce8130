import { useSosOnRide } from '@homebell/client';
import type { Ride } from '@homebell/domain';
import { Banner } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { namesIn } from '../../common/rides/describe-ride.ts';

/** An SOS on this ride, until support resolves it. */
export function SosBanner({ ride }: { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'liveRide.sos' });
  const sos = useSosOnRide(ride.id);
  if (!sos) return null;
  return (
    <Banner
      tone="danger"
      title={sos.raisedBy === ride.parentId ? t('own') : t('drivers', namesIn(ride))}
      message={t(sos.status === 'open' ? 'open' : 'acknowledged')}
    />
  );
}
