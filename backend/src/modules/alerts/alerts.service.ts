import type { AlertKind } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { type EntityManager, In, IsNull } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { AlertEntity } from './alert.entity.ts';

@Injectable()
export class Alerts {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
  ) {}

  /** Does nothing while the ride has an open alert of this kind. */
  async raise(tx: EntityManager, rideId: string, kind: AlertKind): Promise<void> {
    const alert = { rideId, kind, raisedAt: this.clock.now() };
    await tx.createQueryBuilder().insert().into(AlertEntity).values(alert).orIgnore().execute();
    await this.events.refreshQueue(tx, 'alerts');
  }

  /** Closes alerts whose cause has passed. */
  async clear(tx: EntityManager, rideId: string, kinds: AlertKind[]): Promise<void> {
    const open = { rideId, kind: In(kinds), closedAt: IsNull() };
    const { affected } = await tx.update(AlertEntity, open, { closedAt: this.clock.now() });
    if (affected) await this.events.refreshQueue(tx, 'alerts');
  }
}
