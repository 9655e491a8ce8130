import { Injectable } from '@nestjs/common';
import { DataSource, IsNull } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { PaymentProvider } from '../../infra/payments/payment.provider.ts';
import { sweepRows } from '../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { PaymentEntity } from './payment.entity.ts';
import { RefundEntity } from './refund.entity.ts';

/** Sends each recorded refund to the provider, until the provider has taken it. */
@Injectable()
@RunsEvery({ seconds: 2 })
export class RefundsSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly provider: PaymentProvider,
  ) {}

  run(): Promise<number> {
    return sweepRows(this.db, RefundEntity, { sentAt: IsNull() }, async (tx, refund) => {
      await this.provider.refund(refund.providerRef, refund.amountMinor, refund.id);
      await tx.update(RefundEntity, refund.id, { sentAt: this.clock.now() });
      const { parentId } = await tx.findOneByOrFail(PaymentEntity, { id: refund.paymentId });
      await this.events.refreshUser(tx, parentId, 'payments');
    });
  }
}
