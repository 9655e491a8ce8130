import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';

/** A sign-in belongs to a phone number, since it starts before the user exists. */
@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  tokenHash!: string;

  @Index()
  @Column('text')
  phone!: string;

  @InstantColumn()
  createdAt!: Date;
}
