import type { SilenceableKind } from '@homebell/domain';
import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.ts';

/** A kind of notice that a user doesn't want pushed. */
@Entity('muted_kinds')
export class MutedKindEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity)
  userId!: string;

  @PrimaryColumn('text')
  kind!: SilenceableKind;
}
