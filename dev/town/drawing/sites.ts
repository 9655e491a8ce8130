import { distance, move, type Point, QUARTER_TURN, withHeadings } from './geometry.ts';
import type { Tags } from './osm-file.ts';
import { MAIN_STREETS } from './plan.ts';

/** A school, club or other public building, on a square plot beside its street. */
export interface Site {
  tags: Tags;
  centre: Point;
  /** Points from the street into the plot. */
  inward: number;
  size: number;
}

const VERGE_METRES = 10;

/** Puts a plot beside the nearest main street, on the side where `near` is. */
function site(name: string, near: Point, size: number, tags: Tags): Site {
  const gate = MAIN_STREETS.flatMap((street) =>
    withHeadings(street.line).map((spot) => ({ ...spot, street: street.name })),
  ).reduce((best, next) => (distance(next.point, near) < distance(best.point, near) ? next : best));
  const [left, right] = [gate.heading + QUARTER_TURN, gate.heading - QUARTER_TURN];
  const centreAt = (heading: number) => move(gate.point, heading, size / 2 + VERGE_METRES);
  const inward = distance(centreAt(left), near) < distance(centreAt(right), near) ? left : right;
  const address = { name, 'addr:street': gate.street };
  return { tags: { ...tags, ...address }, centre: centreAt(inward), inward, size };
}

export const SITES = [
  site('Bellford Primary School', [520, 80], 100, { amenity: 'school' }),
  site("St Mary's Academy", [-1130, 640], 100, { amenity: 'school' }),
  site('Larkhill High School', [1060, 1270], 120, { amenity: 'school' }),
  site('Riverside Swimming Club', [60, 960], 50, { leisure: 'sports_centre' }),
  site('Orchard Dance Studio', [-620, -920], 36, { leisure: 'dance' }),
  site('Eastfield Judo Club', [1380, -690], 40, { leisure: 'sports_centre' }),
  site('Café Zoë Chess Club', [-560, 10], 30, { amenity: 'community_centre' }),
  site('Bellford Library', [-290, 130], 40, { amenity: 'library' }),
  site('Bellford Station', [-400, -1170], 44, { railway: 'station' }),
];
