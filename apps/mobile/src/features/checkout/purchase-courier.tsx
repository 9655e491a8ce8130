import { RequestError } from '@homebell/client';
import { formatMoney } from '@homebell/domain';
import { BottomSheet, useToast } from '@homebell/ui';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, useIsOnline } from '../../common/index.ts';
import { unconfirmedPurchases, useConfirmPurchase } from './purchases.ts';

const RETRY_MS = 15_000;

/** Confirms the purchases that a lost connection, or the app being closed, cut short. */
export function PurchaseCourier() {
  const { t } = useTranslation('translation', { keyPrefix: 'checkout' });
  const toast = useToast();
  const isOnline = useIsOnline();
  const confirmation = useConfirmPurchase();
  const [refusal, setRefusal] = useState<unknown>(null);

  const confirmAll = useEffectEvent(async () => {
    for (const purchase of unconfirmedPurchases()) {
      try {
        const { status, amountMinor, currency } = await confirmation.mutateAsync(purchase);
        const price = formatMoney(amountMinor, currency);
        if (status === 'paid') toast(t('confirmedLater', { price }));
      } catch (error) {
        if (RequestError.isRefusal(error)) setRefusal(error);
      }
    }
  });

  useEffect(() => {
    if (isOnline) void confirmAll();
    const timer = setInterval(() => void confirmAll(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isOnline]);

  return (
    <BottomSheet visible={!!refusal} title={t('refusedLater')} onClose={() => setRefusal(null)}>
      <Problem error={refusal} />
    </BottomSheet>
  );
}
