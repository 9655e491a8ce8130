import { type RideType, SEARCH_LEAD_MINUTES, type TimedRide } from '@homebell/domain';
import { addMinutes } from 'date-fns';
import type { EntityManager } from 'typeorm';

/** A ride whose search is on, and which no driver is thinking over. */
export interface WaitingRide extends TimedRide {
  id: string;
  type: RideType;
  searchUntil: Date;
  /** Who last had this child in their car. */
  previousDriverId: string | null;
  /** Those who declined it or handed it back. */
  refusedBy: string[];
  /** Those who let an offer of it lapse, the one who was asked longest ago first. */
  missedBy: string[];
}

/** The columns of a `TimedRide`, all but `promisedAt`. Plain rows, as there may be thousands. */
export const TIMED_RIDE_COLUMNS = `
  rides.status, rides.stops, rides.scheduled_at AS "scheduledAt", rides.eta_at AS "etaAt",
  rides.planned_end_at AS "plannedEndAt", rides.is_urgent AS "isUrgent"`;

/** The earliest pickup comes first, and so has the first choice of driver. */
export function findWaitingRides(tx: EntityManager, now: Date): Promise<WaitingRide[]> {
  const latestDrivenPickup = addMinutes(now, SEARCH_LEAD_MINUTES);
  return tx.query(
    `SELECT id, type, search_until AS "searchUntil", NULL AS "promisedAt", ${TIMED_RIDE_COLUMNS},
       (SELECT driven.driver_id FROM rides driven
        WHERE driven.child_id = rides.child_id AND driven.scheduled_at <= $2
          AND driven.status IN ('onboard', 'completed')
        ORDER BY driven.scheduled_at DESC LIMIT 1) AS "previousDriverId",
       ARRAY(SELECT driver_id FROM offers
             WHERE ride_id = rides.id AND state IN ('declined', 'handedBack')) AS "refusedBy",
       ARRAY(SELECT driver_id FROM offers WHERE ride_id = rides.id AND state = 'lapsed'
             GROUP BY driver_id ORDER BY max(offers.id)) AS "missedBy"
     FROM rides
     WHERE status = 'searching' AND ended_at IS NULL AND search_from <= $1 AND search_until > $1
       AND NOT EXISTS (SELECT FROM offers WHERE ride_id = rides.id AND state = 'open')
     ORDER BY scheduled_at, created_at, id`,
    [now, latestDrivenPickup],
  );
}
