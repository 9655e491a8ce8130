import { formatMoney, refundableMinor } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import type { Charge } from '../../infra/payments/payment.provider.ts';
import { Notifier } from '../notifications/notifier.service.ts';
import { lockPayment } from './lock-payment.ts';
import { PaymentEntity } from './payment.entity.ts';
import { RefundEntity } from './refund.entity.ts';

type NewRefund = Pick<RefundEntity, 'amountMinor' | 'reason'> &
  Partial<Pick<RefundEntity, 'id' | 'agentId'>>;

/** Records refunds. `RefundsSweep` takes them to the provider once they are committed. */
@Injectable()
export class Refunds {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly notifier: Notifier,
  ) {}

  /** Refunds the amount, or what is left of the payment if that is less. */
  async giveBack(tx: EntityManager, paymentId: string, refund: NewRefund): Promise<void> {
    const payment = await lockPayment(tx, paymentId);
    const { providerRef } = payment;
    const amountMinor = Math.min(refund.amountMinor, refundableMinor(payment));
    if (!providerRef || amountMinor <= 0) return;

    const refundedMinor = payment.refundedMinor + amountMinor;
    const status = refundedMinor === payment.amountMinor ? 'refunded' : 'paid';
    await tx.update(PaymentEntity, paymentId, { refundedMinor, status });
    await this.record(tx, payment, { ...refund, amountMinor, providerRef });
  }

  /** Returns a second purchase of an order that is already paid, once. */
  async returnDuplicate(tx: EntityManager, payment: PaymentEntity, charge: Charge): Promise<void> {
    const { providerRef, amountMinor } = charge;
    if (await tx.existsBy(RefundEntity, { paymentId: payment.id, providerRef })) return;
    await this.record(tx, payment, { providerRef, amountMinor, reason: 'paidTwice' });
  }

  private async record(
    tx: EntityManager,
    payment: PaymentEntity,
    refund: NewRefund & { providerRef: string },
  ): Promise<void> {
    await tx.insert(RefundEntity, {
      ...refund,
      paymentId: payment.id,
      createdAt: this.clock.now(),
    });
    await this.events.refreshQueue(tx, 'payments');
    await this.notifier.notify(tx, {
      userId: payment.parentId,
      kind: 'refunded',
      rideId: payment.rideId,
      packageId: payment.packageId,
      title: `${formatMoney(refund.amountMinor, payment.currency)} refunded`,
      body: `It goes back the way you paid. See receipt ${payment.receiptNo}.`,
    });
  }
}
