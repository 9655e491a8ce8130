import { type Instant, knownHeading, type LatLng, type Ping } from '@homebell/domain';
import { type FilterMemory, FixFilter, secondsBetween } from './fix-filter.ts';
import type { Leg, RouteAsk } from './leg.ts';

const ASK_AGAIN_SECONDS = 15;

/** What is kept from one ping to the next. Plain data, so that it can be stored as JSON. */
export interface EtaProgress extends FilterMemory {
  alongMetres: number | null;
  arrivalMs: number | null;
  /** The time of the fix for which a route was asked, until the route comes. */
  askedAt: Instant | null;
}

/** All that any server needs to carry on. */
interface SavedEta {
  position: Ping | null;
  /** The one or more stops that are left, in order. */
  stops: LatLng[];
  /** It is dropped if it doesn't lead through those stops. */
  leg: Leg | null;
  progress: EtaProgress | null;
}

/** One ride's position and ETA, from its pings. docs/eta.md explains the method. */
export class LiveEta {
  private readonly filter: FixFilter;
  private readonly stops: LatLng[];
  private currentLeg: Leg | null = null;
  private alongMetres: number | null = null;
  private arrivalMs: number | null = null;
  private askedAt: Instant | null;
  private isOnRoute = false;

  constructor({ position, stops, leg, progress }: SavedEta) {
    this.filter = new FixFilter(position, progress);
    this.stops = stops;
    this.askedAt = progress?.askedAt ?? null;
    if (leg?.endsWith(stops)) this.follow(leg, progress);
  }

  /** The last fix that counted. */
  get position(): Ping | null {
    return this.filter.lastGood;
  }

  /** When the car reaches its last stop. Null until there is a route there. */
  get arrivalAt(): Date | null {
    return this.arrivalMs === null ? null : new Date(this.arrivalMs);
  }

  get leg(): Leg | null {
    return this.currentLeg;
  }

  get progress(): EtaProgress {
    const { alongMetres, arrivalMs, askedAt } = this;
    return { alongMetres, arrivalMs, askedAt, ...this.filter.memory };
  }

  /** True if the ping counts, in which case the position and the ETA have moved on. */
  accept(ping: Ping, now: Date): boolean {
    const counts = this.filter.accept(ping, now);
    if (counts) this.update();
    return counts;
  }

  /** The route to find, if one is needed. An ask that gets no answer is repeated after 15 s. */
  askForRoute(): RouteAsk | null {
    const { position, askedAt } = this;
    if (!position || this.isOnRoute) return null;
    if (askedAt && secondsBetween({ at: askedAt }, position) < ASK_AGAIN_SECONDS) return null;
    this.askedAt = position.at;
    const heading = knownHeading(position) ?? this.filter.course ?? undefined;
    return { car: { lat: position.lat, lng: position.lng, heading }, stops: this.stops };
  }

  /** Takes the answer to an ask. False if the stops have changed since, and it is no use. */
  take(leg: Leg): boolean {
    this.askedAt = null;
    const fits = leg.endsWith(this.stops);
    if (fits) this.follow(leg, null);
    return fits;
  }

  private follow(leg: Leg, progress: EtaProgress | null): void {
    this.currentLeg = leg;
    this.alongMetres = progress?.alongMetres ?? null;
    this.arrivalMs = progress?.arrivalMs ?? null;
    this.update();
  }

  private update(): void {
    const { leg, position, stops } = this;
    if (!leg || !position) return;
    const fixMs = Date.parse(position.at);
    const { alongMetres, isOnRoute } = leg.match(position, this.alongMetres, stops.length);
    this.isOnRoute = isOnRoute;
    if (isOnRoute || this.arrivalMs === null) {
      this.alongMetres = alongMetres;
      this.arrivalMs = fixMs + Math.round(leg.secondsLeft(alongMetres, stops.length) * 1000);
    } else {
      // The last ETA stands until a new route comes, but never falls into the past.
      this.arrivalMs = Math.max(this.arrivalMs, fixMs);
    }
  }
}
