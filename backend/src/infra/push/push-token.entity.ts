import type { PushToken } from '@homebell/domain';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('push_tokens')
export class PushTokenEntity {
  @PrimaryColumn('text')
  token!: string;

  @Column('text')
  platform!: PushToken['platform'];

  @Index()
  @Column('uuid')
  userId!: string;

  /** Signing out deletes the session, and the token with it. */
  @Column('uuid', { unique: true })
  @ForeignKey('sessions', { onDelete: 'CASCADE' })
  sessionId!: string;
}
