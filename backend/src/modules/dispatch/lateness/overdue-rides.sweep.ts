import { OVERDUE_MINUTES } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { DataSource, In, IsNull, LessThanOrEqual, Raw } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { Alerts } from '../../alerts/alerts.service.ts';
import { RideEntity } from '../../rides/ride.entity.ts';

/** The pickup is due once both the car and its time have come, and the drop-off a ride later. */
const NEXT_STEP_DUE_AT = `
  CASE rides.status
    WHEN 'arrived' THEN GREATEST(scheduled_at, (stops -> 0 ->> 'arrivedAt')::timestamptz)
    ELSE (stops -> 0 ->> 'doneAt')::timestamptz + (planned_end_at - scheduled_at)
  END`;

const overdueAndUnreported = (rideId: string) => `(
  SELECT ${NEXT_STEP_DUE_AT} <= :dueBy AND NOT EXISTS (
    SELECT FROM alerts
    WHERE ride_id = rides.id AND kind = 'overdue' AND raised_at > ${NEXT_STEP_DUE_AT}
  )
  FROM rides WHERE rides.id = ${rideId}
)`;

/** Alerts support to a ride that has stalled at or after its pickup, even if its car still pings. */
@Injectable()
@RunsEvery({ seconds: 30 })
export class OverdueRidesSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly alerts: Alerts,
  ) {}

  run(): Promise<number> {
    const dueBy = subMinutes(this.clock.now(), OVERDUE_MINUTES);
    const overdue = {
      id: Raw(overdueAndUnreported, { dueBy }),
      status: In(['arrived', 'onboard']),
      endedAt: IsNull(),
      searchFrom: LessThanOrEqual(dueBy),
    };
    return sweepRows(this.db, RideEntity, overdue, (tx, { id }) =>
      this.alerts.raise(tx, id, 'overdue'),
    );
  }
}
