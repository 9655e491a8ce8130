import { randomUUID } from 'node:crypto';
import {
  canChangeStatus,
  isLiveStatus,
  isOpenStatus,
  type RideStatus,
  searchWindowFor,
  wrongStatus,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { refused } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { Alerts } from '../alerts/alerts.service.ts';
import { type Actor, SYSTEM } from './actor.ts';
import { lockRide } from './find-ride.ts';
import { RideEventEntity } from './ride-event.entity.ts';
import { type RideChanges, RideEntity } from './ride.entity.ts';

type Essential =
  'parentId' | 'type' | 'stops' | 'km' | 'fareMinor' | 'scheduledAt' | 'plannedEndAt';

export type NewRide = RideChanges &
  Pick<RideEntity, Essential> & { childId: string; status: 'pendingPayment' | 'scheduled' };

export interface StatusChange {
  to: RideStatus;
  by: Actor;
  /** When it happened, if that was before the server heard of it. */
  at?: Date;
  note?: string;
  changes?: RideChanges;
}

const NOT_TRACKED = { position: null, etaAt: null, signalLost: false };

/** Writes rides, records their history, and tells everyone who is watching. */
@Injectable()
export class RideWriter {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly alerts: Alerts,
  ) {}

  /** The caller holds the parent's account, and has checked for clashes. */
  async create(tx: EntityManager, newRides: NewRide[], by: Actor): Promise<void> {
    const createdAt = this.clock.now();
    const rides = newRides.map((ride) => ({
      id: randomUUID(),
      createdAt,
      ...searchWindowFor(ride.type, ride.scheduledAt, createdAt),
      ...ride,
    }));
    const origin = { actorRole: by.role, actorId: by.id, at: createdAt };
    const history = rides.map(({ id, status }) => ({ rideId: id, status, ...origin }));
    await tx.insert(RideEntity, rides);
    await tx.insert(RideEventEntity, history);
    for (const ride of rides) await this.announce(tx, ride.id, [ride.parentId]);
  }

  /** The only way in which a ride's status changes. */
  async changeStatus(tx: EntityManager, rideId: string, change: StatusChange): Promise<RideEntity> {
    const { to, by, note, at = this.clock.now() } = change;
    const ride = await lockRide(tx, SYSTEM, rideId);
    if (!canChangeStatus(ride.status, to, by.role)) throw refused(wrongStatus(ride.status));

    const event = { rideId, status: to, actorRole: by.role, actorId: by.id, at, note };
    await tx.insert(RideEventEntity, event);
    if (ride.driverId && !isLiveStatus(to)) {
      await this.alerts.clear(tx, rideId, ['signalLost', 'driverLate']);
    }
    return this.write(tx, ride, {
      ...(isLiveStatus(to) ? {} : NOT_TRACKED),
      ...change.changes,
      status: to,
      endedAt: isOpenStatus(to) ? null : at,
    });
  }

  /** Changes anything but the status of a ride that the caller has locked. */
  amend(tx: EntityManager, ride: RideEntity, changes: RideChanges): Promise<RideEntity> {
    return this.write(tx, ride, changes);
  }

  private async write(tx: EntityManager, ride: RideEntity, changes: Partial<RideEntity>) {
    await tx.update(RideEntity, ride.id, changes);
    await this.announce(tx, ride.id, [ride.parentId, ride.driverId ?? changes.driverId]);
    return { ...ride, ...changes };
  }

  private announce(tx: EntityManager, rideId: string, people: (string | null | undefined)[]) {
    const userIds = people.filter((id) => typeof id === 'string');
    return this.events.publish(tx, 'rideChanged', { rideId, userIds });
  }
}
