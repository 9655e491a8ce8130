import { headingBetween, type LatLng, type RouteLine } from '@homebell/domain';
import type { RoadRoute } from '../roads/road-route.ts';

const STRETCH_METRES = 50;

export interface RouteStretch extends LatLng {
  heading: number;
  metres: number;
  freeFlowSeconds: number;
}

/** The time on empty roads from a route's start to a point of it. */
function freeFlowSecondsTo({ turns }: RoadRoute, metres: number): number {
  return turns.reduce((seconds, turn, index) => {
    const length = (turns[index + 1]?.atMetres ?? turn.atMetres) - turn.atMetres;
    const share = metres > turn.atMetres ? Math.min(1, (metres - turn.atMetres) / length) : 0;
    return seconds + turn.freeFlowSeconds * share;
  }, 0);
}

/** Cuts a route into stretches of equal length. */
export function stretchesOf(route: RoadRoute, line: RouteLine): RouteStretch[] {
  const count = Math.ceil(line.metres / STRETCH_METRES);
  const metres = line.metres / count;
  return Array.from({ length: count }, (_, index) => {
    const [start, end] = [index * metres, (index + 1) * metres];
    const { lat, lng } = line.pointAt((start + end) / 2);
    const heading = headingBetween(line.pointAt(start), line.pointAt(end));
    const freeFlowSeconds = freeFlowSecondsTo(route, end) - freeFlowSecondsTo(route, start);
    return { lat, lng, heading, metres, freeFlowSeconds };
  });
}

/** The driving time from any point of a route to its end, added up once so that asking is cheap. */
export class Timetable {
  private readonly secondsToEnd: Float32Array;

  constructor(
    readonly line: RouteLine,
    stretchSeconds: number[],
  ) {
    let total = 0;
    const backwards = stretchSeconds.toReversed().map((seconds) => (total += seconds));
    this.secondsToEnd = new Float32Array(backwards.reverse());
  }

  secondsFrom(metres: number): number {
    if (metres >= this.line.metres) return 0;
    const stretches = (metres / this.line.metres) * this.secondsToEnd.length;
    const atStart = this.secondsToEnd[Math.floor(stretches)] ?? 0;
    const atEnd = this.secondsToEnd[Math.floor(stretches) + 1] ?? 0;
    return atStart + (atEnd - atStart) * (stretches % 1);
  }
}
