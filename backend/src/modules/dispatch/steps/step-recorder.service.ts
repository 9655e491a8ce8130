import {
  applyStep,
  destinationOf,
  type DriverStep,
  isAtStop,
  lateFeeFor,
  metresFromStop,
  type Ping,
  PING_INTERVAL_SECONDS,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { isBefore, max, subSeconds } from 'date-fns';
import type { EntityManager } from 'typeorm';
import { Alerts } from '../../alerts/alerts.service.ts';
import type { Actor } from '../../rides/actor.ts';
import { Cancellations } from '../../rides/cancellations.service.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';
import { Legs } from '../../tracking/legs.service.ts';
import {
  childAbsent,
  driverArrived,
  droppedOff,
  droppedOffElsewhere,
  pickedUp,
} from '../notices/parent-notices.ts';
import { RideNotices } from '../notices/ride-notices.service.ts';

/** A step that waited on the phone must not pull the car back to where it was. */
function latestPosition({ position }: RideEntity, { lat, lng, at }: DriverStep): Ping {
  if (position && isBefore(at, position.at)) return position;
  // A tap carries the phone's last fix, so a ping from just before the tap is still news.
  const fixedAt = subSeconds(at, PING_INTERVAL_SECONDS);
  return { lat, lng, at: max([fixedAt, position?.at ?? fixedAt]).toISOString() };
}

/** Writes a step that has been allowed, and tells those who should hear of it. */
@Injectable()
export class StepRecorder {
  constructor(
    private readonly writer: RideWriter,
    private readonly cancellations: Cancellations,
    private readonly notices: RideNotices,
    private readonly alerts: Alerts,
    private readonly legs: Legs,
  ) {}

  record(tx: EntityManager, ride: RideEntity, step: DriverStep, by: Actor): Promise<void> {
    if (step.kind === 'dropOff') return this.complete(tx, ride, step, by);
    if (step.kind === 'childAbsent') return this.cancelForAbsence(tx, ride, step, by);
    return this.advance(tx, ride, step, by);
  }

  private async advance(tx: EntityManager, ride: RideEntity, step: DriverStep, by: Actor) {
    const at = new Date(step.at);
    const { status, stops } = applyStep(ride, step);
    const changes = { stops, position: latestPosition(ride, step) };
    const advanced =
      status === ride.status
        ? await this.writer.amend(tx, ride, changes)
        : await this.writer.changeStatus(tx, ride.id, { to: status, by, at, changes });

    if (step.kind === 'arrive') await this.notices.tellParent(tx, advanced, driverArrived);
    if (step.kind === 'pickUp') await this.notices.tellParent(tx, advanced, pickedUp(at));
    await this.legs.follow(tx, advanced);
  }

  private async complete(tx: EntityManager, ride: RideEntity, step: DriverStep, by: Actor) {
    const at = new Date(step.at);
    const destination = destinationOf(ride);
    const note = isAtStop(step, destination) ? undefined : step.reason;
    const changes = { stops: applyStep(ride, step).stops };
    await this.writer.changeStatus(tx, ride.id, { to: 'completed', by, at, note, changes });
    if (!note) return this.notices.tellParent(tx, ride, droppedOff(at));

    const metres = metresFromStop(step, destination);
    await this.notices.tellParent(tx, ride, droppedOffElsewhere(at, metres, note));
    await this.alerts.raise(tx, ride.id, 'distantDropOff');
  }

  private async cancelForAbsence(tx: EntityManager, ride: RideEntity, step: DriverStep, by: Actor) {
    await this.cancellations.cancel(tx, ride, {
      by,
      at: new Date(step.at),
      reason: 'childAbsent',
      feeMinor: lateFeeFor(ride.fareMinor),
    });
    await this.notices.tellParent(tx, ride, childAbsent);
    await this.alerts.raise(tx, ride.id, 'childAbsent');
  }
}
