import {
  checkPickupHours,
  fromWallTime,
  type LocalTime,
  proposePickup,
  type RideTiming,
  schoolDatesFrom,
  type TimingRequest,
  toWallTime,
  type WallTime,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { enforce } from '../../../common/errors/api.error.ts';
import { Area } from '../../area/area.ts';
import type { RoadRoute } from '../../area/roads/road-route.ts';
import { Roads } from '../../area/roads/roads.ts';
import { TravelTimes } from '../../area/travel-times/travel-times.ts';
import { readStops } from '../../rides/read-stops.ts';

const earlier = (one: LocalTime, other: LocalTime) => (one < other ? one : other);
const later = (one: LocalTime, other: LocalTime) => (one > other ? one : other);

/** Works out a pickup from an arrival, and the drop-off to expect from a pickup. */
@Injectable()
export class Timings {
  constructor(
    private readonly db: DataSource,
    private readonly area: Area,
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
  ) {}

  async propose(parentId: string, request: TimingRequest): Promise<RideTiming> {
    const { weekdays, mode, time } = request;
    const stops = await readStops(this.db.manager, parentId, request.placeIds);
    const route = await this.roads.route(stops);
    const dates = weekdays
      ? schoolDatesFrom(request.date, { weekdays, period: 'weekly' })
      : [request.date];

    const pickupTime =
      mode === 'pickUpAt'
        ? time
        : dates.map((date) => this.pickupFor(route, { date, time })).reduce(earlier);
    enforce(checkPickupHours(pickupTime));
    const dropOffs = dates.map((date) => this.dropOffFor(route, { date, time: pickupTime }));
    return { pickupTime, dropOffTime: dropOffs.reduce(later) };
  }

  private pickupFor(route: RoadRoute, arrival: WallTime): LocalTime {
    const arriveBy = fromWallTime(arrival, this.area.timeZone);
    const pickupAt = proposePickup(arriveBy, (at) => this.travelTimes.cautiousSeconds(route, at));
    return toWallTime(pickupAt, this.area.timeZone).time;
  }

  private dropOffFor(route: RoadRoute, pickup: WallTime): LocalTime {
    const pickupAt = fromWallTime(pickup, this.area.timeZone);
    return toWallTime(this.travelTimes.plannedEnd(route, pickupAt), this.area.timeZone).time;
  }
}
