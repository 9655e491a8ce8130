import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';

/** A spent code stays for a day, because the limits count these rows. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('text')
  phone!: string;

  @Index()
  @Column('text')
  networkHash!: string;

  @Column('text')
  codeHash!: string;

  /** Zero once the code is used or replaced. */
  @Column('integer')
  triesLeft!: number;

  @InstantColumn()
  sentAt!: Date;
}
