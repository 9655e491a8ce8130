import { useDiscardPackage } from '@homebell/client';
import type { Package } from '@homebell/domain';
import { Banner, Button, Row } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, useAppNavigation, useFormat } from '../../common/index.ts';

/** The two ways on from a package that was ordered and not paid for. */
export function UnpaidPackage({ unpaid }: { unpaid: Package }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.unpaid' });
  const navigation = useAppNavigation();
  const discard = useDiscardPackage();
  const price = useFormat().money(unpaid.priceMinor);

  return (
    <>
      <Banner title={t('title')} message={t('message', { price })} />
      <Problem error={discard.error} />
      <Row gap="sm">
        <Button
          grow
          kind="tinted"
          tone="neutral"
          label={t('discard')}
          busy={discard.isPending}
          onPress={() => discard.mutate(unpaid.id)}
        />
        <Button
          grow
          kind="tinted"
          label={t('pay')}
          onPress={() => navigation.navigate('Payment', { orderId: unpaid.orderId })}
        />
      </Row>
    </>
  );
}
