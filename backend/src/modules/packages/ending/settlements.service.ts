import { countRides, type PackageStatus, splitPrice } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { lockPayment } from '../../payments/lock-payment.ts';
import { Refunds } from '../../payments/refunds.service.ts';
import { ridesOfPackages } from '../find-package.ts';
import { PackageEntity } from '../package.entity.ts';

@Injectable()
export class Settlements {
  constructor(
    private readonly events: EventBus,
    private readonly refunds: Refunds,
  ) {}

  /**
   * Ends a package, leaving the parent having paid for its completed rides, late fees and open
   * rides. Earlier refunds count, so it can settle again when an open ride ends.
   */
  async settle(tx: EntityManager, ending: PackageEntity, status: PackageStatus): Promise<void> {
    const rides = await ridesOfPackages(tx, [ending]);
    const { refundedMinor } = await lockPayment(tx, ending.orderId);
    const amountMinor = splitPrice(ending, rides).unusedMinor - refundedMinor;
    await this.refunds.giveBack(tx, ending.orderId, { amountMinor, reason: 'unusedRides' });

    const unsettledRides = countRides(ending.ridesTotal, rides).ridesBooked;
    await tx.update(PackageEntity, ending.id, { status, unsettledRides });
    await this.events.refreshUser(tx, ending.parentId, 'packages');
  }
}
