import type { BalanceEntry } from '@homebell/domain';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Generated,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';

/** A line of a parent's prepaid ledger. The latest line holds the balance. */
@Entity('balance_entries')
@Index(['parentId', 'serial'])
@Index(['orderId'], { unique: true, where: "kind = 'purchase'" })
@Index(['confirmAt'], { where: 'confirm_at IS NOT NULL' })
@Check('balance_never_negative', 'balance_minor >= 0')
export class BalanceEntryEntity {
  /** For a purchase or decline, this is its `providerRef`. */
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('integer')
  @Generated('increment')
  serial!: number;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  parentId!: string;

  @Column('text')
  kind!: BalanceEntry['kind'];

  @Column('integer')
  amountMinor!: number;

  /** What was left afterwards. */
  @Column('integer')
  balanceMinor!: number;

  @Column('uuid', { nullable: true })
  orderId!: string | null;

  @Column('uuid', { nullable: true })
  agentId!: string | null;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'agent_id' })
  agent?: UserEntity | null;

  @InstantColumn()
  at!: Date;

  /** When the server confirms this purchase itself, in case the phone never does. */
  @InstantColumn({ nullable: true })
  confirmAt!: Date | null;
}
