import { RouteLine } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns';
import { Area } from '../area.ts';
import type { RoadRoute } from '../roads/road-route.ts';
import { hourKey, hourOf, type HourOfDay, squareKey, type Tallies, type Tally } from './tally.ts';
import { type RouteStretch, stretchesOf, Timetable } from './timetable.ts';

export const PULL_UP_SECONDS = 20;
export const EXTRA_STOP_SECONDS = 60;

/** Until rides show otherwise, a road takes this many times as long as it would if empty. */
const DEFAULT_SLOWDOWN = 1.5;

// Once this much has been driven, rides count for as much as the default.
const DEFAULT_WEIGHT_METRES = 500;
const DEFAULT_WEIGHT_SECONDS = 3600;

const CAUTIOUS_FACTOR = 1.3;
const CAUTIOUS_EXTRA_SECONDS = 165;

const RUSH_HOURS = [8, 15, 16, 17, 18];

function defaultFactorAt({ days, hour }: HourOfDay): number {
  if (hour < 7 || hour >= 21) return 0.85;
  return days === 'weekday' && RUSH_HOURS.includes(hour) ? 1.1 : 1;
}

/** A tally's rate, drawn towards a default for as long as little is known. */
const blend = (tally: Tally | undefined, defaultRate: number, defaultWeight: number) =>
  ((tally?.seconds ?? 0) + defaultRate * defaultWeight) / ((tally?.basis ?? 0) + defaultWeight);

/** How long routes really take in this area. docs/eta.md explains the method. */
@Injectable()
export class TravelTimes {
  private tallies: Tallies = new Map();
  /** A package asks about one route for each of its rides. */
  private usualTotals = new WeakMap<RoadRoute, number>();

  constructor(private readonly area: Area) {}

  setTallies(tallies: Tallies): void {
    this.tallies = tallies;
    this.usualTotals = new WeakMap();
  }

  /** About half of all rides take longer than this. */
  typicalSeconds(route: RoadRoute, departAt: Date): number {
    const extraStops = route.turns.filter(({ kind }) => kind === 'arrive').length - 1;
    const driving = this.usualTotal(route) * this.factorAt(departAt);
    return Math.round(driving + extraStops * EXTRA_STOP_SECONDS + PULL_UP_SECONDS);
  }

  /** Fewer than one ride in ten takes longer than this. */
  cautiousSeconds(route: RoadRoute, departAt: Date): number {
    const typical = this.typicalSeconds(route, departAt);
    // A car that is round the corner has little to be held up by.
    const extra = Math.min(CAUTIOUS_EXTRA_SECONDS, typical);
    return Math.round(typical * CAUTIOUS_FACTOR + extra);
  }

  plannedEnd(route: RoadRoute, departAt: Date): Date {
    return addSeconds(departAt, this.cautiousSeconds(route, departAt));
  }

  timetable(route: RoadRoute, departAt: Date): Timetable {
    const line = new RouteLine(route.polyline);
    const factor = this.factorAt(departAt);
    const seconds = stretchesOf(route, line).map((stretch) => this.usualSeconds(stretch) * factor);
    return new Timetable(line, seconds);
  }

  private usualTotal(route: RoadRoute): number {
    let seconds = this.usualTotals.get(route);
    if (seconds === undefined) {
      const stretches = stretchesOf(route, new RouteLine(route.polyline));
      seconds = stretches.reduce((sum, stretch) => sum + this.usualSeconds(stretch), 0);
      this.usualTotals.set(route, seconds);
    }
    return seconds;
  }

  private usualSeconds(stretch: RouteStretch): number {
    const tally = this.tallies.get(squareKey(stretch, stretch.heading));
    const defaultPace = (stretch.freeFlowSeconds * DEFAULT_SLOWDOWN) / stretch.metres;
    return stretch.metres * blend(tally, defaultPace, DEFAULT_WEIGHT_METRES);
  }

  private factorAt(at: Date): number {
    const hour = hourOf(at, this.area.timeZone);
    return blend(this.tallies.get(hourKey(hour)), defaultFactorAt(hour), DEFAULT_WEIGHT_SECONDS);
  }
}
