import type { PaymentConfirmation } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { PackageStarts } from '../packages/purchase/package-starts.service.ts';
import { Confirmations } from '../payments/confirmations.service.ts';
import { Orders } from '../payments/orders.service.ts';
import type { PaymentEntity } from '../payments/payment.entity.ts';
import { QuickRides } from '../rides/quick-rides.service.ts';

/** Confirms a payment, and starts what it bought. */
@Injectable()
export class Checkout {
  constructor(
    private readonly orders: Orders,
    private readonly confirmations: Confirmations,
    private readonly quickRides: QuickRides,
    private readonly packages: PackageStarts,
  ) {}

  async confirm(parentId: string, input: PaymentConfirmation): Promise<PaymentEntity> {
    const order = await this.orders.read(parentId, input.orderId);
    return this.confirmations.confirm(order, input.providerRef, async (tx) => {
      if (order.rideId) await this.quickRides.start(tx, order.rideId);
      if (order.packageId) await this.packages.start(tx, order.id);
    });
  }
}
