import { AWAITING_PICKUP_STATUSES } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { type EntityManager, In, IsNull } from 'typeorm';
import { ROW_LOCK } from '../../../infra/database/locks.ts';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { takeOffline } from '../../drivers/take-offline.ts';
import { Notifier } from '../../notifications/notifier.service.ts';
import type { Actor } from '../../rides/actor.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { HandBacks } from './hand-backs.service.ts';

/** Stops a driver from driving. Call it before locking any of the driver's rides. */
@Injectable()
export class StandDowns {
  constructor(
    private readonly events: EventBus,
    private readonly handBacks: HandBacks,
    private readonly notifier: Notifier,
  ) {}

  /** Takes the driver offline, and hands back every ride but one with a child aboard. */
  async standDown(tx: EntityManager, driverId: string, by: Actor): Promise<void> {
    await takeOffline(tx, driverId);
    const rides = await tx.find(RideEntity, {
      where: { driverId, endedAt: IsNull(), status: In(AWAITING_PICKUP_STATUSES) },
      order: { scheduledAt: 'ASC' },
      lock: ROW_LOCK,
    });
    for (const ride of rides) await this.handBacks.handBack(tx, ride, { by });
    await this.events.refreshUser(tx, driverId, 'driver');
  }

  /** The driver is told the reason. Families hear only that their driver has changed. */
  async suspend(
    tx: EntityManager,
    driverId: string,
    { by, reason }: { by: Actor; reason: string },
  ): Promise<void> {
    await tx.update(DriverEntity, driverId, {
      verificationStatus: 'suspended',
      rejectReason: reason,
      suspendedBy: by.role,
    });
    await this.standDown(tx, driverId, by);
    await this.events.refreshQueue(tx, 'drivers');
    await this.notifier.notify(tx, {
      userId: driverId,
      kind: 'verification',
      title: 'Your account is suspended',
      body: reason,
    });
  }
}
