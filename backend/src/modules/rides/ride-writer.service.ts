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
import { Any, type EntityManager } from 'typeorm';
import { refused } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { insertRows } from '../../infra/database/insert-rows.ts';
import { updateRows } from '../../infra/database/update-rows.ts';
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

type Announced = Pick<RideEntity, 'id' | 'parentId'> & Pick<RideChanges, 'driverId'>;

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
    await insertRows(tx, RideEntity, rides);
    await insertRows(tx, RideEventEntity, history);
    await this.announce(tx, rides);
  }

  async changeStatus(tx: EntityManager, rideId: string, change: StatusChange): Promise<RideEntity> {
    const ride = await lockRide(tx, SYSTEM, rideId);
    return { ...ride, ...(await this.changeStatuses(tx, [ride], change)) };
  }

  /** The only way in which a status changes. It takes locked rides, and gives what it wrote. */
  async changeStatuses(
    tx: EntityManager,
    rides: RideEntity[],
    { to, by, note, changes, at = this.clock.now() }: StatusChange,
  ): Promise<Partial<RideEntity>> {
    for (const { id, status, driverId } of rides) {
      if (!canChangeStatus(status, to, by.role)) throw refused(wrongStatus(status));
      if (to === 'arrived') await this.alerts.clear(tx, id, ['driverLate']);
      if (to === 'onboard') await this.alerts.clear(tx, id, ['overdue']);
      if (driverId && !isLiveStatus(to)) {
        await this.alerts.clear(tx, id, ['signalLost', 'driverLate', 'overdue']);
      }
    }
    const event = { status: to, actorRole: by.role, actorId: by.id, at, note };
    const history = rides.map(({ id }) => ({ ...event, rideId: id }));
    await insertRows(tx, RideEventEntity, history);

    const written = {
      ...(isLiveStatus(to) ? {} : NOT_TRACKED),
      ...changes,
      status: to,
      endedAt: isOpenStatus(to) ? null : at,
    };
    await this.write(tx, rides, written);
    return written;
  }

  /** Changes anything but the status of a ride that the caller has locked. */
  async amend(tx: EntityManager, ride: RideEntity, changes: RideChanges): Promise<RideEntity> {
    await this.write(tx, [ride], changes);
    return { ...ride, ...changes };
  }

  /** The same for many rides, each with changes of its own. */
  async amendEach(
    tx: EntityManager,
    amendments: { ride: RideEntity; changes: RideChanges }[],
  ): Promise<void> {
    const rides = amendments.map(({ ride }) => ride);
    const patches = amendments.map(({ ride, changes }) => ({ ...changes, id: ride.id }));
    await updateRows(tx, RideEntity, patches);
    await this.announce(tx, rides);
  }

  private async write(tx: EntityManager, rides: RideEntity[], changes: Partial<RideEntity>) {
    if (rides.length === 0) return;
    await tx.update(RideEntity, { id: Any(rides.map(({ id }) => id)) }, changes);
    await this.announce(tx, rides, changes.driverId);
  }

  private announce(tx: EntityManager, rides: Announced[], newDriverId?: string | null) {
    const announcements = rides.map(({ id, parentId, driverId }) => ({
      rideId: id,
      userIds: [parentId, driverId ?? newDriverId].filter((userId) => typeof userId === 'string'),
    }));
    return this.events.publishAll(tx, 'rideChanged', announcements);
  }
}
