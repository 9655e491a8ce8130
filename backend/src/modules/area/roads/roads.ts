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

/** Valhalla's codes for points thousands of kilometres apart, and for no road nearby. */
const OUTSIDE_AREA_CODES = [154, 171];
/** Its codes for unconnected regions, and for no path. */
const NO_ROUTE_CODES = [170, 442];

/** The ways to choose each point's road, which are tried in turn. */
const SNAPPINGS = [
  // The nearest road, unchecked, is quickest and nearly always does.
  { minimum_reachability: 0 },
  // The nearest that joins the rest of the network.
  { minimum_reachability: 50 },
  // That one may be one-way out of a pedestrian zone, with no way in.
  { minimum_reachability: 50, radius: NEXT_STREET_METRES },
];

interface RouteOptions {
  /** Otherwise each turn's instruction is empty, which is quicker. */
  withInstructions: boolean;
}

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
  async route(points: LatLng[], options?: RouteOptions): Promise<RoadRoute> {
    return this.routeThrough(points.map(atKerb), options);
  }

  /** The way through the stops for a car that is on the road, setting off the way it faces. */
  async routeFromCar(
    car: CarPosition,
    stops: LatLng[],
    options?: RouteOptions,
  ): Promise<RoadRoute> {
    return this.routeThrough([onRoad(car), ...stops.map(atKerb)], options);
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

  private async routeThrough(locations: object[], options?: RouteOptions): Promise<RoadRoute> {
    for (const snapping of SNAPPINGS) {
      try {
        const answer = await this.actor.route({
          costing: 'auto',
          language: 'en-GB',
          directions_type: options?.withInstructions ? 'instructions' : 'maneuvers',
          locations: locations.map((location) => ({ ...location, ...snapping })),
        });
        return toRoadRoute(answer.trip as ValhallaTrip);
      } catch (error) {
        const { code } = error as { code: number };
        if (OUTSIDE_AREA_CODES.includes(code)) throw refused(OUTSIDE_AREA);
        if (!NO_ROUTE_CODES.includes(code)) throw error;
      }
    }
    throw refused(NO_ROUTE);
  }
}
