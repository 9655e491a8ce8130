import type { EntityManager } from 'typeorm';
import { notFound } from '../../common/errors/api.error.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { PaymentEntity } from './payment.entity.ts';

export async function lockPayment(tx: EntityManager, id: string): Promise<PaymentEntity> {
  const payment = await tx.findOne(PaymentEntity, { where: { id }, lock: ROW_LOCK });
  if (!payment) throw notFound('payment');
  return payment;
}
