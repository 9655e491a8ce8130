import type { Random } from '../../seeded-random.ts';
import {
  distance,
  isNear,
  move,
  type Point,
  QUARTER_TURN,
  rectangle,
  withHeadings,
} from './geometry.ts';
import { type Street, TOWN_CENTRE } from './plan.ts';
import { isBuildingLand } from './streets.ts';

interface House {
  street: string;
  number: number;
  outline: Point[];
}

const STREET_CLEARANCE_METRES = 17;
const HOUSE_GAP_METRES = 22;
const OLD_TOWN_RADIUS_METRES = 380;

/** Lines each street with houses: odd numbers on the left, even on the right. */
export function buildHouses(streets: Street[], random: Random): House[] {
  const tarmac = streets.flatMap(({ line }) => line);
  const plots: Point[] = [];
  const isFree = (plot: Point) =>
    isBuildingLand(plot) &&
    !isNear(plot, tarmac, STREET_CLEARANCE_METRES) &&
    !isNear(plot, plots, HOUSE_GAP_METRES);

  function buildRow(street: Street, turn: number, firstNumber: number): House[] {
    const row: House[] = [];
    for (const { point, heading } of withHeadings(street.line)) {
      const plot = move(point, heading + turn, random(18, 21));
      if (!isFree(plot)) continue;
      plots.push(plot);
      const isOldTown = distance(plot, TOWN_CENTRE.centre) < OLD_TOWN_RADIUS_METRES;
      const outline = isOldTown
        ? rectangle(plot, heading, random(18, 22), random(12, 16))
        : rectangle(plot, heading, random(12, 18), random(9, 12));
      row.push({ street: street.name, number: firstNumber + 2 * row.length, outline });
    }
    return row;
  }

  return streets.flatMap((street) => [
    ...buildRow(street, QUARTER_TURN, 1),
    ...buildRow(street, -QUARTER_TURN, 2),
  ]);
}
