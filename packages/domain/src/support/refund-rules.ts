import type { Refusal } from '../api/api.types.ts';
import { formatMoney } from '../money/format-money.ts';
import type { Payment } from '../money/payment.types.ts';

type Refundable = Pick<Payment, 'status' | 'amountMinor' | 'refundedMinor' | 'currency'>;

export function refundableMinor({ status, amountMinor, refundedMinor }: Refundable): number {
  return status === 'paid' ? amountMinor - refundedMinor : 0;
}

export function checkRefund(payment: Refundable, amountMinor: number): Refusal | null {
  const leftMinor = refundableMinor(payment);
  if (amountMinor <= leftMinor) return null;
  const left = leftMinor > 0 ? `Only ${formatMoney(leftMinor, payment.currency)}` : 'Nothing';
  return { code: 'refundTooLarge', message: `${left} is left to refund on this payment.` };
}
