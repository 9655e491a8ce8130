import { randomUUID } from 'node:crypto';
import {
  type LatLng,
  MAX_PAGE_SIZE,
  type SosInput,
  sosPressedAt,
  type SosStatus,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, Not } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { notFound } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { takeTurn } from '../../infra/database/locks.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { Notifier } from '../notifications/notifier.service.ts';
import { childNameOf } from '../rides/child-name.ts';
import { findRide } from '../rides/find-ride.ts';
import { RideEntity } from '../rides/ride.entity.ts';
import { findSosRide, wasOpenAt } from './find-sos-ride.ts';
import { SosEntity } from './sos.entity.ts';
import { presentRideSos } from './sos.view.ts';

/** A phone with no fix may report 0,0. */
function phonePositionIn({ lat, lng }: SosInput): LatLng | null {
  if (lat === undefined || lng === undefined) return null;
  return lat === 0 && lng === 0 ? null : { lat, lng };
}

@Injectable()
export class SosEvents {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly notifier: Notifier,
  ) {}

  /** A resend tells nobody again. All that it can do is supply a missing position. */
  async raise(caller: Member, { id = randomUUID(), ...input }: SosInput): Promise<SosEntity> {
    await this.db.transaction(async (tx) => {
      await takeTurn(tx, `sos ${id}`);
      const known = await tx.findOneBy(SosEntity, { id });
      if (!known) await this.record(tx, caller, id, input);
      else if (known.raisedBy === caller.id) await this.locate(tx, known, input);
    });
    return this.read(caller, id);
  }

  async read(caller: Member, id: string): Promise<SosEntity> {
    const sos = await this.db.manager.findOneBy(SosEntity, { id, raisedBy: caller.id });
    if (!sos) throw notFound('SOS');
    return sos;
  }

  /** Newest first. */
  async unresolvedOn(parent: Member, rideId: string): Promise<SosEntity[]> {
    await findRide(this.db.manager, parent, rideId);
    return this.db.manager.find(SosEntity, {
      where: { rideId, status: Not('resolved') },
      order: { receivedAt: 'DESC' },
      take: MAX_PAGE_SIZE,
    });
  }

  /** The caller holds the SOS's row. */
  async changeStatus(tx: EntityManager, id: string, status: SosStatus, agentId: string) {
    await tx.update(SosEntity, id, { status, agentId });
    await this.announce(tx, id);
  }

  private async record(tx: EntityManager, caller: Member, id: string, input: SosInput) {
    const receivedAt = this.clock.now();
    const at = sosPressedAt(input.at, receivedAt);
    const ride = await findSosRide(tx, caller, { rideId: input.rideId, at });
    await tx.insert(SosEntity, {
      id,
      at,
      receivedAt,
      raisedBy: caller.id,
      rideId: ride?.id,
      phonePosition: phonePositionIn(input),
      carPosition: ride?.position,
    });
    await this.announce(tx, id);
    if (caller.role === 'driver' && ride && wasOpenAt(ride, at)) await this.tellParent(tx, ride);
  }

  private async locate(tx: EntityManager, sos: SosEntity, input: SosInput): Promise<void> {
    const phonePosition = phonePositionIn(input);
    if (sos.phonePosition || !phonePosition) return;
    await tx.update(SosEntity, sos.id, { phonePosition });
    await this.events.refreshQueue(tx, 'sos');
  }

  /** The driver may be the reason for a parent's SOS, so a driver hears only of their own. */
  private async announce(tx: EntityManager, id: string): Promise<void> {
    await this.events.refreshQueue(tx, 'sos');
    const sos = await tx.findOneByOrFail(SosEntity, { id });
    const { rideId, raisedBy } = sos;
    if (!rideId) return;

    const { parentId } = await tx.findOneByOrFail(RideEntity, { id: rideId });
    await this.events.publish(tx, 'toRide', {
      rideId,
      userIds: [...new Set([parentId, raisedBy])],
      frame: { event: 'sos', data: presentRideSos(sos) },
    });
  }

  private async tellParent(tx: EntityManager, ride: RideEntity): Promise<void> {
    await this.notifier.notify(tx, {
      userId: ride.parentId,
      kind: 'sos',
      rideId: ride.id,
      title: `${await childNameOf(tx, ride)}'s driver pressed SOS`,
      body: 'Support has been alerted. Open the ride to see the car or call support.',
    });
  }
}
