import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { PublicAddress } from './address-file.ts';

@Entity('addresses')
export class AddressEntity implements PublicAddress {
  /** Its line in the area's list, which has the most prominent first. */
  @PrimaryColumn('integer')
  id!: number;

  @Column('text')
  kind!: PublicAddress['kind'];

  @Column('text')
  label!: string;

  @Column('text')
  addressText!: string;

  @Column('text')
  keywords!: string;

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  @Index({ type: 'gin' })
  @Column('tsvector', { select: false })
  labelWords!: string;

  @Index({ type: 'gin' })
  @Column('tsvector', { select: false })
  allWords!: string;
}

/** Its one row says which import the addresses came from. */
@Entity('address_editions')
export class AddressEditionEntity {
  @PrimaryColumn('text')
  digest!: string;
}
