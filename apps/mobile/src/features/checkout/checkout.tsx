import { RequestError } from '@homebell/client';
import { ORDER_LIFE_MINUTES, type Payment } from '@homebell/domain';
import { Button, Screen, StateMessage, Text } from '@homebell/ui';
import { differenceInMinutes, isAfter } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useNow } from '../../common/index.ts';
import { useDeadline } from '../../common/time/use-deadline.ts';
import { Paid, type PaidProps } from './paid.tsx';
import { PayButton } from './pay-button.tsx';
import { usePayOrder } from './purchases.ts';

interface CheckoutProps extends Omit<PaidProps, 'payment'> {
  order: Payment;
  /** What was ordered has been discarded or cancelled since. */
  isWithdrawn: boolean;
  hasSummary: boolean;
  /** The order's summary, or its skeleton or error. */
  children: ReactNode;
}

/** Takes an order from its summary to its receipt, or to its end. */
export function Checkout({
  order,
  isWithdrawn,
  hasSummary,
  children,
  ...afterwards
}: CheckoutProps) {
  const { t } = useTranslation();
  const now = useNow();
  const deadline = useDeadline(order.expiresAt);
  const paying = usePayOrder(order.id);
  // The confirmation's own reply counts, in case reading the order again has failed.
  const payment = paying.data && !order.receiptNo ? paying.data : order;

  if (payment.status === 'refunded' || RequestError.hasCode(paying.error, 'orderExpired')) {
    return <Ended message={t('checkout.ended.refunded')} />;
  }
  if (payment.status === 'paid') return <Paid payment={payment} {...afterwards} />;

  const isUnderWay = paying.isPending || paying.awaitsConfirmation;
  if (!isUnderWay && (isWithdrawn || isAfter(now, order.expiresAt))) {
    return <Ended message={t('checkout.ended.unpaid')} />;
  }
  // A renewal can be paid until its period ends, which is no deadline to plan by.
  const endsSoon = differenceInMinutes(order.expiresAt, now) <= ORDER_LIFE_MINUTES;
  return (
    <Screen footer={<PayButton order={payment} paying={paying} hasSummary={hasSummary} />}>
      {children}
      {!paying.awaitsConfirmation && (
        <Text variant="caption" ink="quiet">
          {endsSoon ? t('checkout.heldUntil', { deadline }) : t('checkout.unbooked')}
        </Text>
      )}
    </Screen>
  );
}

function Ended({ message }: { message: string }) {
  const { t } = useTranslation('translation', { keyPrefix: 'checkout.ended' });
  const navigation = useAppNavigation();
  return (
    <Screen footer={<Button label={t('back')} onPress={() => navigation.goBack()} />}>
      <StateMessage
        icon="timer-sand-complete"
        tone="attention"
        title={t('title')}
        message={message}
      />
    </Screen>
  );
}
