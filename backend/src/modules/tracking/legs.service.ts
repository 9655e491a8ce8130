import { isLiveStatus } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import type { RideEntity } from '../rides/ride.entity.ts';
import { LegRoutes } from './leg-routes.service.ts';
import { TrackWriter } from './track-writer.service.ts';
import { deleteRoutes, lockTracks } from './track.queries.ts';
import type { TrackRow } from './tracked-ride.ts';

/** A ride that was handed back has a track already. Its next driver is announced afresh. */
const START_TRACK = `
  INSERT INTO tracks (id, heard_at) VALUES ($1, $2)
  ON CONFLICT (id) DO UPDATE SET heard_at = $2, route_id = NULL, progress = NULL,
    sent_notices = array_remove(tracks.sent_notices, 'arriving')`;

/** A route that was asked for before a step may lead to the wrong stop, so it isn't waited for. */
const withNoOpenAsk = (row: TrackRow): TrackRow => ({
  ...row,
  progress: row.progress && { ...row.progress, askedAt: null },
});

/** Keeps a ride's route and ETA in line with the driver's steps. */
@Injectable()
export class Legs {
  constructor(
    private readonly clock: Clock,
    private readonly routes: LegRoutes,
    private readonly writer: TrackWriter,
  ) {}

  /** Ends a step's transaction, so that nobody sees the new status beside the old ETA. */
  async follow(
    tx: EntityManager,
    { id, status }: Pick<RideEntity, 'id' | 'status'>,
  ): Promise<void> {
    if (!isLiveStatus(status)) return;
    if (status === 'driverArriving') {
      await tx.query(START_TRACK, [id, this.clock.now()]);
      await deleteRoutes(tx, [id]);
    }

    const rows = await lockTracks(tx, [id]);
    const rides = await this.routes.resume(tx, rows.map(withNoOpenAsk));
    for (const ride of rides) {
      const ask = ride.eta.askForRoute();
      if (ask) ride.take({ pings: [], route: await this.routes.find(ask) }, this.clock.now());
    }
    await this.writer.save(tx, rides);
  }
}
