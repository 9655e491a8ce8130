import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { PaymentProvider } from '../../../infra/payments/payment.provider.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import {
  allowRefunded,
  Confirmations,
  type Delivery,
} from '../../payments/confirmations.service.ts';
import { PaymentEntity } from '../../payments/payment.entity.ts';
import { PackageStarts } from '../purchase/package-starts.service.ts';
import { RenewalChargeEntity } from './renewal-charge.entity.ts';
import { Renewals } from './renewals.service.ts';

/** Sends each recorded charge to the provider. Every step can be repeated after a crash. */
@Injectable()
@RunsEvery({ seconds: 2 })
export class RenewalChargesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly provider: PaymentProvider,
    private readonly confirmations: Confirmations,
    private readonly starts: PackageStarts,
    private readonly renewals: Renewals,
  ) {}

  run(): Promise<number> {
    return sweepRows(this.db, RenewalChargeEntity, {}, (tx, charge) => this.send(tx, charge));
  }

  private async send(tx: EntityManager, { id, orderId, previousProviderRef }: RenewalChargeEntity) {
    const order = await tx.findOneByOrFail(PaymentEntity, { id: orderId });
    const { parentId, amountMinor, currency } = order;
    const charge = { orderId, parentId, amountMinor, currency, previousProviderRef };
    const purchase = await this.provider.chargeRenewal(charge, id);
    const startPackage: Delivery = (paying) => this.starts.start(paying, orderId);
    await this.confirmations
      .confirm(order, purchase.providerRef, startPackage)
      .catch(allowRefunded);
    if (purchase.status === 'failed') await this.renewals.recordDecline(tx, order);
    await tx.delete(RenewalChargeEntity, id);
  }
}
