import {
  type AlertClosure,
  checkAlertClosure,
  type Page,
  type Ride,
  type RideAlert,
  severityOfAlert,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { enforce, notFound, refused } from '../../../common/errors/api.error.ts';
import { mapPage, readPage } from '../../../common/paging/read-page.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { ROW_LOCK } from '../../../infra/database/locks.ts';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { AlertEntity } from '../../alerts/alert.entity.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { AgentActions } from '../agent-actions.service.ts';
import type { AlertFilterDto } from '../support.dto.ts';
import { alertsThatAre } from './alerts-that-are.ts';

const ALREADY_CLOSED = { code: 'wrongStatus', message: 'This alert has already been closed.' };

function presentAlert(alert: AlertEntity, rides: Ride[]): RideAlert {
  const { id, kind, agentId, rideId, closedAt } = alert;
  return {
    id,
    kind,
    agentId,
    rideId,
    status: closedAt ? 'closed' : severityOfAlert(kind),
    raisedAt: alert.raisedAt.toISOString(),
    closedAt: closedAt?.toISOString() ?? null,
    ride: rides.find((ride) => ride.id === rideId) ?? null,
  };
}

@Injectable()
export class AlertDesk {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly rides: RideReader,
    private readonly actions: AgentActions,
  ) {}

  /** Open alerts come longest-waiting first, and closed ones newest first. */
  async list(agent: Member, { status, ...request }: AlertFilterDto): Promise<Page<RideAlert>> {
    const query = this.db.createQueryBuilder(AlertEntity, 'alert');
    query.where(alertsThatAre(status ?? 'open'));
    const direction = status === 'closed' ? 'DESC' : 'ASC';
    const page = await readPage(query, { by: 'raisedAt', direction }, request);

    const rideIds = page.items.map(({ rideId }) => rideId);
    const rides = await this.rides.readMany(agent, rideIds);
    return mapPage(page, (alert) => presentAlert(alert, rides));
  }

  async read(agent: Member, id: string): Promise<RideAlert> {
    const alert = await this.db.manager.findOneBy(AlertEntity, { id });
    if (!alert) throw notFound('alert');
    return presentAlert(alert, await this.rides.readMany(agent, [alert.rideId]));
  }

  async close(agent: Member, id: string, { note, reachedParent }: AlertClosure): Promise<void> {
    await this.db.transaction(async (tx) => {
      const alert = await tx.findOne(AlertEntity, { where: { id }, lock: ROW_LOCK });
      if (!alert) throw notFound('alert');
      if (alert.agentId === agent.id) return;
      if (alert.closedAt) throw refused(ALREADY_CLOSED);
      enforce(checkAlertClosure(alert.kind, reachedParent));

      await tx.update(AlertEntity, id, { closedAt: this.clock.now(), agentId: agent.id });
      await this.events.refreshQueue(tx, 'alerts');
      const ride = await tx.findOneBy(RideEntity, { id: alert.rideId });
      await this.actions.record(tx, agent, {
        kind: reachedParent ? 'parentReached' : 'alertClosed',
        subjectId: alert.rideId,
        aboutUserId: ride?.parentId ?? null,
        note,
      });
    });
  }
}
