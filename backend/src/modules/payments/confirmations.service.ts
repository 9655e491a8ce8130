import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError, refused } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { type Charge, PaymentProvider } from '../../infra/payments/payment.provider.ts';
import { lockAccount } from '../accounts/lock-account.ts';
import { lockPayment } from './lock-payment.ts';
import { PaymentEntity } from './payment.entity.ts';
import { receiptNumberOf } from './receipt-number.ts';
import { Refunds } from './refunds.service.ts';

/** Starts what was bought. It runs once, in the transaction that marks the order paid. */
export type Delivery = (tx: EntityManager) => Promise<void>;

const WRONG_PURCHASE = {
  code: 'wrongPurchase',
  message: "That purchase doesn't match this order.",
};

const ORDER_EXPIRED = {
  code: 'orderExpired',
  message: 'This order had ended before your payment arrived, so we have refunded it in full.',
};

/** For `catch`: a purchase that came too late has been refunded, which settles it too. */
export function allowRefunded(error: unknown): void {
  const wasRefunded = error instanceof ApiError && error.refusal.code === ORDER_EXPIRED.code;
  if (!wasRefunded) throw error;
}

/** The one way in which an order becomes paid, whether the phone or a renewal started it. */
@Injectable()
export class Confirmations {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly provider: PaymentProvider,
    private readonly refunds: Refunds,
  ) {}

  /** Repeating it changes nothing and gives the same answer. */
  async confirm(
    order: PaymentEntity,
    providerRef: string,
    deliver: Delivery,
  ): Promise<PaymentEntity> {
    const charge = await this.findChargeFor(order, providerRef);
    const payment = await this.db.transaction(async (tx) => {
      await lockAccount(tx, order.parentId);
      await this.apply(tx, await lockPayment(tx, order.id), charge, deliver);
      return tx.findOneByOrFail(PaymentEntity, { id: order.id });
    });
    // Thrown after the commit, so that the refund stands.
    if (payment.discarded && charge.status === 'paid') throw refused(ORDER_EXPIRED);
    return payment;
  }

  private async findChargeFor(order: PaymentEntity, providerRef: string): Promise<Charge> {
    const charge = await this.provider.findCharge(providerRef);
    const matches =
      charge?.orderId === order.id &&
      charge.amountMinor === order.amountMinor &&
      charge.currency === order.currency;
    if (!matches) throw refused(WRONG_PURCHASE);
    return charge;
  }

  private async apply(tx: EntityManager, order: PaymentEntity, charge: Charge, deliver: Delivery) {
    if (order.providerRef) {
      const isDuplicate = charge.status === 'paid' && charge.providerRef !== order.providerRef;
      if (isDuplicate) await this.refunds.returnDuplicate(tx, order, charge);
    } else if (charge.status === 'failed') {
      const { status, declineReason } = charge;
      await tx.update(PaymentEntity, order.id, { status, declineReason });
    } else {
      await this.collect(tx, order, charge, deliver);
    }
  }

  private async collect(
    tx: EntityManager,
    order: PaymentEntity,
    charge: Charge,
    deliver: Delivery,
  ) {
    const { providerRef, amountMinor } = charge;
    const paidAt = this.clock.now();
    const discarded = order.discarded || paidAt > order.expiresAt;
    await tx.update(PaymentEntity, order.id, {
      status: 'paid',
      declineReason: null,
      receiptNo: receiptNumberOf(order.serial),
      providerRef,
      paidAt,
      discarded,
    });
    await this.events.refreshQueue(tx, 'payments');

    if (discarded)
      await this.refunds.giveBack(tx, order.id, { amountMinor, reason: 'orderExpired' });
    else await deliver(tx);
  }
}
