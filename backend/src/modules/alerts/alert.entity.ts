import type { AlertKind } from '@homebell/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';

/** Something about a ride that support must look at. */
@Entity('alerts')
@Index(['rideId', 'kind'], { unique: true, where: 'closed_at IS NULL' })
@Index(['raisedAt', 'id'], { where: 'closed_at IS NULL' })
@Index(['raisedAt', 'id'], { where: 'closed_at IS NOT NULL' })
export class AlertEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  kind!: AlertKind;

  @Index()
  @Column('uuid')
  rideId!: string;

  @InstantColumn()
  raisedAt!: Date;

  @InstantColumn({ nullable: true })
  closedAt!: Date | null;

  /** Who closed it. Null if it cleared by itself. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity)
  agentId!: string | null;
}
