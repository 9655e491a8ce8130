import type { Refusal } from '../api/api.types.ts';
import { formatMoney, minorUnitsPerMajor } from '../money/format-money.ts';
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

/** "7.20", "7,2" or "1,200.50". A comma before exactly three digits groups thousands. */
const FIGURES = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:[.,](\d*))?$/;

const withoutSpaces = (text: string) => text.replace(/\s/g, '');

/** A typed amount in minor units, or null if it isn't an exact amount of this currency above 0. */
export function readAmount(typed: string, currency: string): number | null {
  const symbol = withoutSpaces(formatMoney(0, currency)).replace(/0.*/, '');
  const [, whole, fraction = ''] = FIGURES.exec(withoutSpaces(typed).replace(symbol, '')) ?? [];
  const decimals = Math.log10(minorUnitsPerMajor(currency));
  if (whole === undefined || fraction.length > decimals) return null;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(decimals, '0')) || null;
}
