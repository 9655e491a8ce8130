import { chatDriverOf, type Page } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, IsNull, LessThanOrEqual, Not } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { notFound } from '../../common/errors/api.error.ts';
import { onlyPage } from '../../common/paging/read-page.ts';
import { findRide } from '../rides/find-ride.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';
import type { ChatHistoryDto } from './chat.dto.ts';
import { inThread, readThread } from './thread.ts';

@Injectable()
export class ChatReader {
  constructor(private readonly db: DataSource) {}

  /** A ride's chat is the one with its present driver, who loses it when the ride ends. */
  async history(reader: Member, request: ChatHistoryDto): Promise<Page<ChatMessageEntity>> {
    const { manager } = this.db;
    const { rideId } = request;
    if (!rideId) return readThread(manager, { ownerId: reader.id, rideId: null }, request);

    const ride = await findRide(manager, reader, rideId);
    const ownerId = reader.role === 'driver' ? chatDriverOf(ride) : ride.driverId;
    return ownerId ? readThread(manager, { ownerId, rideId }, request) : onlyPage([]);
  }

  /** Calls off the notices for this message and those before it. */
  async markSeen(reader: Member, id: string): Promise<void> {
    const recipientId = reader.id;
    const message = await this.db.manager.findOneBy(ChatMessageEntity, { id, recipientId });
    if (!message) throw notFound('message');

    const sentAt = LessThanOrEqual(message.sentAt);
    const seen = { ...inThread(message), recipientId, sentAt, noticeDueAt: Not(IsNull()) };
    await this.db.manager.update(ChatMessageEntity, seen, { noticeDueAt: null });
  }
}
