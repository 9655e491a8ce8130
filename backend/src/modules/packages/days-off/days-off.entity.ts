import type { LocalDate } from '@homebell/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../../accounts/user.entity.ts';

@Entity('days_off')
@Index(['parentId', 'toDate'])
@Check('days_off_in_order', 'from_date <= to_date')
export class DaysOffEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  parentId!: string;

  @Column('uuid', { array: true })
  childIds!: string[];

  @Column('date')
  fromDate!: LocalDate;

  @Column('date')
  toDate!: LocalDate;
}
