import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.ts';

@Entity('files')
export class FileEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserEntity)
  ownerId!: string;

  @Column('text')
  contentType!: 'image/jpeg' | 'application/pdf';

  @Column('bytea')
  bytes!: Buffer;
}

export type FileContent = Pick<FileEntity, 'contentType' | 'bytes'>;
