import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../../infra/database/columns.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { RideEntity } from '../../rides/ride.entity.ts';

export type OfferState =
  | 'open'
  | 'accepted'
  | 'declined'
  /** Its time ran out with no answer. */
  | 'lapsed'
  /** It ended through no fault of the driver's, who may be asked again. */
  | 'withdrawn'
  /** It was accepted, and the ride was later given up or taken away. */
  | 'handedBack';

/** One asking of one driver. Past offers are kept, as they decide who is asked next. */
@Entity('offers')
@Index('one_open_offer_for_a_ride', ['rideId'], { unique: true, where: "state = 'open'" })
@Index(['driverId'], { where: "state = 'open'" })
@Index(['rideId', 'driverId'])
@Index(['driverId', 'state'])
export class OfferEntity {
  @PrimaryGeneratedColumn({ type: 'bigint' })
  id!: number;

  @Column('uuid')
  @ForeignKey(() => RideEntity, { onDelete: 'CASCADE' })
  rideId!: string;

  @Column('uuid')
  @ForeignKey(() => DriverEntity, { onDelete: 'CASCADE' })
  driverId!: string;

  @Column('text')
  state!: OfferState;

  @InstantColumn()
  offeredAt!: Date;

  @InstantColumn()
  expiresAt!: Date;

  // The shared `Offer` type describes the rest.

  @InstantColumn()
  pickupAt!: Date;

  @Column('double precision')
  kmToPickup!: number;

  @Column('integer')
  secondsToPickup!: number;

  @Column('boolean')
  isPreviousDriver!: boolean;
}
