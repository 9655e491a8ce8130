import {
  checkStops,
  fromWallTime,
  type PlannedLeg,
  type SchoolLeg,
  type SchoolRideType,
  type Stop,
  stopsThrough,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { enforce, refused } from '../../common/errors/api.error.ts';
import { Area } from '../area/area.ts';
import type { RoadRoute } from '../area/roads/road-route.ts';
import { Roads } from '../area/roads/roads.ts';
import { TravelTimes } from '../area/travel-times/travel-times.ts';
import type { ChildEntity } from '../children/child.entity.ts';
import { findOwnChild } from '../children/find-own-child.ts';
import { findOwnPlace } from '../places/find-own-place.ts';
import type { PlaceEntity } from '../places/place.entity.ts';
import type { NewRide } from '../rides/ride-writer.service.ts';
import type { PackageEntity } from './package.entity.ts';
import { PACKAGE_ENDED } from './running-series.ts';
import type { SeriesEntity } from './series.entity.ts';

interface Way {
  stops: Stop[];
  route: RoadRoute;
}

/** A child, and their way by road in each direction. */
export interface SchoolRun extends Record<SchoolRideType, Way> {
  child: ChildEntity;
}

type RunIds = Pick<SeriesEntity, 'parentId' | 'childId' | 'homePlaceId' | 'schoolPlaceId'>;

export function rideForLeg(bought: PackageEntity, run: SchoolRun, leg: PlannedLeg): NewRide {
  const { type, scheduledAt, plannedEndAt, arriveBy } = leg;
  return {
    parentId: bought.parentId,
    childId: run.child.id,
    packageId: bought.id,
    status: 'scheduled',
    stops: run[type].stops,
    km: run[type].route.km,
    fareMinor: bought.fareMinor,
    type,
    scheduledAt,
    plannedEndAt,
    arriveBy,
  };
}

@Injectable()
export class SchoolRuns {
  constructor(
    private readonly area: Area,
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
  ) {}

  async read(tx: EntityManager, ids: RunIds): Promise<SchoolRun> {
    const { parentId, childId, homePlaceId, schoolPlaceId } = ids;
    if (!childId || !homePlaceId || !schoolPlaceId) throw refused(PACKAGE_ENDED);
    const child = await findOwnChild(tx, parentId, childId);
    const home = await findOwnPlace(tx, parentId, homePlaceId);
    const school = await findOwnPlace(tx, parentId, schoolPlaceId);
    enforce(checkStops([home, school]));
    const [schoolAm, schoolPm] = await Promise.all([
      this.findWay(home, school),
      this.findWay(school, home),
    ]);
    return { child, schoolAm, schoolPm };
  }

  plan(run: SchoolRun, leg: SchoolLeg): PlannedLeg {
    const scheduledAt = fromWallTime(leg, this.area.timeZone);
    const plannedEndAt = this.travelTimes.plannedEnd(run[leg.type].route, scheduledAt);
    return { ...leg, scheduledAt, plannedEndAt };
  }

  private async findWay(from: PlaceEntity, to: PlaceEntity): Promise<Way> {
    const stops = stopsThrough([from, to]);
    return { stops, route: await this.roads.route(stops) };
  }
}
