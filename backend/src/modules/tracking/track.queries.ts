import { Any, type EntityManager } from 'typeorm';
import { queryPrepared } from '../../infra/database/query-prepared.ts';
import type { Report } from './report.ts';
import { TrackRouteEntity } from './track.entity.ts';
import type { TrackRow } from './tracked-ride.ts';

// Plain SQL, because every ping passes through here and each statement serves a whole batch.

const LOCK_TRACKS = {
  name: 'lock tracks',
  text: `
    SELECT id, status, stops, position, progress,
      parent_id AS "parentId", child_id AS "childId", driver_id AS "driverId",
      scheduled_at AS "scheduledAt", promised_at AS "promisedAt", planned_end_at AS "plannedEndAt",
      ended_at AS "endedAt", eta_at AS "etaAt", signal_lost AS "signalLost",
      route_id AS "routeId", heard_at AS "heardAt", sent_notices AS "sentNotices"
    FROM rides JOIN tracks USING (id)
    WHERE rides.id = ANY($1) AND tracks.id = ANY($1)
    FOR NO KEY UPDATE SKIP LOCKED`,
};

const SAVE_TRACKS = {
  name: 'save tracks',
  text: `
    WITH saved AS (
      SELECT * FROM json_to_recordset($2) AS saved (
        id uuid, position jsonb, "etaAt" timestamptz, "signalLost" boolean,
        "routeId" uuid, progress json, "heardAt" timestamptz
      )
    ), saved_rides AS (
      UPDATE rides SET position = saved.position, eta_at = "etaAt", signal_lost = "signalLost"
      FROM saved WHERE rides.id = saved.id AND rides.id = ANY($1)
    )
    UPDATE tracks SET route_id = "routeId", progress = saved.progress, heard_at = "heardAt"
    FROM saved WHERE tracks.id = saved.id AND tracks.id = ANY($1)`,
};

const INSERT_PINGS = {
  name: 'insert pings',
  text: `
    INSERT INTO pings (ride_id, driver_id, at, lat, lng, heading, speed_kph, accuracy_m)
    SELECT * FROM json_to_recordset($1) AS ping (
      "rideId" uuid, "driverId" uuid, at timestamptz, lat float8, lng float8,
      heading float8, "speedKph" float8, "accuracyM" float8
    )
    ON CONFLICT DO NOTHING`,
};

const SAVE_ROUTES = {
  name: 'save routes',
  text: `
    INSERT INTO track_routes (ride_id, route)
    SELECT * FROM json_to_recordset($1) AS saved ("rideId" uuid, route json)
    ON CONFLICT (ride_id) DO UPDATE SET route = excluded.route`,
};

/** Leaves out the rides that have no track, and those that another transaction holds. */
export function lockTracks(tx: EntityManager, rideIds: string[]): Promise<TrackRow[]> {
  return queryPrepared<TrackRow>(tx, LOCK_TRACKS, [rideIds]);
}

export async function saveTracks(tx: EntityManager, rows: TrackRow[]): Promise<void> {
  if (rows.length === 0) return;
  const saved = rows.map(({ id, position, etaAt, signalLost, routeId, progress, heardAt }) => {
    return { id, position, etaAt, signalLost, routeId, progress, heardAt };
  });
  await queryPrepared(tx, SAVE_TRACKS, [rows.map(({ id }) => id), JSON.stringify(saved)]);
}

export async function insertPings(tx: EntityManager, reports: Report[]): Promise<void> {
  const rows = reports.flatMap(({ rideId, driverId, pings }) =>
    pings.map((ping) => ({ rideId, driverId, ...ping })),
  );
  if (rows.length > 0) await queryPrepared(tx, INSERT_PINGS, [JSON.stringify(rows)]);
}

export async function saveRoutes(tx: EntityManager, routes: TrackRouteEntity[]): Promise<void> {
  if (routes.length > 0) await queryPrepared(tx, SAVE_ROUTES, [JSON.stringify(routes)]);
}

export async function deleteRoutes(tx: EntityManager, rideIds: string[]): Promise<void> {
  if (rideIds.length > 0) await tx.delete(TrackRouteEntity, { rideId: Any(rideIds) });
}
