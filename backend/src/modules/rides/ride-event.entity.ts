import type { ActorRole, RideStatus } from '@homebell/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { RideEntity } from './ride.entity.ts';

/** Who gave a ride a status, and when. */
@Entity('ride_events')
export class RideEventEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: number;

  @Index()
  @Column('uuid')
  @ForeignKey(() => RideEntity, { onDelete: 'CASCADE' })
  rideId!: string;

  @Column('text')
  status!: RideStatus;

  @Column('text')
  actorRole!: ActorRole;

  @Column('uuid', { nullable: true })
  actorId!: string | null;

  @InstantColumn()
  at!: Date;

  @Column('text', { nullable: true })
  note!: string | null;
}
