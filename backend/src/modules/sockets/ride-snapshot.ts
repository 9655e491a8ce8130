import { isLiveStatus, type RideFrame, type RideProgress } from '@homebell/domain';
import type { DataSource } from 'typeorm';
import { queryPrepared } from '../../infra/database/query-prepared.ts';

/** All that a ride's sockets show. */
export interface RideSnapshot extends RideProgress {
  driverId: string | null;
  polyline: string | null;
}

type SnapshotRow = Omit<RideSnapshot, 'etaAt'> & { id: string; etaAt: Date | null };

const READ_SNAPSHOTS = {
  name: 'read snapshots',
  text: `
    SELECT id, status, position, driver_id AS "driverId", signal_lost AS "signalLost",
      eta_at AS "etaAt",
      (SELECT route ->> 'polyline' FROM track_routes WHERE ride_id = rides.id) AS polyline
    FROM rides WHERE id = ANY($1)`,
};

export async function readSnapshots(
  db: DataSource,
  rideIds: string[],
): Promise<Map<string, RideSnapshot>> {
  const rows = await queryPrepared<SnapshotRow>(db.manager, READ_SNAPSHOTS, [rideIds]);
  return new Map(rows.map((row) => [row.id, { ...row, etaAt: row.etaAt?.toISOString() ?? null }]));
}

/** The frames that bring a client from one snapshot, or from nothing, to the next. */
export function framesBetween(before: RideSnapshot | null, after: RideSnapshot): RideFrame[] {
  const { status, signalLost, polyline, position, etaAt } = after;
  const frames: RideFrame[] = [];
  const isNewStatus = before?.status !== status;
  if (isNewStatus || before.signalLost !== signalLost) {
    frames.push({ event: 'status', data: { status, signalLost } });
  }
  if (isNewStatus && status === 'assigned') frames.push({ event: 'eta', data: { etaAt } });
  if (!isLiveStatus(status)) return frames;

  const isNewRoute = isNewStatus || before.polyline !== polyline;
  const hasMoved = position && before?.position?.at !== position.at;
  const isNewEta = isNewStatus || hasMoved || before.etaAt !== etaAt;
  if (isNewRoute) frames.push({ event: 'route', data: { polyline } });
  if (hasMoved) frames.push({ event: 'ping', data: position });
  if (isNewEta) frames.push({ event: 'eta', data: { etaAt } });
  return frames;
}
