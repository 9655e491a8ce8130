import type { Receipt } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { notFound } from '../../../common/errors/api.error.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { Area } from '../../area/area.ts';
import { Orders } from '../../payments/orders.service.ts';
import type { PaymentEntity } from '../../payments/payment.entity.ts';
import { RefundEntity } from '../../payments/refund.entity.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { presentReceipt } from './receipt.view.ts';

/** A receipt is put together when it is read, so no name is ever stored with a payment. */
@Injectable()
export class Receipts {
  constructor(
    private readonly db: DataSource,
    private readonly area: Area,
    private readonly orders: Orders,
  ) {}

  async read(parentId: string, paymentId: string): Promise<Receipt> {
    const { manager } = this.db;
    const payment = await this.orders.read(parentId, paymentId);
    const { receiptNo, paidAt } = payment;
    if (!receiptNo || !paidAt) throw notFound('receipt');

    const oldestFirst = { createdAt: 'ASC' } as const;
    return presentReceipt({
      payment: { ...payment, receiptNo, paidAt },
      payer: await manager.findOneByOrFail(UserEntity, { id: parentId }),
      rides: await this.ridesPaidBy(payment),
      refunds: await manager.find(RefundEntity, { where: { paymentId }, order: oldestFirst }),
      timeZone: this.area.timeZone,
    });
  }

  private async ridesPaidBy({ id, packageId, rideId }: PaymentEntity): Promise<RideEntity[]> {
    const where = rideId ? { id: rideId, orderId: id } : packageId && { packageId };
    if (!where) return [];
    const order = { scheduledAt: 'ASC' } as const;
    return this.db.manager.find(RideEntity, { where, order, relations: { child: true } });
  }
}
