import type { TicketStatus } from '@homebell/domain';
import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';

/** Where a user's chat with support stands. The shared `Ticket` type describes the fields. */
@Entity('tickets')
@Index(['status', 'since', 'id'])
export class TicketEntity {
  /** Its owner's id. */
  @PrimaryColumn('uuid')
  id!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'id' })
  owner!: UserEntity;

  @Column('text')
  status!: TicketStatus;

  @InstantColumn()
  since!: Date;

  @Column('text')
  lastText!: string;
}
