import type { RefundReason } from '@homebell/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { PaymentEntity } from './payment.entity.ts';

@Entity('refunds')
@Index(['createdAt'], { where: 'sent_at IS NULL' })
@Check('refund_is_positive', 'amount_minor > 0')
export class RefundEntity {
  /** Also the provider's idempotency key. */
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => PaymentEntity)
  paymentId!: string;

  /** The purchase that the money goes back to. For `paidTwice` it isn't the payment's own. */
  @Column('text')
  providerRef!: string;

  @Column('integer')
  amountMinor!: number;

  @Column('text')
  reason!: RefundReason;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  agentId!: string | null;

  @InstantColumn()
  createdAt!: Date;

  @InstantColumn({ nullable: true })
  sentAt!: Date | null;
}
