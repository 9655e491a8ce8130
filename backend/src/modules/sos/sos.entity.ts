import type { LatLng, Ping, SosStatus } from '@homebell/domain';
import { Column, Entity, ForeignKey, Index, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { RideEntity } from '../rides/ride.entity.ts';

/** The shared `SupportSos` type describes the fields. */
@Entity('sos_events')
@Index(['receivedAt', 'id'])
@Index(['status', 'receivedAt', 'id'])
@Index(['receivedAt'], { where: 'phone_position IS NOT NULL OR car_position IS NOT NULL' })
export class SosEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => RideEntity, { onDelete: 'SET NULL' })
  rideId!: string | null;

  @Index()
  @Column('uuid')
  raisedBy!: string;

  @ManyToOne(() => UserEntity)
  @JoinColumn({ name: 'raised_by' })
  raiser!: UserEntity;

  @Column('jsonb', { nullable: true })
  phonePosition!: LatLng | null;

  @Column('jsonb', { nullable: true })
  carPosition!: Ping | null;

  @InstantColumn()
  at!: Date;

  /** The queue and the escalation go by this, so that no phone's clock can bury an SOS. */
  @InstantColumn()
  receivedAt!: Date;

  @InstantColumn({ nullable: true })
  escalatedAt!: Date | null;

  @Column('text', { default: 'open' })
  status!: SosStatus;

  /** The agent who last acted on it. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  agentId!: string | null;
}
