import {
  type CountedRide,
  countRides,
  type PackageStatus,
  refundableMinor,
  splitPrice,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { RefundEntity } from '../../payments/refund.entity.ts';
import { Refunds } from '../../payments/refunds.service.ts';
import { countedRidesOf } from '../package-rides.ts';
import { PackageEntity } from '../package.entity.ts';

/** What an active package would refund, if it ended with its rides like this. */
export function refundOnEnding(period: PackageEntity, rides: CountedRide[]): number {
  return Math.min(splitPrice(period, rides).unusedMinor, refundableMinor(period.payment));
}

@Injectable()
export class Settlements {
  constructor(
    private readonly events: EventBus,
    private readonly refunds: Refunds,
  ) {}

  /**
   * Ends a package, and refunds all but its completed rides, late fees and open rides. It can
   * settle again when an open ride ends. What support has refunded is on top, and isn't counted.
   */
  async settle(tx: EntityManager, ending: PackageEntity, status: PackageStatus): Promise<void> {
    const rides = await countedRidesOf(tx, [ending]);
    const reason = 'unusedRides';
    const settledMinor = await tx.sum(RefundEntity, 'amountMinor', {
      paymentId: ending.orderId,
      reason,
    });
    const amountMinor = splitPrice(ending, rides).unusedMinor - (settledMinor ?? 0);
    await this.refunds.giveBack(tx, ending.orderId, { amountMinor, reason });

    const unsettledRides = countRides(ending.ridesTotal, rides).ridesBooked;
    await tx.update(PackageEntity, ending.id, { status, unsettledRides });
    await this.events.refreshUser(tx, ending.parentId, 'packages');
  }
}
