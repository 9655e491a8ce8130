import { type LatLng, metresBetween } from './distance.ts';
import { type CarPosition, degreesApart, headingBetween, knownHeading } from './heading.ts';
import { decodePolyline } from './polyline.ts';

/** A car further than this from its route has left it. */
export const ON_ROUTE_METRES = 50;

/** Skipping 4 m of the route counts against a match as much as being 1 m to its side. */
const SKIP_PENALTY = 0.25;

/** A polyline's own precision. */
const UNITS_PER_DEGREE = 1e5;
const METRES_PER_DEGREE = metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });

export interface LineMatch {
  alongMetres: number;
  /** How far the car is from that point of the line. */
  offMetres: number;
}

/** The part of a line to look in. */
export interface LineRange {
  fromMetres: number;
  toMetres: number;
}

/** How far along the line each of its points is. */
export function metresAlong(points: LatLng[]): number[] {
  let metres = 0;
  return points.map((point, index) => (metres += metresBetween(points[index - 1] ?? point, point)));
}

/** A route's polyline, measured so that a car can be followed along it. */
export class RouteLine {
  readonly metres: number;
  // Typed arrays, because a server holds a line for each of thousands of live rides.
  private readonly lats: Int32Array;
  private readonly lngs: Int32Array;
  private readonly along: Float32Array;

  constructor(polyline: string) {
    const decoded = decodePolyline(polyline);
    // The route of a car that stands at its destination is a single point.
    const points = decoded.length === 1 ? [...decoded, ...decoded] : decoded;
    this.lats = new Int32Array(points.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE)));
    this.lngs = new Int32Array(points.map(({ lng }) => Math.round(lng * UNITS_PER_DEGREE)));
    this.along = new Float32Array(metresAlong(points));
    this.metres = this.metresTo(points.length - 1);
  }

  /**
   * Where the car is, given how far along it was last time (null if this is its first fix).
   * It never goes backwards, and where the line comes by twice it keeps to the pass it is on.
   */
  locate(car: CarPosition, lastMetres: number | null, range?: LineRange): LineMatch {
    const { fromMetres = 0, toMetres = this.metres } = range ?? {};
    const reached = lastMetres ?? this.firstPass(car, { fromMetres, toMetres });
    const start = Math.min(Math.max(reached, fromMetres), toMetres);
    const ahead = { fromMetres: start, toMetres };
    const movedMetres = metresBetween(this.pointAt(start), car);
    const penaltyAt = (metres: number) => SKIP_PENALTY * Math.max(0, metres - start - movedMetres);

    let best = { alongMetres: start, offMetres: movedMetres };
    let bestCost = movedMetres;
    const lastSegment = this.segmentAt(toMetres);
    for (let segment = this.segmentAt(start); segment <= lastSegment; segment++) {
      if (penaltyAt(this.metresTo(segment)) >= bestCost) break;
      const match = this.nearestOn(segment, car, ahead);
      const cost = match.offMetres + penaltyAt(match.alongMetres);
      if (cost < bestCost) [best, bestCost] = [match, cost];
    }
    return best;
  }

  pointAt(metres: number): LatLng {
    return this.pointOn(this.segmentAt(metres), metres);
  }

  headingAt(metres: number): number {
    return this.headingOf(this.segmentAt(metres));
  }

  /** The points of a part of the line, such as the part that is still to be driven. */
  slice(fromMetres: number, toMetres = this.metres): LatLng[] {
    const first = this.segmentAt(fromMetres) + 1;
    const length = this.segmentAt(toMetres) + 1 - first;
    const between = Array.from({ length }, (_, index) => this.point(first + index));
    return [this.pointAt(fromMetres), ...between, this.pointAt(toMetres)];
  }

  /** Where the line first comes by the car, going the car's way. */
  private firstPass(car: CarPosition, range: LineRange): number {
    const heading = knownHeading(car);
    const lastSegment = this.segmentAt(range.toMetres);
    for (let segment = this.segmentAt(range.fromMetres); segment <= lastSegment; segment++) {
      const { alongMetres, offMetres } = this.nearestOn(segment, car, range);
      const isOncoming = heading !== null && degreesApart(heading, this.headingOf(segment)) > 90;
      if (offMetres <= ON_ROUTE_METRES && !isOncoming) return alongMetres;
    }
    return range.fromMetres;
  }

  private nearestOn(segment: number, car: LatLng, range: LineRange): LineMatch {
    const [from, to] = [this.point(segment), this.point(segment + 1)];
    const [start, end] = [this.metresTo(segment), this.metresTo(segment + 1)];
    const narrowing = Math.cos((car.lat * Math.PI) / 180);
    const dotProduct =
      (car.lat - from.lat) * (to.lat - from.lat) +
      (car.lng - from.lng) * (to.lng - from.lng) * narrowing ** 2;
    const abreast =
      end > start ? start + (dotProduct * METRES_PER_DEGREE ** 2) / (end - start) : end;
    const alongMetres = Math.min(Math.max(abreast, start, range.fromMetres), end, range.toMetres);
    return { alongMetres, offMetres: metresBetween(car, this.pointOn(segment, alongMetres)) };
  }

  /** Segment n runs from point n to point n + 1. */
  private segmentAt(metres: number): number {
    let [low, high] = [0, this.along.length - 2];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.metresTo(middle) <= metres) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  private pointOn(segment: number, metres: number): LatLng {
    const [from, to] = [this.point(segment), this.point(segment + 1)];
    const [start, end] = [this.metresTo(segment), this.metresTo(segment + 1)];
    if (metres <= start) return from;
    if (metres >= end) return to;
    const share = (metres - start) / (end - start);
    return {
      lat: from.lat + (to.lat - from.lat) * share,
      lng: from.lng + (to.lng - from.lng) * share,
    };
  }

  private headingOf(segment: number): number {
    return headingBetween(this.point(segment), this.point(segment + 1));
  }

  private point(index: number): LatLng {
    return {
      lat: (this.lats[index] ?? NaN) / UNITS_PER_DEGREE,
      lng: (this.lngs[index] ?? NaN) / UNITS_PER_DEGREE,
    };
  }

  private metresTo(index: number): number {
    return this.along[index] ?? NaN;
  }
}
