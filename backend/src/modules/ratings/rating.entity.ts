import { MAX_STARS } from '@homebell/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { DriverEntity } from '../drivers/driver.entity.ts';
import { RideEntity } from '../rides/ride.entity.ts';

@Entity('ratings')
@Check('stars_in_range', `stars BETWEEN 1 AND ${MAX_STARS}`)
export class RatingEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => RideEntity, { onDelete: 'CASCADE' })
  rideId!: string;

  @Column('uuid')
  parentId!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => DriverEntity, { onDelete: 'CASCADE' })
  driverId!: string;

  @Column('integer')
  stars!: number;

  @Column('text', { nullable: true })
  comment!: string | null;
}
