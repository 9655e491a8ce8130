import { isLiveStatus, wrongStatus } from '@homebell/domain';
import type { EntityManager } from 'typeorm';
import { notFound, refused } from '../../common/errors/api.error.ts';
import type { Outcome } from './batch-queue.ts';
import type { Report } from './report.ts';
import type { TrackRow } from './tracked-ride.ts';

interface SkippedRide extends Pick<TrackRow, 'id' | 'driverId' | 'status'> {
  hasTrack: boolean;
}

interface Verdict {
  outcome: Outcome;
  /** The part of the report to act on. */
  taken?: Report;
}

const FIND_SKIPPED = `
  SELECT id, status, driver_id AS "driverId",
    (SELECT true FROM tracks WHERE tracks.id = rides.id) IS NOT NULL AS "hasTrack"
  FROM rides WHERE id = ANY($1)`;

/** Pings from before a ride's end are still taken after it. A later one tells the phone to stop. */
function judgeLocked({ driverId, status, endedAt }: TrackRow, report: Report): Verdict {
  if (driverId !== report.driverId) return { outcome: notFound('ride') };
  if (isLiveStatus(status)) return { outcome: 'done', taken: report };

  const pings = report.pings.filter(({ at }) => endedAt && new Date(at) < endedAt);
  const isAllInTime = endedAt && pings.length === report.pings.length;
  return {
    outcome: isAllInTime ? 'done' : refused(wrongStatus(status)),
    taken: { ...report, pings },
  };
}

/** A ride that another transaction holds waits for the next batch, and so delays no other. */
function judgeSkipped(ride: SkippedRide | undefined, report: Report): Verdict {
  if (ride?.driverId !== report.driverId) return { outcome: notFound('ride') };
  return { outcome: ride.hasTrack ? 'later' : refused(wrongStatus(ride.status)) };
}

/** Decides each report's outcome, given the rows that `lockTracks` could lock for them. */
export async function judgeReports(tx: EntityManager, reports: Report[], rows: TrackRow[]) {
  const locked = new Map(rows.map((row) => [row.id, row]));
  const skippedIds = reports.map(({ rideId }) => rideId).filter((id) => !locked.has(id));
  const skipped =
    skippedIds.length > 0 ? await tx.query<SkippedRide[]>(FIND_SKIPPED, [skippedIds]) : [];

  const verdicts = reports.map((report) => {
    const row = locked.get(report.rideId);
    if (row) return judgeLocked(row, report);
    const ride = skipped.find(({ id }) => id === report.rideId);
    return judgeSkipped(ride, report);
  });
  return {
    outcomes: verdicts.map(({ outcome }) => outcome),
    taken: verdicts.flatMap(({ taken }) => taken ?? []),
  };
}
