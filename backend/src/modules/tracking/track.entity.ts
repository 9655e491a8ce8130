import type { EtaNotice } from '@homebell/domain';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../../infra/database/columns.ts';
import { RideEntity } from '../rides/ride.entity.ts';
import type { LegRoute } from './eta/leg.ts';
import type { EtaProgress } from './eta/live-eta.ts';

/** What any server needs to handle a ride's next ping. It is deleted soon after the ride ends. */
@Entity('tracks')
export class TrackEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => RideEntity, { onDelete: 'CASCADE' })
  id!: string;

  /** New for each route, so that a server can tell whether the one it has cached is current. */
  @Column('uuid', { nullable: true })
  routeId!: string | null;

  @Column('json', { nullable: true })
  progress!: EtaProgress | null;

  /** When the last good ping arrived, or else when the driver set off. */
  @InstantColumn({ nullable: true })
  heardAt!: Date | null;

  @Column('text', { array: true, default: [] })
  sentNotices!: EtaNotice[];
}

/** Apart from the track, because every ping rewrites that and a route is kilobytes long. */
@Entity('track_routes')
export class TrackRouteEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => TrackEntity, { onDelete: 'CASCADE' })
  rideId!: string;

  @Column('json')
  route!: LegRoute;
}
