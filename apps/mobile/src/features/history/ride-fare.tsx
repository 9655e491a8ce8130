import { usePackage } from '@homebell/client';
import type { Ride } from '@homebell/domain';
import { Banner, Button, Card, FactRow, Section } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useFormat } from '../../common/index.ts';
import { RideTerms } from '../ride/ride-terms.tsx';

/** An ended ride's fare, what became of it, and the way to its receipt. */
export function RideFare({ ride }: { ride: Ride }) {
  const { t } = useTranslation('translation', { keyPrefix: 'history.fare' });
  const { money } = useFormat();
  const navigation = useAppNavigation();
  const { packageId } = ride;
  const paymentId = usePackage(packageId).data?.orderId ?? ride.orderId;

  return (
    <Section title={t('title')}>
      <Card>
        <FactRow
          label={t(packageId ? 'packageRide' : 'ride', { km: ride.km.toFixed(1) })}
          value={money(ride.fareMinor)}
        />
        {ride.status === 'cancelled' && <RideTerms ride={ride} />}
        {ride.status === 'noDriver' && (
          <Banner tone="neutral" message={t(packageId ? 'credit' : 'refunded')} />
        )}
        {!!paymentId && (
          <Button
            kind="tinted"
            icon="receipt-text-outline"
            label={t(packageId ? 'packageReceipt' : 'receipt')}
            onPress={() => navigation.navigate('Receipt', { paymentId })}
          />
        )}
      </Card>
    </Section>
  );
}
