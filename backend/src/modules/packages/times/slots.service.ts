import { checkSlot, type WallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { enforce } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { Area } from '../../area/area.ts';
import type { RoadRoute } from '../../area/roads/road-route.ts';
import { TravelTimes } from '../../area/travel-times/travel-times.ts';
import { childNameOf } from '../../rides/child-name.ts';
import { openRidesOfChild } from '../../rides/open-rides.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';
import { findOwnPackage } from '../find-package.ts';
import { ridesOfPackages } from '../package-rides.ts';

type PlacedRide = Pick<RideEntity, 'id' | 'type' | 'parentId' | 'childId' | 'packageId'>;

interface WantedSlot extends WallTime {
  route: RoadRoute;
  noticeMinutes: number;
}

async function readPeriod(tx: EntityManager, { id, parentId, packageId }: PlacedRide) {
  if (!packageId) return null;
  const period = await findOwnPackage(tx, parentId, packageId);
  const rides = (await ridesOfPackages(tx, [period])).filter((other) => other.id !== id);
  return { startDate: period.startDate, endDate: period.endDate, rides };
}

/** Holds a moved ride or a make-up ride to the rules for where it may go. */
@Injectable()
export class Slots {
  constructor(
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly travelTimes: TravelTimes,
  ) {}

  async require(tx: EntityManager, ride: PlacedRide, wanted: WantedSlot): Promise<void> {
    const openRides = ride.childId ? await openRidesOfChild(tx, ride.childId) : [];
    const refusal = checkSlot(wanted, {
      now: this.clock.now(),
      timeZone: this.area.timeZone,
      noticeMinutes: wanted.noticeMinutes,
      type: ride.type,
      childName: await childNameOf(tx, ride),
      travelSeconds: (pickupAt) => this.travelTimes.cautiousSeconds(wanted.route, pickupAt),
      openRides: openRides.filter(({ id }) => id !== ride.id),
      period: await readPeriod(tx, ride),
    });
    enforce(refusal);
  }
}
