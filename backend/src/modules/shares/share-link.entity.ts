import { Column, Entity, Index, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { RideEntity } from '../rides/ride.entity.ts';

@Entity('share_links')
export class ShareLinkEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  rideId!: string;

  @ManyToOne(() => RideEntity, { nullable: false, onDelete: 'CASCADE' })
  @JoinColumn({ name: 'ride_id' })
  ride?: RideEntity;

  @Column('text', { unique: true })
  tokenHash!: string;

  @Column('uuid')
  createdBy!: string;

  @InstantColumn()
  createdAt!: Date;

  @Column('boolean', { default: false })
  revoked!: boolean;
}
