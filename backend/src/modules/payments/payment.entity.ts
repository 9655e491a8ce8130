import type { PaymentStatus } from '@homebell/domain';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Generated,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';

/** It holds nothing personal, so it can outlive the account, package or ride that it was for. */
@Entity('payments')
@Index(['parentId', 'createdAt', 'id'])
@Index(['createdAt', 'id'], { where: 'paid_at IS NOT NULL' })
@Check('refunds_within_amount', 'refunded_minor BETWEEN 0 AND amount_minor')
export class PaymentEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('integer')
  @Generated('increment')
  serial!: number;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  parentId!: string;

  @Index()
  @Column('uuid', { nullable: true })
  packageId!: string | null;

  @Column('uuid', { nullable: true })
  rideId!: string | null;

  @Column('text')
  description!: string;

  @Column('integer')
  amountMinor!: number;

  @Column('integer', { default: 0 })
  refundedMinor!: number;

  @Column('text')
  currency!: string;

  @Column('text', { default: 'created' })
  status!: PaymentStatus;

  @Column('text', { nullable: true })
  declineReason!: string | null;

  /** The purchase that paid it. */
  @Column('text', { unique: true, nullable: true })
  providerRef!: string | null;

  @Column('text', { unique: true, nullable: true })
  receiptNo!: string | null;

  /** Its package or ride was given up before it was paid for. */
  @Column('boolean', { default: false })
  discarded!: boolean;

  @InstantColumn()
  createdAt!: Date;

  @InstantColumn()
  expiresAt!: Date;

  @InstantColumn({ nullable: true })
  paidAt!: Date | null;
}
