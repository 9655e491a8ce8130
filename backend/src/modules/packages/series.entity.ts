import type { LocalDate, PackagePeriod, Timetable, Weekday } from '@homebell/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { ChildEntity } from '../children/child.entity.ts';
import { PlaceEntity } from '../places/place.entity.ts';

/** A child's school run, which goes on from period to period. It holds no name or address. */
@Entity('package_series')
@Index(['renewAt'], { where: 'renew_at IS NOT NULL' })
export class SeriesEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserEntity)
  parentId!: string;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => ChildEntity, { onDelete: 'SET NULL' })
  childId!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => PlaceEntity, { onDelete: 'SET NULL' })
  homePlaceId!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => PlaceEntity, { onDelete: 'SET NULL' })
  schoolPlaceId!: string | null;

  @Column('text')
  period!: PackagePeriod;

  @Column('integer', { array: true })
  weekdays!: Weekday[];

  @Column('jsonb')
  timetable!: Timetable;

  /** The mean of the two directions when it was ordered. Every renewal is priced from it. */
  @Column('double precision')
  km!: number;

  @Column('date')
  firstStartDate!: LocalDate;

  /** Of the latest period that was bought. */
  @Column('date')
  lastStartDate!: LocalDate;

  /** Of the first period that renewal has neither bought nor passed over. */
  @Column('date')
  nextStartDate!: LocalDate;

  @Column('boolean', { default: true })
  renews!: boolean;

  /** Null before the first payment, while renewal is off, and once the tries have run out. */
  @InstantColumn({ nullable: true })
  renewAt!: Date | null;

  /** Why the last try bought nothing. */
  @Column('text', { nullable: true })
  stalledBy!: 'declined' | 'priceRise' | null;
}
