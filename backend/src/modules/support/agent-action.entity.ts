import type { AgentActionKind } from '@homebell/domain';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';

/** Which agent did what, and why. */
@Entity('agent_actions')
export class AgentActionEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: number;

  @Column('uuid')
  agentId!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'agent_id' })
  agent!: UserEntity;

  @Column('text')
  kind!: AgentActionKind;

  /** The SOS, ride, driver, ticket or refund. */
  @Index()
  @Column('uuid')
  subjectId!: string;

  /** Whose erasure takes this record with it, since its note may be about them. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  aboutUserId!: string | null;

  @Column('text', { nullable: true })
  note!: string | null;

  @InstantColumn()
  at!: Date;
}
