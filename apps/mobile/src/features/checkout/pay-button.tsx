import { formatMoney, type Payment } from '@homebell/domain';
import { Banner, Button, haptics } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, useAppNavigation } from '../../common/index.ts';
import { type Paying, useBillingQuote } from './purchases.ts';

interface Attempt {
  order: Payment;
  paying: Paying;
}

interface PayButtonProps extends Attempt {
  /** The summary holds the terms, so nothing is bought before it shows. */
  hasSummary: boolean;
}

/** Opens the payment sheet. After a failure it says why, and becomes Retry. */
export function PayButton({ order, paying, hasSummary }: PayButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const quote = useBillingQuote(order.id);
  const { amountMinor, currency } = quote.data ?? order;
  const price = formatMoney(amountMinor, currency);
  const hasFailed =
    !paying.isPending && (paying.isError || paying.awaitsConfirmation || order.status === 'failed');
  // A renewal arrives here already declined, and its first try should name the price.
  const isRetry = hasFailed && (!paying.isIdle || paying.awaitsConfirmation);
  const needsPurchase = !paying.awaitsConfirmation;

  const pay = () =>
    paying.mutate(undefined, {
      onSettled: (payment) => (payment?.status === 'paid' ? haptics.success() : haptics.warn()),
    });

  return (
    <>
      {hasFailed && <Failure order={order} paying={paying} />}
      {needsPurchase && quote.isLoadingError && (
        <Problem error={quote.error} onRetry={() => void quote.refetch()} />
      )}
      <Button
        icon={isRetry ? 'refresh' : 'lock-outline'}
        label={isRetry ? t('common.retry') : t('checkout.pay', { price })}
        busy={paying.isPending}
        disabled={needsPurchase && !(quote.data && hasSummary)}
        onPress={pay}
      />
      {hasFailed && (
        <Button
          kind="text"
          label={t('checkout.askSupport')}
          onPress={() => navigation.navigate('SupportChat')}
        />
      )}
    </>
  );
}

function Failure({ order, paying }: Attempt) {
  const { t } = useTranslation('translation', { keyPrefix: 'checkout' });
  if (paying.awaitsConfirmation) {
    return <Banner title={t('unconfirmed.title')} message={t('unconfirmed.message')} />;
  }
  if (paying.error) return <Problem error={paying.error} />;
  const message = [order.declineReason, t('notCharged')].filter(Boolean).join(' ');
  return <Banner tone="danger" title={t('declined')} message={message} />;
}
