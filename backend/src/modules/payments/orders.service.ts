import { ORDER_LIFE_MINUTES, type Page, type PageRequest } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { DataSource, type EntityManager } from 'typeorm';
import { notFound } from '../../common/errors/api.error.ts';
import { readPage } from '../../common/paging/read-page.ts';
import { Config } from '../../config/config.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { PaymentEntity } from './payment.entity.ts';

type NewOrder = Pick<PaymentEntity, 'parentId' | 'description' | 'amountMinor'> &
  Partial<Pick<PaymentEntity, 'packageId' | 'rideId' | 'expiresAt'>>;

@Injectable()
export class Orders {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
  ) {}

  open(tx: EntityManager, order: NewOrder): Promise<PaymentEntity> {
    const createdAt = this.clock.now();
    const expiresAt = addMinutes(createdAt, ORDER_LIFE_MINUTES);
    const { currency } = this.config;
    return tx.save(PaymentEntity, { currency, createdAt, expiresAt, ...order });
  }

  /** From now on, a purchase that is confirmed for this order is refunded. */
  async discard(tx: EntityManager, orderId: string): Promise<void> {
    await tx.update(PaymentEntity, orderId, { discarded: true });
  }

  async read(parentId: string, id: string): Promise<PaymentEntity> {
    const payment = await this.db.manager.findOneBy(PaymentEntity, { id, parentId });
    if (!payment) throw notFound('order');
    return payment;
  }

  /** Newest first, without the orders that were discarded before any money moved. */
  list(parentId: string, page: PageRequest): Promise<Page<PaymentEntity>> {
    const query = this.db
      .createQueryBuilder(PaymentEntity, 'payment')
      .where({ parentId })
      .andWhere('(NOT payment.discarded OR payment.paidAt IS NOT NULL)');
    return readPage(query, { by: 'createdAt', direction: 'DESC' }, page);
  }
}
