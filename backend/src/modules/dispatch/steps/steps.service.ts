import {
  checkStep,
  hasTakenStep,
  type Instant,
  LIVE_STATUSES,
  type StepInput,
  type StepKind,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { clamp, max } from 'date-fns';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { enforce } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { lockRide } from '../../rides/find-ride.ts';
import { requireNotDriving } from '../../rides/require-not-driving.ts';
import { RideEventEntity } from '../../rides/ride-event.entity.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';
import { lockActingDriver } from '../lock-acting-driver.ts';
import { StepRecorder } from './step-recorder.service.ts';
import { StrayPickups } from './stray-pickups.service.ts';

type SentStep = StepInput & { kind: StepKind };

/** Judges the steps that a driver's phone sends, which may come late or more than once. */
@Injectable()
export class Steps {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly recorder: StepRecorder,
    private readonly strayPickups: StrayPickups,
  ) {}

  async take(caller: Member, rideId: string, sent: SentStep): Promise<void> {
    try {
      await this.db.transaction((tx) => this.judgeAndRecord(tx, caller, rideId, sent));
    } catch (error) {
      if (sent.kind === 'pickUp') await this.strayPickups.alertIfStray(caller.id, rideId, sent);
      throw error;
    }
  }

  private async judgeAndRecord(tx: EntityManager, caller: Member, rideId: string, sent: SentStep) {
    const driver = await lockActingDriver(tx, caller.id);
    const ride = await lockRide(tx, caller, rideId);
    if (hasTakenStep(ride, sent)) return;

    const step = { ...sent, at: await this.timeOfTap(tx, ride, sent.at) };
    enforce(checkStep(ride, step));
    // With two rides live at once, each family would watch the car drive to the other's door.
    if (step.kind === 'start') await requireNotDriving(tx, driver.id, LIVE_STATUSES);
    await this.recorder.record(tx, ride, step, caller);

    // The search goes by this position as soon as the ride is over.
    const position = { lat: step.lat, lng: step.lng };
    if (driver.online) await tx.update(DriverEntity, driver.id, { position });
  }

  /** The phone's word is taken, but a tap can't be before the step that it follows, or after now. */
  private async timeOfTap(tx: EntityManager, ride: RideEntity, claimed?: Instant) {
    const now = this.clock.now();
    if (!claimed) return now.toISOString();

    const events = await tx.findBy(RideEventEntity, { rideId: ride.id });
    const stopsDoneAt = ride.stops.flatMap(({ doneAt }) => doneAt ?? []);
    const lastStepAt = max([ride.createdAt, ...events.map(({ at }) => at), ...stopsDoneAt]);
    return clamp(claimed, { start: lastStepAt, end: now }).toISOString();
  }
}
