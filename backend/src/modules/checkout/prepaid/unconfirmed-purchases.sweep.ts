import { Injectable } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { BalanceEntryEntity } from '../../balances/balance-entry.entity.ts';
import { allowRefunded } from '../../payments/confirmations.service.ts';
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
    return sweepRows(this.db, BalanceEntryEntity, due, async (tx, { id, parentId, orderId }) => {
      if (orderId) {
        await this.checkout.confirm(parentId, { orderId, providerRef: id }).catch(allowRefunded);
      }
      await tx.update(BalanceEntryEntity, id, { confirmAt: null });
    });
  }
}
