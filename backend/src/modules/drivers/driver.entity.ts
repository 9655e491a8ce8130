import type { ActorRole, LatLng, LocalDate, Vehicle, VerificationStatus } from '@homebell/domain';
import { Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { FileEntity } from '../files/file.entity.ts';

/** It exists once the driver has submitted their documents. */
@Entity('drivers')
@Index(['submittedAt', 'id'])
@Index(['verificationStatus', 'submittedAt', 'id'])
@Index(['verificationStatus', 'licenceExpiry'])
@Index(['id'], { where: 'online' })
@Index('drivers_by_plate', { synchronize: false })
export class DriverEntity {
  /** The user's id. */
  @PrimaryColumn('uuid')
  id!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'id' })
  user!: UserEntity;

  @Column('text')
  licenceNo!: string;

  @Column('date')
  licenceExpiry!: LocalDate;

  @Column('jsonb')
  vehicle!: Vehicle;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => FileEntity, { onDelete: 'SET NULL' })
  photoFileId!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => FileEntity, { onDelete: 'SET NULL' })
  licenceFileId!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => FileEntity, { onDelete: 'SET NULL' })
  registrationFileId!: string | null;

  @InstantColumn()
  submittedAt!: Date;

  @Column('text')
  verificationStatus!: VerificationStatus;

  /** Why the driver was rejected or suspended. */
  @Column('text', { nullable: true })
  rejectReason!: string | null;

  /** Who suspended the driver last: an agent, or the server itself for an expired licence. */
  @Column('text', { nullable: true })
  suspendedBy!: ActorRole | null;

  @Column('date', { nullable: true })
  backgroundCheckDate!: LocalDate | null;

  /** The average is worked out from the whole-number total, so rounding never builds up. */
  @Column('integer', { default: 0 })
  starsTotal!: number;

  @Column('integer', { default: 0 })
  ratingCount!: number;

  @Column('boolean', { default: false })
  online!: boolean;

  /** Where an online driver last was. */
  @Column('jsonb', { nullable: true })
  position!: LatLng | null;

  /** Offers left unanswered since the driver last answered one or came online. */
  @Column('integer', { default: 0 })
  lapsesInARow!: number;
}
