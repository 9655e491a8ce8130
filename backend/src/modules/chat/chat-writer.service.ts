import { randomUUID } from 'node:crypto';
import { chatDriverOf, type ChatInput, RIDE_CHAT_CLOSED } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, addSeconds, max, subMinutes } from 'date-fns';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { notFound, refused, tooOften } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { takeTurn } from '../../infra/database/locks.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { findRide } from '../rides/find-ride.ts';
import { ChatMessageEntity, type Thread } from './chat-message.entity.ts';
import { messageFrame } from './chat.view.ts';
import { lockThread, readThread } from './thread.ts';
import { TicketEntity } from './ticket.entity.ts';

const MAX_MESSAGES_PER_MINUTE = 60;
/** How long an open chat screen has to report a message as seen, before a notice goes out. */
const NOTICE_DELAY_SECONDS = 2;

type Draft = Pick<ChatMessageEntity, 'id' | 'text' | 'authorId' | 'authorRole'>;
type Addressed = Omit<ChatMessageEntity, 'sentAt' | 'noticeDueAt'>;

interface Sent {
  message: ChatMessageEntity;
  /** It was stored before, so nobody has been told this time. */
  isResend: boolean;
}

async function timesInLastMinute(tx: EntityManager, thread: Thread, now: Date): Promise<Date[]> {
  const { items } = await readThread(tx, thread, { limit: MAX_MESSAGES_PER_MINUTE });
  return items.map(({ sentAt }) => sentAt).filter((sentAt) => sentAt > subMinutes(now, 1));
}

/** Stores each message once, in order, and passes it to both ends' sockets. */
@Injectable()
export class ChatWriter {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
  ) {}

  sendOnRide(author: Member, rideId: string, input: ChatInput): Promise<Sent> {
    return this.sendOnce(author, input, async (tx, draft) => {
      const ride = await findRide(tx, author, rideId);
      const driverId = chatDriverOf(ride);
      if (!driverId) throw refused(RIDE_CHAT_CLOSED);

      const recipientId = author.id === driverId ? ride.parentId : driverId;
      const message = await this.append(tx, { ...draft, rideId, ownerId: driverId, recipientId });
      const userIds = [ride.parentId, driverId];
      await this.events.publish(tx, 'toRide', { rideId, userIds, frame: messageFrame(message) });
      return message;
    });
  }

  /** From a ticket's owner to support, or from an agent to its owner. */
  sendOnTicket(author: Member, ownerId: string, input: ChatInput): Promise<Sent> {
    return this.sendOnce(author, input, (tx, draft) => this.addToTicket(tx, ownerId, draft));
  }

  /** Writes to support in a user's name, as part of something else that they did. */
  async postForOwner(tx: EntityManager, owner: Member, text: string): Promise<void> {
    const draft = { id: randomUUID(), text, authorId: owner.id, authorRole: owner.role };
    await this.addToTicket(tx, owner.id, draft);
  }

  private async addToTicket(tx: EntityManager, ownerId: string, draft: Draft) {
    const recipientId = draft.authorId === ownerId ? null : ownerId;
    const message = await this.append(tx, { ...draft, rideId: null, ownerId, recipientId });
    await this.updateTicket(tx, message);
    await this.events.publish(tx, 'toUser', { userId: ownerId, frame: messageFrame(message) });
    return message;
  }

  private sendOnce(
    author: Member,
    { id = randomUUID(), text }: ChatInput,
    send: (tx: EntityManager, draft: Draft) => Promise<ChatMessageEntity>,
  ): Promise<Sent> {
    return this.db.transaction(async (tx) => {
      await takeTurn(tx, `message ${id}`);
      const stored = await tx.findOneBy(ChatMessageEntity, { id });
      if (stored && stored.authorId !== author.id) throw notFound('message');
      if (stored) return { message: stored, isResend: true };

      const draft = { id, text, authorId: author.id, authorRole: author.role };
      return { message: await send(tx, draft), isResend: false };
    });
  }

  private async append(tx: EntityManager, addressed: Addressed): Promise<ChatMessageEntity> {
    await lockThread(tx, addressed);
    const now = this.clock.now();
    const recent = await timesInLastMinute(tx, addressed, now);
    if (recent.length === MAX_MESSAGES_PER_MINUTE) {
      throw tooOften('That is a lot of messages. Wait a minute, then send it again.');
    }

    const message = {
      ...addressed,
      // Later than the chat's last message, even if that came through a server with a faster clock.
      sentAt: max([now, ...recent.map((sentAt) => addMilliseconds(sentAt, 1))]),
      noticeDueAt: addressed.recipientId ? addSeconds(now, NOTICE_DELAY_SECONDS) : null,
    };
    await tx.insert(ChatMessageEntity, message);
    return message;
  }

  /** A second question doesn't cost a waiting ticket its place in the queue. */
  private async updateTicket(tx: EntityManager, message: ChatMessageEntity): Promise<void> {
    const id = message.ownerId;
    const status = message.authorRole === 'agent' ? 'answered' : 'waiting';
    const unchanged = await tx.findOneBy(TicketEntity, { id, status });
    const since = unchanged?.since ?? message.sentAt;
    await tx.upsert(TicketEntity, { id, status, since, lastText: message.text }, ['id']);
    await this.events.refreshQueue(tx, 'tickets');
  }
}
