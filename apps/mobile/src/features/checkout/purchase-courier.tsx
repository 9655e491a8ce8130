import { RequestError } from '@homebell/client';
import { formatMoney } from '@homebell/domain';
import { useToast } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useRetries } from '../../common/queries/use-retries.ts';
import { useConfirmPurchase, useUnconfirmed } from './purchases.ts';

/** Longer than a request can take, so that the Payment screen's own confirmation ends first. */
const RETRY_MS = 15_000;

/** Confirms the purchases that a lost connection, or the app being closed, cut short. */
export function PurchaseCourier() {
  const { t } = useTranslation('translation', { keyPrefix: 'checkout' });
  const toast = useToast();
  const { purchases } = useUnconfirmed();
  const confirmation = useConfirmPurchase();

  async function confirmAll() {
    for (const purchase of purchases) {
      try {
        const { status, amountMinor, currency } = await confirmation.mutateAsync(purchase);
        const price = formatMoney(amountMinor, currency);
        if (status === 'paid') toast(t('confirmedLater', { price }));
      } catch (error) {
        if (RequestError.isRefusal(error)) toast(error.message);
      }
    }
  }

  useRetries(confirmAll, purchases.length > 0, RETRY_MS);
  return null;
}
