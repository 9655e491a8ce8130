import {
  fromWallTime,
  type PlannedLeg,
  type SchoolLeg,
  type SchoolRideType,
  type Stop,
  stopsThrough,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { EntityManager } from 'typeorm';
import { refused } from '../../common/errors/api.error.ts';
import { Area } from '../area/area.ts';
import type { RoadRoute } from '../area/roads/road-route.ts';
import { Roads } from '../area/roads/roads.ts';
import { TravelTimes } from '../area/travel-times/travel-times.ts';
import type { ChildEntity } from '../children/child.entity.ts';
import { findOwnChild } from '../children/find-own-child.ts';
import type { PlaceEntity } from '../places/place.entity.ts';
import { readPlaces } from '../rides/read-stops.ts';
import type { NewRide } from '../rides/ride-writer.service.ts';
import type { PackageEntity } from './package.entity.ts';
import { PACKAGE_ENDED } from './running-series.ts';
import type { SeriesEntity } from './series.entity.ts';

const REMEMBERED_ROUTES = 1000;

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
  /** A quote, its order and its payment ask the same way, and roads change only with a restart. */
  private readonly routes = new LRUCache<string, RoadRoute>({ max: REMEMBERED_ROUTES });

  constructor(
    private readonly area: Area,
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
  ) {}

  async read(tx: EntityManager, ids: RunIds): Promise<SchoolRun> {
    const { parentId, childId, homePlaceId, schoolPlaceId } = ids;
    if (!childId || !homePlaceId || !schoolPlaceId) throw refused(PACKAGE_ENDED);
    const child = await findOwnChild(tx, parentId, childId);
    const places = await readPlaces(tx, parentId, [homePlaceId, schoolPlaceId]);
    const [schoolAm, schoolPm] = await Promise.all([
      this.findWay(places),
      this.findWay(places.toReversed()),
    ]);
    return { child, schoolAm, schoolPm };
  }

  plan(run: SchoolRun, leg: SchoolLeg): PlannedLeg {
    const scheduledAt = fromWallTime(leg, this.area.timeZone);
    const plannedEndAt = this.travelTimes.plannedEnd(run[leg.type].route, scheduledAt);
    return { ...leg, scheduledAt, plannedEndAt };
  }

  private async findWay(places: PlaceEntity[]): Promise<Way> {
    const key = places.map(({ lat, lng }) => `${lat},${lng}`).join(' ');
    const route = this.routes.get(key) ?? (await this.roads.route(places));
    this.routes.set(key, route);
    return { stops: stopsThrough(places), route };
  }
}
