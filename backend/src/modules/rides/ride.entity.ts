import type {
  ActorRole,
  CancelReason,
  LocalTime,
  Ping,
  RideStatus,
  RideType,
  Stop,
} from '@homebell/domain';
import {
  Column,
  Entity,
  Exclusion,
  ForeignKey,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { ChildEntity } from '../children/child.entity.ts';
import { DriverEntity } from '../drivers/driver.entity.ts';
import { PaymentEntity } from '../payments/payment.entity.ts';

/** Checked at commit, so that one transaction can move several rides past each other. */
const NeverOverlapping = (name: string, column: string) =>
  Exclusion(
    name,
    `USING gist (${column} WITH =, tstzrange(scheduled_at, planned_end_at) WITH &&) WHERE (ended_at IS NULL AND ${column} IS NOT NULL)`,
    { deferrable: 'INITIALLY DEFERRED' },
  );

/** The shared `Ride` type describes the fields that both have. */
@Entity('rides')
@NeverOverlapping('one_ride_at_a_time_for_a_child', 'child_id')
@NeverOverlapping('one_ride_at_a_time_for_a_driver', 'driver_id')
@Index(['parentId', 'scheduledAt', 'id'])
@Index(['driverId', 'scheduledAt', 'id'])
@Index(['childId', 'scheduledAt', 'id'])
@Index(['parentId', 'scheduledAt', 'id'], { where: 'ended_at IS NULL' })
@Index(['driverId', 'scheduledAt', 'id'], { where: 'ended_at IS NULL AND driver_id IS NOT NULL' })
@Index(['status', 'searchFrom'], { where: 'ended_at IS NULL' })
export class RideEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  parentId!: string;

  @Column('uuid', { nullable: true })
  childId!: string | null;

  @ManyToOne(() => ChildEntity, { onDelete: 'SET NULL' })
  @JoinColumn({ name: 'child_id' })
  child?: ChildEntity | null;

  @Column('uuid', { nullable: true })
  driverId!: string | null;

  @ManyToOne(() => DriverEntity, { onDelete: 'SET NULL' })
  @JoinColumn({ name: 'driver_id' })
  driver?: DriverEntity | null;

  @Index()
  @Column('uuid', { nullable: true })
  packageId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => PaymentEntity)
  orderId!: string | null;

  @Column('text')
  type!: RideType;

  @Column('text')
  status!: RideStatus;

  @Column('jsonb')
  stops!: Stop[];

  @Column('double precision')
  km!: number;

  @Column('integer')
  fareMinor!: number;

  /** The setting as it was when the driver accepted, so that changing it rewrites nobody's pay. */
  @Column('integer', { default: 0 })
  driverSharePercent!: number;

  @InstantColumn()
  createdAt!: Date;

  @InstantColumn()
  scheduledAt!: Date;

  @InstantColumn()
  plannedEndAt!: Date;

  @Column('text', { nullable: true })
  arriveBy!: LocalTime | null;

  @InstantColumn({ nullable: true })
  movedFrom!: Date | null;

  /** The `arriveBy` that a moved ride gets when it is put back. */
  @Column('text', { nullable: true })
  usualArriveBy!: LocalTime | null;

  @Column('boolean', { default: false })
  isMakeUp!: boolean;

  @InstantColumn()
  searchFrom!: Date;

  @InstantColumn()
  searchUntil!: Date;

  /** Booked for "now", or handed back: a driver who can't be there by `scheduledAt` will do. */
  @Column('boolean', { default: false })
  isUrgent!: boolean;

  @InstantColumn({ nullable: true })
  promisedAt!: Date | null;

  @InstantColumn({ nullable: true })
  startBy!: Date | null;

  /** The driver's ride from whose end `startBy` was worked out, if it was. */
  @Column('uuid', { nullable: true })
  followsRideId!: string | null;

  /** When a driver who has been reminded to start, and still hasn't, loses the ride. */
  @InstantColumn({ nullable: true })
  handBackAt!: Date | null;

  /** The parent and support have been told that this driver is late. */
  @Column('boolean', { default: false })
  isReportedLate!: boolean;

  @InstantColumn({ nullable: true })
  runningLateAt!: Date | null;

  // Every ping rewrites the next three, which is cheap only while no index holds them.

  @Column('jsonb', { nullable: true })
  position!: Ping | null;

  @InstantColumn({ nullable: true })
  etaAt!: Date | null;

  @Column('boolean', { default: false })
  signalLost!: boolean;

  /** Null for exactly as long as the ride is open. */
  @InstantColumn({ nullable: true })
  endedAt!: Date | null;

  @Column('text', { nullable: true })
  cancelledBy!: ActorRole | null;

  @Column('text', { nullable: true })
  cancelReason!: CancelReason | null;

  @Column('integer', { default: 0 })
  cancelFeeMinor!: number;
}

export type RideChanges = Partial<Omit<RideEntity, 'status' | 'endedAt' | 'child' | 'driver'>>;
