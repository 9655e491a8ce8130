import type { Role } from '@homebell/domain';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';

@Entity('users')
@Index('drivers_by_name', { synchronize: false })
@Index('parents_by_name', { synchronize: false })
export class UserEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('text')
  role!: Role;

  /** In E.164. Null once the account is erased. */
  @Column('text', { unique: true, nullable: true })
  phone!: string | null;

  @Column('text')
  name!: string;

  @InstantColumn()
  createdAt!: Date;

  @Index({ where: 'phone IS NOT NULL' })
  @InstantColumn({ nullable: true })
  deletionRequestedAt!: Date | null;
}
