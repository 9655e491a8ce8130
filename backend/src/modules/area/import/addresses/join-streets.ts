import { type LatLng, metresBetween } from '@homebell/domain';
import type { OsmFeature, Tags } from '../osm/osm-feature.ts';
import { middleOf, pointsOf } from '../osm/shapes.ts';

interface Stretch {
  tags: Tags;
  points: LatLng[];
  ends: LatLng[];
}

/** Ways of one name are one street across a gap this wide, such as a roundabout or a square. */
const MAX_GAP_METRES = 400;

const touch = (one: Stretch, other: Stretch) =>
  one.ends.some((end) => other.points.some((point) => metresBetween(end, point) < MAX_GAP_METRES));

function addWay(streets: Stretch[], way: OsmFeature): Stretch[] {
  const points = pointsOf(way);
  const added = { tags: way.tags, points, ends: [...points.slice(0, 1), ...points.slice(-1)] };
  const met = streets.filter((street) => touch(added, street) || touch(street, added));
  const joined = {
    tags: way.tags,
    points: [added, ...met].flatMap((stretch) => stretch.points),
    ends: [added, ...met].flatMap((stretch) => stretch.ends),
  };
  return [...streets.filter((street) => !met.includes(street)), joined];
}

function midpointOn(points: LatLng[]): LatLng {
  const middle = middleOf(points);
  return points.reduce((best, point) =>
    metresBetween(point, middle) < metresBetween(best, middle) ? point : best,
  );
}

/** A street is mapped as many ways, and two villages may each have a Church Road. */
export function joinStreets(ways: OsmFeature[]): { tags: Tags; position: LatLng }[] {
  const byName = new Map<string | undefined, Stretch[]>();
  for (const way of ways) byName.set(way.tags.name, addWay(byName.get(way.tags.name) ?? [], way));
  return [...byName.values()]
    .flat()
    .map(({ tags, points }) => ({ tags, position: midpointOn(points) }));
}
