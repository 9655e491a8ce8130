import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A position as a driver's phone sent it, believable or not. Its key makes a resend harmless. */
@Entity('pings')
export class PingEntity {
  @PrimaryColumn('uuid')
  rideId!: string;

  @PrimaryColumn('uuid')
  driverId!: string;

  @Index()
  @PrimaryColumn({ type: 'timestamptz', precision: 3 })
  at!: Date;

  // Double precision takes every number that JSON can carry, so no value can fail its batch.

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @Column('double precision', { nullable: true })
  heading!: number | null;

  @Column('double precision', { nullable: true })
  speedKph!: number | null;

  @Column('double precision', { nullable: true })
  accuracyM!: number | null;
}
