import type { Random } from '../../seeded-random.ts';
import {
  curveThrough,
  distance,
  headingOf,
  isInBlob,
  isNear,
  move,
  type Point,
  QUARTER_TURN,
  STEP_METRES,
  withHeadings,
} from './geometry.ts';
import {
  MAIN_STREETS,
  PARKS,
  RAILWAY,
  RIVER,
  type Street,
  SUBURBS,
  TOWN_CENTRE,
  WOODS,
} from './plan.ts';
import { SITES } from './sites.ts';
import { streetName } from './street-names.ts';

/** Leaves room for two rows of houses, back to back. */
const STREET_GAP_METRES = 68;
const MIN_STEPS = 6;
const STEPS_BETWEEN_TURNINGS = 10;

export function isBuildingLand(point: Point): boolean {
  return (
    [TOWN_CENTRE, ...SUBURBS].some((district) => isInBlob(point, district)) &&
    ![...PARKS, ...WOODS].some((green) => isInBlob(point, green, 12)) &&
    !SITES.some((site) => distance(point, site.centre) < site.size * 0.7 + 10) &&
    !isNear(point, RIVER, 100) &&
    !isNear(point, RAILWAY, 30)
  );
}

/** Runs on in a curve until it meets a street, comes alongside one, or runs out of land. */
function growLine(start: Point, firstHeading: number, taken: Point[], random: Random) {
  const line = [start];
  const obstacles = taken.filter((point) => distance(point, start) > STREET_GAP_METRES);
  let [tip, heading, bend] = [start, firstHeading, random(-0.05, 0.05)];
  for (let steps = random(14, 44); steps > 0; steps -= 1) {
    const next = move(tip, heading, STEP_METRES);
    if (!isBuildingLand(next)) break;
    const [met] = obstacles
      .filter((point) => distance(point, next) < STREET_GAP_METRES)
      .sort((a, b) => distance(a, next) - distance(b, next));
    if (met) {
      const isAhead = Math.cos(headingOf(tip, met) - heading) > 0.6;
      if (!isAhead || line.length < 3) break;
      return { line: [...line, ...curveThrough([tip, next, met]).slice(1)], isDeadEnd: false };
    }
    line.push(next);
    [tip, heading, bend] = [next, heading + bend, bend + random(-0.012, 0.012)];
  }
  return { line, isDeadEnd: true };
}

/** Side streets branch from the main ones, and then from each other, until the town is full. */
export function growStreets(random: Random): Street[] {
  const streets = [...MAIN_STREETS];
  for (const parent of streets) {
    const turnings = withHeadings(parent.line).filter(
      (_, step) => step % STEPS_BETWEEN_TURNINGS === MIN_STEPS + 1,
    );
    for (const { point, heading } of turnings) {
      const others = streets.filter((street) => street !== parent).flatMap(({ line }) => line);
      if (isNear(point, others, STREET_GAP_METRES)) continue;
      for (const turn of [QUARTER_TURN, -QUARTER_TURN]) {
        const taken = [...others, ...parent.line];
        const { line, isDeadEnd } = growLine(point, heading + turn, taken, random);
        const name = streetName(streets.length, isDeadEnd);
        if (line.length >= MIN_STEPS) streets.push({ name, highway: 'residential', line });
      }
    }
  }
  return streets;
}
