import { Column, Entity, ForeignKey, PrimaryGeneratedColumn } from 'typeorm';
import { PaymentEntity } from '../../payments/payment.entity.ts';

/**
 * A charge whose outcome isn't recorded yet. It outlives a package that is given up meanwhile, so
 * money taken just before a crash is always found again.
 */
@Entity('renewal_charges')
export class RenewalChargeEntity {
  /** Also the provider's idempotency key. */
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => PaymentEntity)
  orderId!: string;

  @Column('text')
  previousProviderRef!: string;
}
