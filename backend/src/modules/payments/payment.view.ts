import type { Payment } from '@homebell/domain';
import type { PaymentEntity } from './payment.entity.ts';

export function presentPayment(payment: PaymentEntity): Payment {
  return {
    id: payment.id,
    parentId: payment.parentId,
    packageId: payment.packageId,
    rideId: payment.rideId,
    description: payment.description,
    amountMinor: payment.amountMinor,
    refundedMinor: payment.refundedMinor,
    currency: payment.currency,
    providerRef: payment.providerRef,
    status: payment.status,
    declineReason: payment.declineReason,
    receiptNo: payment.receiptNo,
    at: (payment.paidAt ?? payment.createdAt).toISOString(),
    expiresAt: payment.expiresAt.toISOString(),
  };
}
