import { type CarPosition, knownHeading, type LatLng, type Ping } from '@homebell/domain';
import type { Roads } from '../../area/roads/roads.ts';
import type { TravelTimes } from '../../area/travel-times/travel-times.ts';
import { FixFilter, secondsBetween } from './fix-filter.ts';
import { Leg, type LegRoute } from './leg.ts';

const RETRY_ROUTING_SECONDS = 15;

/** All that another server needs to carry on. */
interface SavedEta {
  position: Ping | null;
  /** The one or more stops that are left, in order. */
  stops: LatLng[];
  route: LegRoute | null;
}

const toPoint = ({ lat, lng }: LatLng) => ({ lat, lng });

/** One ride's position and ETA, from its pings. docs/eta.md explains the method. */
export class LiveEta {
  private readonly filter: FixFilter;
  private stops: LatLng[];
  private leg: Leg | null = null;
  private isOnRoute = false;
  private arrivalMs: number | null = null;
  private isRouting = false;
  private routingFailedAt: Ping | null = null;

  constructor(
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
    { position, stops, route }: SavedEta,
  ) {
    this.filter = new FixFilter(position);
    this.stops = stops.map(toPoint);
    if (position && route) this.take(route, position);
  }

  /** The last fix that counted. */
  get position(): Ping | null {
    return this.filter.lastGood;
  }

  /** When the car reaches its last stop. Null until there is a route there. */
  get arrivalAt(): Date | null {
    return this.arrivalMs === null ? null : new Date(this.arrivalMs);
  }

  get needsRoute(): boolean {
    const { position, routingFailedAt } = this;
    if (!position || this.isOnRoute || this.isRouting) return false;
    return !routingFailedAt || secondsBetween(routingFailedAt, position) >= RETRY_ROUTING_SECONDS;
  }

  /** True if the ping counts, in which case the position and the ETA have moved on. */
  accept(ping: Ping, now: Date): boolean {
    const counts = this.filter.accept(ping, now);
    if (counts) this.update();
    return counts;
  }

  /** Sets the stops that are left. The route is kept if it still leads through them. */
  headFor(stops: LatLng[]): void {
    this.stops = stops.map(toPoint);
    if (!this.leg?.endsWith(stops)) this.leg = null;
    this.update();
  }

  /**
   * Takes a new route and gives it back to be stored, or null if the stops changed meanwhile.
   * If routing fails this rejects, and the last route and ETA stay.
   */
  async reroute(): Promise<LegRoute | null> {
    const { position, stops } = this;
    if (!position) return null;
    this.isRouting = true;
    try {
      const found = await this.roads.routeFromCar(this.facingForward(position), stops);
      const route = { ...found, from: toPoint(position), stops };
      return this.take(route, position) ? route : null;
    } catch (error) {
      this.routingFailedAt = position;
      throw error;
    } finally {
      this.isRouting = false;
    }
  }

  private facingForward(fix: Ping): CarPosition {
    return { ...toPoint(fix), heading: knownHeading(fix) ?? this.filter.course ?? undefined };
  }

  private take(route: LegRoute, position: Ping): boolean {
    const leg = new Leg(route, this.travelTimes.timetable(route, new Date(position.at)));
    if (!leg.endsWith(this.stops)) return false;
    this.leg = leg;
    this.arrivalMs = null;
    this.update();
    return true;
  }

  private update(): void {
    const { leg, position, stops } = this;
    if (!leg || !position) {
      this.isOnRoute = false;
      this.arrivalMs = null;
      return;
    }
    const fixMs = Date.parse(position.at);
    this.isOnRoute = leg.follow(position, stops.length);
    this.arrivalMs =
      this.isOnRoute || this.arrivalMs === null
        ? fixMs + Math.round(leg.secondsLeft(stops.length) * 1000)
        : Math.max(this.arrivalMs, fixMs);
  }
}
