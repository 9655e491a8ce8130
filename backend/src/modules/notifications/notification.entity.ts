import type { NotificationKind } from '@homebell/domain';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { UserEntity } from '../accounts/user.entity.ts';

@Entity('notifications')
@Index(['userId', 'sentAt', 'id'])
@Index(['userId'], { where: 'NOT read' })
@Index(['pushDueAt'], { where: 'push_due_at IS NOT NULL' })
export class NotificationEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @Column('text')
  kind!: NotificationKind;

  @Column('uuid', { nullable: true })
  rideId!: string | null;

  @Column('uuid', { nullable: true })
  packageId!: string | null;

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @InstantColumn()
  sentAt!: Date;

  @Column('boolean')
  read!: boolean;

  /** When to try its push next. Null once it is pushed or given up, and if its kind is muted. */
  @InstantColumn({ nullable: true })
  pushDueAt!: Date | null;

  @Column('integer')
  pushTries!: number;
}
