import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Tally } from './tally.ts';

@Entity('travel_tallies')
export class TravelTallyEntity implements Tally {
  @PrimaryColumn('text')
  key!: string;

  @Column('double precision')
  seconds!: number;

  @Column('double precision')
  basis!: number;

  @Column('integer')
  month!: number;
}
