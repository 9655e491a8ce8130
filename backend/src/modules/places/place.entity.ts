import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';

@Entity('places')
export class PlaceEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserEntity)
  ownerId!: string;

  @Column('text')
  label!: string;

  @Column('text')
  addressText!: string;

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @InstantColumn()
  createdAt!: Date;
}
