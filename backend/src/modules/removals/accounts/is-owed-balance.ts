import { type EntityManager, IsNull } from 'typeorm';
import { readBalance } from '../../balances/ledger.ts';
import { PaymentEntity } from '../../payments/payment.entity.ts';
import { RefundEntity } from '../../payments/refund.entity.ts';

/** Whether the parent's prepaid balance holds money, or will once their refunds are sent. */
export async function isOwedBalance(tx: EntityManager, parentId: string): Promise<boolean> {
  // Asked first, so that a refund which is sent meanwhile shows in one answer or the other.
  const awaitsRefund = await tx
    .createQueryBuilder(RefundEntity, 'refund')
    .innerJoin(PaymentEntity, 'payment', 'payment.id = refund.paymentId')
    .where({ sentAt: IsNull() })
    .andWhere('payment.parentId = :parentId', { parentId })
    .getExists();
  const balanceMinor = await readBalance(tx, parentId);
  return balanceMinor !== null && (balanceMinor > 0 || awaitsRefund);
}
