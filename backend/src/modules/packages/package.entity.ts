import type { LocalDate, PackageStatus, SchoolLeg, SkipReason } from '@homebell/domain';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { PaymentEntity } from '../payments/payment.entity.ts';
import { SeriesEntity } from './series.entity.ts';

export interface SkippedLeg extends SchoolLeg {
  reason: SkipReason;
}

/** One period of a series. What is used, booked and in credit is derived from its rides. */
@Entity('packages')
@Unique('one_package_a_period', ['seriesId', 'startDate'])
@Index(['parentId', 'createdAt', 'id'])
@Index(['parentId'], { where: "status IN ('pendingPayment', 'active')" })
@Index(['status', 'endDate'], { where: "status IN ('pendingPayment', 'active')" })
@Index(['unsettledRides'], { where: 'unsettled_rides > 0' })
export class PackageEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  parentId!: string;

  @Column('uuid')
  seriesId!: string;

  @ManyToOne(() => SeriesEntity, { nullable: false, onDelete: 'CASCADE' })
  @JoinColumn({ name: 'series_id' })
  series!: SeriesEntity;

  @Column('uuid', { unique: true })
  orderId!: string;

  @ManyToOne(() => PaymentEntity, { nullable: false })
  @JoinColumn({ name: 'order_id' })
  payment!: PaymentEntity;

  @Column('text')
  status!: PackageStatus;

  @Column('date')
  startDate!: LocalDate;

  @Column('date')
  endDate!: LocalDate;

  @Column('integer')
  ridesTotal!: number;

  @Column('integer')
  fareMinor!: number;

  /** The legs that got a credit in place of a ride. */
  @Column('jsonb')
  skippedLegs!: SkippedLeg[];

  /** The rides that days off cancelled, until each is booked again. */
  @Column('uuid', { array: true })
  dayOffRideIds!: string[];

  /** The rides that were still open when it last settled. Their fares are held until they end. */
  @Column('integer', { default: 0 })
  unsettledRides!: number;

  @InstantColumn()
  createdAt!: Date;
}
