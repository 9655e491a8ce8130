import type { Page, SupportSos, SupportSosDetail } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { notFound, refused } from '../../../common/errors/api.error.ts';
import { mapPage, readPage } from '../../../common/paging/read-page.ts';
import { ROW_LOCK } from '../../../infra/database/locks.ts';
import { SosEvents } from '../../sos/sos-events.service.ts';
import { SosEntity } from '../../sos/sos.entity.ts';
import { presentSos } from '../../sos/sos.view.ts';
import { AgentActions } from '../agent-actions.service.ts';
import { presentContact } from '../contact.view.ts';
import type { SosFilterDto } from '../support.dto.ts';

const ACTION_KINDS = { acknowledged: 'sosAcknowledged', resolved: 'sosResolved' } as const;

function presentSupportSos(sos: SosEntity): SupportSos {
  return {
    ...presentSos(sos),
    raiser: presentContact(sos.raiser),
    receivedAt: sos.receivedAt.toISOString(),
    escalatedAt: sos.escalatedAt?.toISOString() ?? null,
    phonePosition: sos.phonePosition,
    carPosition: sos.carPosition,
  };
}

async function lockSos(tx: EntityManager, id: string): Promise<SosEntity> {
  const sos = await tx.findOne(SosEntity, { where: { id }, lock: ROW_LOCK });
  if (!sos) throw notFound('SOS');
  return sos;
}

@Injectable()
export class SosDesk {
  constructor(
    private readonly db: DataSource,
    private readonly sosEvents: SosEvents,
    private readonly actions: AgentActions,
  ) {}

  async list({ status, ...page }: SosFilterDto): Promise<Page<SupportSos>> {
    const query = this.withRaisers().where(status ? { status } : {});
    const newestFirst = await readPage(query, { by: 'receivedAt', direction: 'DESC' }, page);
    return mapPage(newestFirst, presentSupportSos);
  }

  async read(id: string): Promise<SupportSosDetail> {
    const sos = await this.withRaisers().where({ id }).getOne();
    if (!sos) throw notFound('SOS');
    return { ...presentSupportSos(sos), actions: await this.actions.takenOn(id) };
  }

  /** An agent's own repeat changes nothing. A second agent is told that they came second. */
  async advance(agent: Member, id: string, to: keyof typeof ACTION_KINDS, note?: string) {
    await this.db.transaction(async (tx) => {
      const { status, agentId, raisedBy } = await lockSos(tx, id);
      if (status === to && agentId === agent.id) return;
      if (status === to || status === 'resolved') {
        throw refused({ code: 'wrongStatus', message: `This SOS has already been ${status}.` });
      }

      await this.sosEvents.changeStatus(tx, id, to, agent.id);
      const kind = ACTION_KINDS[to];
      await this.actions.record(tx, agent, { kind, subjectId: id, aboutUserId: raisedBy, note });
    });
  }

  private withRaisers() {
    return this.db.createQueryBuilder(SosEntity, 'sos').innerJoinAndSelect('sos.raiser', 'raiser');
  }
}
