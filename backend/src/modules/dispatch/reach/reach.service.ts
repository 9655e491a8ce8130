import {
  destinationOf,
  endIfReadyAt,
  pickupOf,
  type PlanGap,
  promisedPickup,
  startDeadline,
  type TimedRide,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { addSeconds, max } from 'date-fns';
import { Drives } from './drives.service.ts';

/** How a driver would get to a ride's pickup. */
export interface Approach {
  km: number;
  seconds: number;
  /** What the family would be promised: the booked time, or the ETA if that is later. */
  pickupAt: Date;
  /** When the driver is there even if the roads are slow. Eligibility is judged on this. */
  surelyThereAt: Date;
  startBy: Date;
}

/** Times the drives on either side of a ride that is put into a gap in a driver's plan. */
@Injectable()
export class Reach {
  constructor(private readonly drives: Drives) {}

  /** Null if no road leads to the pickup. */
  async approach({ from, freeAt }: PlanGap, ride: TimedRide): Promise<Approach | null> {
    const drive = await this.drives.between(from, pickupOf(ride), freeAt);
    if (!drive) return null;
    const pickupAt = max([ride.scheduledAt, addSeconds(freeAt, drive.typicalSeconds)]);
    return {
      km: drive.km,
      seconds: drive.typicalSeconds,
      pickupAt,
      surelyThereAt: addSeconds(freeAt, drive.cautiousSeconds),
      startBy: startDeadline(pickupAt, drive.cautiousSeconds, freeAt),
    };
  }

  /** When to set off for `next` from the end of `ride`. Null if `ride` would make it late. */
  async onwardStart(ride: TimedRide, approach: Approach, next: TimedRide): Promise<Date | null> {
    const freeAt = endIfReadyAt(ride, approach.surelyThereAt);
    const dueAt = promisedPickup(next);
    const drive = await this.drives.between(destinationOf(ride), pickupOf(next), freeAt);
    if (!drive || addSeconds(freeAt, drive.cautiousSeconds) > dueAt) return null;
    return startDeadline(dueAt, drive.cautiousSeconds, freeAt);
  }
}
