import { Injectable } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { ApiError } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { BalanceEntryEntity } from '../../balances/balance-entry.entity.ts';
import { Checkout } from '../checkout.service.ts';

/** Money that left a balance always buys something or comes back, even if the phone is lost. */
@Injectable()
@RunsEvery({ seconds: 10 })
export class UnconfirmedPurchasesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly checkout: Checkout,
  ) {}

  run(): Promise<number> {
    const due = { confirmAt: LessThanOrEqual(this.clock.now()) };
    return sweepRows(this.db, BalanceEntryEntity, due, async (tx, purchase) => {
      await this.confirm(purchase);
      await tx.update(BalanceEntryEntity, purchase.id, { confirmAt: null });
    });
  }

  private async confirm({ id, parentId, orderId }: BalanceEntryEntity): Promise<void> {
    try {
      if (orderId) await this.checkout.confirm(parentId, { orderId, providerRef: id });
    } catch (error) {
      const wasRefunded = error instanceof ApiError && error.refusal.code === 'orderExpired';
      if (!wasRefunded) throw error;
    }
  }
}
