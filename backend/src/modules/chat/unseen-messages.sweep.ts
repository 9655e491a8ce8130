import type { Role } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { sweepRows } from '../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { Notifier } from '../notifications/notifier.service.ts';
import { ChatMessageEntity } from './chat-message.entity.ts';

/** A notice shows on a locked screen and outlives its sender's erasure, so it quotes nothing. */
const TITLES: Record<Role, string> = {
  parent: 'New message from the parent',
  driver: 'New message from your driver',
  agent: 'Support has replied',
};

/** Notifies the recipients who weren't looking at their chat. */
@Injectable()
@RunsEvery({ seconds: 1 })
export class UnseenMessagesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly notifier: Notifier,
  ) {}

  run(): Promise<number> {
    const due = { noticeDueAt: LessThanOrEqual(this.clock.now()) };
    return sweepRows(this.db, ChatMessageEntity, due, (tx, message) => this.notify(tx, message));
  }

  private async notify(tx: EntityManager, message: ChatMessageEntity): Promise<void> {
    await tx.update(ChatMessageEntity, message.id, { noticeDueAt: null });
    if (!message.recipientId) return;
    await this.notifier.notify(tx, {
      userId: message.recipientId,
      kind: 'chat',
      rideId: message.rideId,
      title: TITLES[message.authorRole],
      body: 'Open the chat to read it.',
    });
  }
}
