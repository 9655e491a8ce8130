import { takeTurn } from '@homebell/backend/infra/database/locks';
import type {
  Charge,
  PaymentProvider,
  RenewalCharge,
} from '@homebell/backend/infra/payments/payment.provider';
import type { Purchase } from '@homebell/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import {
  FlaggedPaymentProvider,
  type Order,
} from '../../../test/billing/flagged-payment.provider.ts';

const LAST_FLAG_OF_SERIES = `
  SELECT approved FROM dev_purchases JOIN packages USING (order_id)
  WHERE series_id = (SELECT series_id FROM packages WHERE order_id = $1)
  ORDER BY serial DESC LIMIT 1`;

/** The billing fake, with its flags in the database, where a restart or a second server finds them. */
@Injectable()
export class LastingPayments implements PaymentProvider, OnModuleInit {
  private readonly fake = new FlaggedPaymentProvider();

  constructor(private readonly db: DataSource) {}

  async onModuleInit(): Promise<void> {
    await this.db.transaction(async (tx) => {
      await takeTurn(tx, 'dev purchases');
      await tx.query(
        'CREATE TABLE IF NOT EXISTS dev_purchases (serial serial, order_id uuid, approved boolean)',
      );
    });
  }

  async purchase(order: Order, approved: boolean): Promise<Purchase> {
    await this.db.query('INSERT INTO dev_purchases VALUES (DEFAULT, $1, $2)', [
      order.orderId,
      approved,
    ]);
    return this.fake.purchase(order, approved);
  }

  async chargeRenewal(renewal: RenewalCharge, attempt: string): Promise<Purchase> {
    const [last] = await this.db.query<{ approved: boolean }[]>(LAST_FLAG_OF_SERIES, [
      renewal.orderId,
    ]);
    return this.fake.chargeRenewal(renewal, attempt, last?.approved);
  }

  findCharge(providerRef: string): Promise<Charge | null> {
    return this.fake.findCharge(providerRef);
  }

  refund(providerRef: string, amountMinor: number, idempotencyKey: string): Promise<void> {
    return this.fake.refund(providerRef, amountMinor, idempotencyKey);
  }
}
