import { type LocalDate, MAX_CHILDREN } from '@homebell/domain';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { FileEntity } from '../files/file.entity.ts';
import { PlaceEntity } from '../places/place.entity.ts';

/** Siblings never share a colour, which also holds a family to its limit. */
@Entity('children')
@Unique(['parentId', 'colorIndex'])
@Check('color_in_palette', `color_index BETWEEN 0 AND ${MAX_CHILDREN - 1}`)
export class ChildEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  parentId!: string;

  @Column('text')
  name!: string;

  @Column('date')
  birthDate!: LocalDate;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => PlaceEntity, { onDelete: 'SET NULL' })
  schoolPlaceId!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => FileEntity, { onDelete: 'SET NULL' })
  photoFileId!: string | null;

  @Column('text', { default: '' })
  notes!: string;

  @Column('integer')
  colorIndex!: number;

  @InstantColumn()
  createdAt!: Date;
}
