import { Column, Entity, ForeignKey, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.ts';
import { SosEntity } from './sos.entity.ts';

/** An SMS about an escalated SOS that an agent is still owed. */
@Entity('sos_texts')
export class SosTextEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => SosEntity, { onDelete: 'CASCADE' })
  sosId!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  agentId!: string;
}
