import { SOS_ESCALATION_MINUTES } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { DataSource, type EntityManager, IsNull, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { sweepRows } from '../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { Notifier } from '../notifications/notifier.service.ts';
import { SosTextEntity } from './sos-text.entity.ts';
import { SosEntity } from './sos.entity.ts';

/** Alerts every agent, once, to an SOS that nobody has acknowledged in time. */
@Injectable()
@RunsEvery({ seconds: 1 })
export class EscalationSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly notifier: Notifier,
  ) {}

  run(): Promise<number> {
    const receivedAt = LessThanOrEqual(subMinutes(this.clock.now(), SOS_ESCALATION_MINUTES));
    const unanswered = { status: 'open' as const, escalatedAt: IsNull(), receivedAt };
    return sweepRows(this.db, SosEntity, unanswered, (tx, sos) => this.escalate(tx, sos));
  }

  private async escalate(tx: EntityManager, sos: SosEntity): Promise<void> {
    await tx.update(SosEntity, sos.id, { escalatedAt: this.clock.now() });
    await this.events.refreshQueue(tx, 'sos');
    for (const agent of await tx.findBy(UserEntity, { role: 'agent' })) {
      await tx.insert(SosTextEntity, { sosId: sos.id, agentId: agent.id });
      await this.notifier.notify(tx, {
        userId: agent.id,
        kind: 'sos',
        rideId: sos.rideId,
        title: 'An SOS is unanswered',
        body: `Nobody has acknowledged it in ${SOS_ESCALATION_MINUTES} minutes. Open the console now.`,
      });
    }
  }
}
