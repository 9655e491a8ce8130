import type { Role } from '@homebell/domain';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { RideEntity } from '../rides/ride.entity.ts';

@Entity('chat_messages')
@Index(['ownerId', 'rideId', 'sentAt', 'id'])
@Index(['noticeDueAt'], { where: 'notice_due_at IS NOT NULL' })
export class ChatMessageEntity {
  @PrimaryColumn('uuid')
  id!: string;

  /** Null in a chat with support. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => RideEntity, { onDelete: 'CASCADE' })
  rideId!: string | null;

  /** On a ride, its driver at the time, so each driver starts afresh. Otherwise who asked support. */
  @Column('uuid')
  @ForeignKey(() => UserEntity)
  ownerId!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  authorId!: string;

  @Column('text')
  authorRole!: Role;

  /** Null when it is for support. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  recipientId!: string | null;

  @Column('text')
  text!: string;

  @InstantColumn()
  sentAt!: Date;

  /** When to notify its recipient. Null once they have seen it or been notified. */
  @InstantColumn({ nullable: true })
  noticeDueAt!: Date | null;
}

/** What the messages of one chat have in common. */
export type Thread = Pick<ChatMessageEntity, 'rideId' | 'ownerId'>;
