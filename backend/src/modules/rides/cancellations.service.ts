import {
  type CancellationConsent,
  type CancellationCost,
  cancellationFee,
  type CancelReason,
  canChangeStatus,
  checkConsent,
  formatWallTime,
  refundableMinor,
  toWallTime,
  wrongStatus,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { enforce, refused } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { lockAccount } from '../accounts/lock-account.ts';
import type { Member } from '../../common/access/caller.decorator.ts';
import { Area } from '../area/area.ts';
import { Notifier } from '../notifications/notifier.service.ts';
import { Orders } from '../payments/orders.service.ts';
import { PaymentEntity } from '../payments/payment.entity.ts';
import { Refunds } from '../payments/refunds.service.ts';
import type { Actor } from './actor.ts';
import { childNameOf } from './child-name.ts';
import { findRide, lockRide } from './find-ride.ts';
import { RideWriter } from './ride-writer.service.ts';
import type { RideEntity } from './ride.entity.ts';
import { cancellingStrandsChild } from './strands-child.ts';

interface Cancellation {
  by: Actor;
  reason: CancelReason;
  feeMinor: number;
  at?: Date;
  note?: string;
}

@Injectable()
export class Cancellations {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly writer: RideWriter,
    private readonly orders: Orders,
    private readonly refunds: Refunds,
    private readonly notifier: Notifier,
  ) {}

  async preview(parent: Member, rideId: string): Promise<CancellationCost> {
    const { manager } = this.db;
    const ride = await findRide(manager, parent, rideId);
    if (!canChangeStatus(ride.status, 'cancelled', 'parent'))
      throw refused(wrongStatus(ride.status));

    const now = this.clock.now();
    const feeMinor = cancellationFee(ride, now);
    return {
      feeMinor,
      refundMinor: Math.min(ride.fareMinor - feeMinor, await this.stillPaidFor(ride)),
      credits: ride.packageId && feeMinor === 0 ? 1 : 0,
      strandsChild: await cancellingStrandsChild(manager, [ride], now, this.area.timeZone),
    };
  }

  /** A repeat, after a lost reply, finds the ride cancelled and succeeds. */
  async cancelAsParent(
    parent: Member,
    rideId: string,
    consent: CancellationConsent,
  ): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockAccount(tx, parent.id);
      const ride = await lockRide(tx, parent, rideId);
      if (ride.cancelledBy === 'parent') return;

      const now = this.clock.now();
      const feeMinor = cancellationFee(ride, now);
      enforce(checkConsent(consent, feeMinor));
      await this.cancel(tx, ride, { by: parent, reason: 'parentChoice', feeMinor });

      const hadSearchBegun = ride.status !== 'pendingPayment' && ride.searchFrom <= now;
      if (hadSearchBegun) await this.tellParent(tx, ride);
    });
  }

  /**
   * Cancels a locked ride, settles a quick ride's money and tells its driver.
   * A package ride is settled with its package.
   */
  async cancel(tx: EntityManager, ride: RideEntity, cancellation: Cancellation): Promise<void> {
    const { by, reason, feeMinor, at, note } = cancellation;
    const isUnpaid = ride.status === 'pendingPayment';
    const cancelReason = isUnpaid ? 'unpaid' : reason;
    const changes = { cancelledBy: by.role, cancelReason, cancelFeeMinor: feeMinor };
    await this.writer.changeStatus(tx, ride.id, { to: 'cancelled', by, at, note, changes });

    if (ride.driverId && by.role !== 'driver') await this.tellDriver(tx, ride, ride.driverId);
    if (!ride.orderId) return;

    const amountMinor = ride.fareMinor - feeMinor;
    if (isUnpaid) await this.orders.discard(tx, ride.orderId);
    else await this.refunds.giveBack(tx, ride.orderId, { amountMinor, reason: 'cancelled' });
  }

  /** The same for many locked rides. The package rides that no driver has yet share one write. */
  async cancelAll(
    tx: EntityManager,
    rides: RideEntity[],
    { by, reason }: Pick<Cancellation, 'by' | 'reason'>,
    feeFor: (ride: RideEntity) => number,
  ): Promise<void> {
    const untouched = rides.filter((ride) => ride.status === 'scheduled' && feeFor(ride) === 0);
    const changes = { cancelledBy: by.role, cancelReason: reason };
    await this.writer.changeStatuses(tx, untouched, { to: 'cancelled', by, changes });

    for (const ride of rides.filter((each) => !untouched.includes(each))) {
      await this.cancel(tx, ride, { by, reason, feeMinor: feeFor(ride) });
    }
  }

  private async stillPaidFor({ orderId }: RideEntity): Promise<number> {
    if (!orderId) return 0;
    return refundableMinor(await this.db.manager.findOneByOrFail(PaymentEntity, { id: orderId }));
  }

  /** A driver may have accepted a moment ago, and that must not be the last that the parent hears. */
  private async tellParent(tx: EntityManager, ride: RideEntity): Promise<void> {
    const { time } = toWallTime(ride.scheduledAt, this.area.timeZone);
    await this.notifier.notify(tx, {
      userId: ride.parentId,
      kind: 'cancelled',
      rideId: ride.id,
      title: `${await childNameOf(tx, ride)}'s ride is cancelled`,
      body: `No driver will come for the ${time} ride.`,
    });
  }

  private tellDriver(tx: EntityManager, ride: RideEntity, driverId: string): Promise<void> {
    const when = formatWallTime(toWallTime(ride.scheduledAt, this.area.timeZone));
    return this.notifier.notify(tx, {
      userId: driverId,
      kind: 'cancelled',
      rideId: ride.id,
      title: 'Ride cancelled',
      body: `Your ride on ${when} has been cancelled.`,
    });
  }
}
