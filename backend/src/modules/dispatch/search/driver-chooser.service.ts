import { latestPickup, metresBetween, pickupOf } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { differenceInSeconds } from 'date-fns';
import { Drives } from '../reach/drives.service.ts';
import { type Approach, Reach } from '../reach/reach.service.ts';
import type { Candidate, Fleet } from './fleet.ts';
import type { OnlineDriver } from './online-drivers.ts';
import type { WaitingRide } from './waiting-rides.ts';

/** No car closes in on a pickup faster, so drivers who would have to aren't worth a route. */
const TOP_SPEED_METRES_PER_SECOND = 30;
/** A search that needs more goes on in the next round, from the drives that it has learnt. */
const MAX_NEW_DRIVES_PER_LOOK = 16;
/** The eligible drivers who are compared by road, of the nearest as the crow flies. */
const MAX_DRIVERS_COMPARED = 6;

export interface Match {
  ride: WaitingRide;
  driver: OnlineDriver;
  approach: Approach;
}

const wasAsked = ({ refusedBy, missedBy }: WaitingRide, driverId: string) =>
  refusedBy.includes(driverId) || missedBy.includes(driverId);

/** The three ways of choosing a ride's driver. Each gives an eligible one, or null. */
@Injectable()
export class DriverChooser {
  constructor(
    private readonly drives: Drives,
    private readonly reach: Reach,
  ) {}

  async previous(ride: WaitingRide, fleet: Fleet): Promise<Match | null> {
    const driverId = ride.previousDriverId;
    if (!driverId || wasAsked(ride, driverId)) return null;
    return this.matchIfEligible(ride, fleet.named(driverId, ride), fleet.now);
  }

  /** The nearest by road of those who haven't been asked. */
  async nearest(ride: WaitingRide, fleet: Fleet): Promise<Match | null> {
    const { now } = fleet;
    const pickup = pickupOf(ride);
    const secondsLeft = differenceInSeconds(latestPickup(ride, now), now);
    let withinMetres = secondsLeft * TOP_SPEED_METRES_PER_SECOND;
    let newDrives = 0;
    const matches: Match[] = [];

    for (const candidate of fleet.nearestFirst(ride)) {
      const { from, freeAt } = candidate.gap;
      if (metresBetween(from, pickup) > withinMetres) break;
      if (wasAsked(ride, candidate.driver.id)) continue;

      if (!this.drives.isKnown(from, pickup, freeAt)) newDrives += 1;
      const match = await this.matchIfEligible(ride, candidate, now);
      if (match) {
        matches.push(match);
        // No road is shorter than the straight line, so nobody further out can be nearer.
        withinMetres = Math.min(withinMetres, match.approach.km * 1000);
      }
      if (matches.length === MAX_DRIVERS_COMPARED || newDrives === MAX_NEW_DRIVES_PER_LOOK) break;
    }
    return matches.sort((one, other) => one.approach.km - other.approach.km)[0] ?? null;
  }

  /** One of those who let it lapse, each in turn. */
  async askedBefore(ride: WaitingRide, fleet: Fleet): Promise<Match | null> {
    for (const driverId of ride.missedBy.filter((id) => !ride.refusedBy.includes(id))) {
      const match = await this.matchIfEligible(ride, fleet.named(driverId, ride), fleet.now);
      if (match) return match;
    }
    return null;
  }

  private async matchIfEligible(
    ride: WaitingRide,
    candidate: Candidate | null,
    now: Date,
  ): Promise<Match | null> {
    if (!candidate) return null;
    const { driver, gap } = candidate;
    const approach = await this.reach.approach(gap, ride);
    if (!approach || approach.surelyThereAt > latestPickup(ride, now)) return null;
    if (gap.next && !(await this.reach.onwardStart(ride, approach, gap.next))) return null;
    return { ride, driver, approach };
  }
}
