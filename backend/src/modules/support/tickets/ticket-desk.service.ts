import type {
  ChatInput,
  ChatMessage,
  Page,
  PageRequest,
  Ticket,
  TicketClosure,
  TicketDetail,
  TicketMessage,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { notFound, refused } from '../../../common/errors/api.error.ts';
import { mapPage, readPage } from '../../../common/paging/read-page.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { EventBus } from '../../../infra/events/event-bus.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { ChatWriter } from '../../chat/chat-writer.service.ts';
import { presentMessage } from '../../chat/chat.view.ts';
import { lockThread, readThread } from '../../chat/thread.ts';
import { TicketEntity } from '../../chat/ticket.entity.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { AgentActions } from '../agent-actions.service.ts';
import { presentContact } from '../contact.view.ts';
import type { TicketFilterDto } from '../support.dto.ts';

const NEXT_RIDES_SHOWN = 3;

const UNREAD_MESSAGE = {
  code: 'unreadMessage',
  message: 'There is a new message. Read it before you close the ticket.',
};

const threadOf = (ticketId: string) => ({ ownerId: ticketId, rideId: null });

function presentTicket({ id, owner, status, since, lastText }: TicketEntity): Ticket {
  return { id, status, lastText, owner: presentContact(owner), since: since.toISOString() };
}

@Injectable()
export class TicketDesk {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly chat: ChatWriter,
    private readonly rides: RideReader,
    private readonly actions: AgentActions,
  ) {}

  /** Waiting tickets come longest-waiting first, and the others newest first. */
  async list({ status = 'waiting', ...page }: TicketFilterDto): Promise<Page<Ticket>> {
    const direction = status === 'waiting' ? 'ASC' : 'DESC';
    const query = this.withOwners().where({ status });
    return mapPage(await readPage(query, { by: 'since', direction }, page), presentTicket);
  }

  async read(id: string): Promise<TicketDetail> {
    const ticket = await this.find(id);
    const rides = await this.rides.list(ticket.owner, { phase: 'open', limit: NEXT_RIDES_SHOWN });
    const actions = await this.actions.takenOn(id, ['ticketClosed']);
    return { ...presentTicket(ticket), nextRides: rides.items, actions };
  }

  async messages(id: string, request: PageRequest): Promise<Page<TicketMessage>> {
    await this.find(id);
    const page = await readThread(this.db.manager, threadOf(id), request);
    const authorIds = page.items.map(({ authorId }) => authorId);
    const authors = await this.db.manager.findBy(UserEntity, { id: In(authorIds) });
    return mapPage(page, (message) => ({
      ...presentMessage(message),
      authorName: authors.find((author) => author.id === message.authorId)?.name ?? '',
    }));
  }

  async reply(agent: Member, id: string, input: ChatInput): Promise<ChatMessage> {
    await this.find(id);
    return presentMessage((await this.chat.sendOnTicket(agent, id, input)).message);
  }

  async close(agent: Member, id: string, { lastMessageId }: TicketClosure): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockThread(tx, threadOf(id));
      const ticket = await tx.findOneBy(TicketEntity, { id });
      if (!ticket) throw notFound('ticket');
      if (ticket.status === 'closed') return;
      const [last] = (await readThread(tx, threadOf(id), { limit: 1 })).items;
      if (last?.id !== lastMessageId) throw refused(UNREAD_MESSAGE);

      await tx.update(TicketEntity, id, { status: 'closed', since: this.clock.now() });
      await this.actions.record(tx, agent, {
        kind: 'ticketClosed',
        subjectId: id,
        aboutUserId: id,
      });
      await this.events.refreshQueue(tx, 'tickets');
    });
  }

  private async find(id: string): Promise<TicketEntity> {
    const ticket = await this.withOwners().where({ id }).getOne();
    if (!ticket) throw notFound('ticket');
    return ticket;
  }

  private withOwners() {
    return this.db
      .createQueryBuilder(TicketEntity, 'ticket')
      .innerJoinAndSelect('ticket.owner', 'owner');
  }
}
