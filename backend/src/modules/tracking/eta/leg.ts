import {
  AT_STOP_METRES,
  type CarPosition,
  type LatLng,
  metresBetween,
  ON_ROUTE_METRES,
} from '@homebell/domain';
import type { RoadRoute } from '../../area/roads/road-route.ts';
import type { Roads } from '../../area/roads/roads.ts';
import type { Timetable } from '../../area/travel-times/timetable.ts';
import { EXTRA_STOP_SECONDS, PULL_UP_SECONDS } from '../../area/travel-times/travel-times.ts';

/** An ETA leans early, since a car that comes sooner than it said finds nobody at the door. */
const EARLY_LEAN = 0.85;

export interface RouteAsk {
  car: CarPosition;
  stops: LatLng[];
}

/** A car's route, with what it was asked for. Plain data, so that it can be stored as JSON. */
export interface LegRoute extends RoadRoute {
  from: LatLng;
  stops: LatLng[];
}

const toPoint = ({ lat, lng }: LatLng) => ({ lat, lng });

export async function findLegRoute(roads: Roads, { car, stops }: RouteAsk): Promise<LegRoute> {
  const route = await roads.routeFromCar(car, stops);
  return { ...route, from: toPoint(car), stops: stops.map(toPoint) };
}

/**
 * A route made ready for matching fixes to. It never changes, so it can be cached.
 * `stopsLeft` counts the stops at its end that aren't done.
 */
export class Leg {
  private readonly from: LatLng;
  private readonly stops: LatLng[];
  private readonly stopsAtMetres: number[];

  constructor(
    route: LegRoute,
    private readonly timetable: Timetable,
  ) {
    this.from = route.from;
    this.stops = route.stops;
    const arrivals = route.turns.filter(({ kind }) => kind === 'arrive');
    this.stopsAtMetres = arrivals.map(({ atMetres }) => atMetres);
  }

  endsWith(stops: LatLng[]): boolean {
    return stops.every(({ lat, lng }, index) => {
      const own = this.stops.at(index - stops.length);
      return own?.lat === lat && own.lng === lng;
    });
  }

  /** How far along a car is. It is never past a stop that isn't done. */
  match(car: CarPosition, lastMetres: number | null, stopsLeft: number) {
    const { line } = this.timetable;
    const fromMetres = this.stopsAtMetres.at(-stopsLeft - 1) ?? 0;
    const toMetres = this.stopsAtMetres.at(-stopsLeft) ?? line.metres;
    const { alongMetres, offMetres } = line.locate(car, lastMetres, { fromMetres, toMetres });
    const isOnRoute =
      offMetres <= ON_ROUTE_METRES ||
      this.isWhereRouted(car) ||
      this.isParking(car, toMetres - alongMetres, stopsLeft);
    return { alongMetres, isOnRoute };
  }

  secondsLeft(alongMetres: number, stopsLeft: number): number {
    const driving = this.timetable.secondsFrom(alongMetres);
    return driving * EARLY_LEAN + (stopsLeft - 1) * EXTRA_STOP_SECONDS + PULL_UP_SECONDS;
  }

  /** A car in a yard that the map lacks would only be given the same route again. */
  private isWhereRouted(car: LatLng): boolean {
    return metresBetween(this.from, car) <= ON_ROUTE_METRES;
  }

  /** A car that has reached its stop may pull in a little way beyond it. */
  private isParking(car: LatLng, metresToStop: number, stopsLeft: number): boolean {
    const stop = this.stops.at(-stopsLeft);
    if (!stop || metresToStop > AT_STOP_METRES) return false;
    return metresBetween(stop, car) <= AT_STOP_METRES;
  }
}
