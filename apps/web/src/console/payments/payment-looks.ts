import type { Payment } from '@homebell/domain';
import { mdiCashRefund, mdiReceiptTextOutline } from '@mdi/js';
import type { Look } from '../../common/parts.tsx';

export function lookOfPayment({ status, refundedMinor }: Payment): Look & { label: string } {
  if (status === 'refunded') return { label: 'Refunded', icon: mdiCashRefund, tone: 'neutral' };
  if (refundedMinor > 0) return { label: 'Partly refunded', icon: mdiCashRefund, tone: 'action' };
  if (status === 'paid') return { label: 'Paid', icon: mdiReceiptTextOutline, tone: 'done' };
  return { label: 'Not paid', icon: mdiReceiptTextOutline, tone: 'attention' };
}
