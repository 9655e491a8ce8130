import { type CarPosition, knownHeading, type LatLng } from '@homebell/domain';
import { Inject, Injectable } from '@nestjs/common';
import { Actor } from '@valhallajs/valhallajs';
import { ApiError, refused } from '../../../common/errors/api.error.ts';
import { type AreaConfig, Config } from '../../../config/config.ts';
import { Area } from '../area.ts';
import { type RoadRoute, toRoadRoute, type ValhallaTrip } from './road-route.ts';
import { routingConfig } from './valhalla-config.ts';

const MAX_METRES_FROM_ROAD = 500;
/** A car's fix may be nearer to the road beside the one that it is on. */
const CAR_RADIUS_METRES = 15;
/** How far away a car may pull up when it can't get to the nearest road. A pickup allows this. */
const NEXT_STREET_METRES = 120;
/** Valhalla fails at the poles, where it should find no road. */
const MAX_LATITUDE = 85;

const OUTSIDE_AREA = { code: 'outsideArea', message: 'That place is outside the area we serve.' };
const NO_ROUTE = { code: 'noRoute', message: "We can't find a way by road between those places." };

const NO_PATH_CODE = 442;

/** By Valhalla's error code. */
const REFUSALS = new Map([
  [154, OUTSIDE_AREA], // The points are thousands of kilometres apart.
  [170, NO_ROUTE],
  [171, OUTSIDE_AREA],
  [NO_PATH_CODE, NO_ROUTE],
]);

// Valhalla's threads remember an actor by its address in memory, so one must never be freed.
const actors = new Map<string, Actor>();

function near({ lat, lng }: LatLng) {
  if (Math.abs(lat) > MAX_LATITUDE) throw refused(OUTSIDE_AREA);
  return { lat, lon: lng, search_cutoff: MAX_METRES_FROM_ROAD };
}

/** Somewhere a car can pull up: a house beside a motorway is reached from its own street. */
const atKerb = (place: LatLng) => ({
  ...near(place),
  search_filter: { max_road_class: 'trunk', exclude_tunnel: true, exclude_ferry: true },
});

function onRoad(car: CarPosition) {
  const heading = knownHeading(car);
  return {
    ...near(car),
    radius: CAR_RADIUS_METRES,
    heading: heading === null ? undefined : Math.floor(heading),
  };
}

/** For `catch`: a place that can't be reached gives null, and a fault is thrown on. */
export function allowNoRoute(error: unknown): null {
  if (error instanceof ApiError) return null;
  throw error;
}

/** The area's road network. A route costs a few milliseconds of CPU, off the event loop. */
@Injectable()
export class Roads {
  private readonly actor: Actor;

  constructor(
    @Inject(Config) { areaDir }: AreaConfig,
    private readonly area: Area,
  ) {
    this.actor = actors.get(areaDir) ?? new Actor(routingConfig(areaDir));
    actors.set(areaDir, this.actor);
  }

  /** The way from one place to the next, through two or more. */
  async route(points: LatLng[]): Promise<RoadRoute> {
    return this.routeThrough(points.map(atKerb));
  }

  /** The way through the stops for a car that is on the road, setting off the way it faces. */
  async routeFromCar(car: CarPosition, stops: LatLng[]): Promise<RoadRoute> {
    return this.routeThrough([onRoad(car), ...stops.map(atKerb)]);
  }

  /** The way for a car to a place, or null if it has none or is outside the area. */
  async reach(car: CarPosition, place: LatLng): Promise<RoadRoute | null> {
    return this.routeFromCar(car, [place]).catch(allowNoRoute);
  }

  async requireInArea(point: LatLng): Promise<void> {
    if (!(await this.hasRoadAt(atKerb(point)))) throw refused(OUTSIDE_AREA);
  }

  async checkHealth(): Promise<void> {
    const { lat, lng } = this.area.center;
    if (!(await this.hasRoadAt({ lat, lon: lng }))) throw new Error('The area has no roads.');
  }

  private async hasRoadAt(location: object): Promise<boolean> {
    const answer = await this.actor.locate({ costing: 'auto', locations: [location] });
    return (answer as { edges: unknown[] | null }[]).some(({ edges }) => edges?.length);
  }

  private async routeThrough(locations: object[]): Promise<RoadRoute> {
    try {
      const answer = await this.findPath(locations);
      return toRoadRoute(answer.trip as ValhallaTrip);
    } catch (error) {
      const refusal = REFUSALS.get((error as { code: number }).code);
      throw refusal ? refused(refusal) : error;
    }
  }

  /** The road nearest to a place may be one-way out of a pedestrian zone, with no way in. */
  private findPath(locations: object[]) {
    const request = { costing: 'auto', language: 'en-GB' };
    return this.actor.route({ ...request, locations }).catch((error: Error & { code: number }) => {
      if (error.code !== NO_PATH_CODE) throw error;
      const widened = locations.map((location) => ({ ...location, radius: NEXT_STREET_METRES }));
      return this.actor.route({ ...request, locations: widened });
    });
  }
}
