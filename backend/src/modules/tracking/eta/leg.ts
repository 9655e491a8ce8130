import { type LatLng, metresBetween, ON_ROUTE_METRES, type Ping } from '@homebell/domain';
import type { RoadRoute } from '../../area/roads/road-route.ts';
import type { Timetable } from '../../area/travel-times/timetable.ts';
import { EXTRA_STOP_SECONDS, PULL_UP_SECONDS } from '../../area/travel-times/travel-times.ts';

export const AT_STOP_METRES = 150;

/** An ETA leans early, since a car that comes sooner than it said finds nobody at the door. */
const EARLY_LEAN = 0.85;

/** A car's route, with what it was asked for. Plain data, so that it can be stored as JSON. */
export interface LegRoute extends RoadRoute {
  from: LatLng;
  stops: LatLng[];
}

/** A car's progress along one route. `stopsLeft` counts the stops at its end that aren't done. */
export class Leg {
  private readonly from: LatLng;
  private readonly stops: LatLng[];
  private readonly stopsAtMetres: number[];
  private alongMetres: number | null = null;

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

  /** Moves the car on, never past a stop that isn't done. False if it has left the route. */
  follow(fix: Ping, stopsLeft: number): boolean {
    const { line } = this.timetable;
    const fromMetres = this.stopsAtMetres.at(-stopsLeft - 1) ?? 0;
    const toMetres = this.stopsAtMetres.at(-stopsLeft) ?? line.metres;
    const match = line.locate(fix, this.alongMetres, { fromMetres, toMetres });
    const isOnRoute =
      match.offMetres <= ON_ROUTE_METRES ||
      this.isWhereRouted(fix) ||
      this.isParking(fix, toMetres - match.alongMetres, stopsLeft);
    if (isOnRoute || this.alongMetres === null) this.alongMetres = match.alongMetres;
    return isOnRoute;
  }

  secondsLeft(stopsLeft: number): number {
    const driving = this.timetable.secondsFrom(this.alongMetres ?? 0);
    return driving * EARLY_LEAN + (stopsLeft - 1) * EXTRA_STOP_SECONDS + PULL_UP_SECONDS;
  }

  /** A car in a yard that the map lacks would only be given the same route again. */
  private isWhereRouted(fix: Ping): boolean {
    return metresBetween(this.from, fix) <= ON_ROUTE_METRES;
  }

  /** A car that has reached its stop may pull in a little way beyond it. */
  private isParking(fix: Ping, metresToStop: number, stopsLeft: number): boolean {
    const stop = this.stops.at(-stopsLeft);
    if (!stop || metresToStop > AT_STOP_METRES) return false;
    return metresBetween(stop, fix) <= AT_STOP_METRES;
  }
}
