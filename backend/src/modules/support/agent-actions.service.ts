import type { AgentAction, AgentActionKind } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { AgentActionEntity } from './agent-action.entity.ts';

interface NewAction extends Pick<AgentActionEntity, 'kind' | 'subjectId' | 'aboutUserId'> {
  note?: string;
}

@Injectable()
export class AgentActions {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
  ) {}

  async record(tx: EntityManager, agent: Member, action: NewAction): Promise<void> {
    await tx.insert(AgentActionEntity, { ...action, agentId: agent.id, at: this.clock.now() });
  }

  /** Oldest first. A driver and their ticket share an id, so those two name their kinds. */
  async takenOn(subjectId: string, kinds?: AgentActionKind[]): Promise<AgentAction[]> {
    const actions = await this.db.manager.find(AgentActionEntity, {
      where: { subjectId, ...(kinds && { kind: In(kinds) }) },
      relations: { agent: true },
      order: { id: 'ASC' },
    });
    return actions.map(({ id, kind, agent, note, at }) => ({
      id,
      kind,
      note,
      agentName: agent.name,
      at: at.toISOString(),
    }));
  }
}
