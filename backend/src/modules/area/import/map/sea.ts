import type { Position } from 'geojson';
import { isDrivable, type OsmFeature } from '../osm/osm-feature.ts';
import { boundsOf, pointsOf } from '../osm/shapes.ts';

type Line = Position[];

const FULL_TURN = 2 * Math.PI;
const HORIZON_CORNERS = 12;

/** A gap in a coastline turns land into sea. Bridges and piers aside, no road lies in the water. */
const MAX_FLOODED_SHARE = 0.2;
const SAMPLED_ROADS = 200;

function joinShores(ways: Line[]): Line[] {
  const byStart = new Map(ways.map((way) => [String(way[0]), way]));
  for (const [start, way] of byStart) {
    let shore = way;
    for (let end = String(shore.at(-1)); end !== start; end = String(shore.at(-1))) {
      const next = byStart.get(end);
      if (!next) break;
      byStart.delete(end);
      shore = shore.concat(next.slice(1));
    }
    byStart.set(start, shore);
  }
  return [...byStart.values()];
}

function encloses(ring: Line, [x = 0, y = 0]: Position = []): boolean {
  const crossings = ring.filter(([x1 = 0, y1 = 0], index) => {
    const [x0 = 0, y0 = 0] = ring.at(index - 1) ?? [];
    return y0 > y !== y1 > y && x < x0 + ((x1 - x0) * (y - y0)) / (y1 - y0);
  });
  return crossings.length % 2 === 1;
}

/** A circle well beyond the given features, along which shores are joined up. */
function horizonAround(features: OsmFeature[]) {
  const [west, south, east, north] = boundsOf(features.flatMap(pointsOf));
  const [x, y] = [(west + east) / 2, (south + north) / 2];
  const radius = Math.hypot(east - west, north - south);
  const bearingOf = ([lng = 0, lat = 0]: Position = []) => Math.atan2(lng - x, lat - y);
  return {
    turnBetween: (from?: Position, to?: Position) =>
      (bearingOf(to) - bearingOf(from) + FULL_TURN) % FULL_TURN,
    arc: (turn: number, from?: Position): Line =>
      Array.from({ length: HORIZON_CORNERS + 1 }, (_, corner) => {
        const bearing = bearingOf(from) + (turn * corner) / HORIZON_CORNERS;
        return [x + radius * Math.sin(bearing), y + radius * Math.cos(bearing)];
      }),
  };
}

/** The water is on a shore's right, so from its end the sea's edge runs clockwise to the next. */
function closeShores(shores: Line[], horizon: ReturnType<typeof horizonAround>): Line[] {
  const unused = new Set(shores);
  const rings: Line[] = [];
  for (let shore of unused) {
    let ring: Line = [];
    while (unused.delete(shore)) {
      const end = shore.at(-1);
      const turnTo = (other: Line) => horizon.turnBetween(end, other[0]);
      const next = shores.reduce((best, other) => (turnTo(other) < turnTo(best) ? other : best));
      ring = ring.concat(shore, horizon.arc(turnTo(next), end));
      shore = next;
    }
    rings.push(ring.concat(ring.slice(0, 1)));
  }
  return rings;
}

function floodsRoads(sea: Line[], roads: OsmFeature[]): boolean {
  const stride = Math.ceil(roads.length / SAMPLED_ROADS);
  const sample = roads.flatMap((road, index) => (index % stride ? [] : pointsOf(road).slice(0, 1)));
  const flooded = sample.filter(
    ({ lat, lng }) => sea.filter((ring) => encloses(ring, [lng, lat])).length === 1,
  );
  return flooded.length > sample.length * MAX_FLOODED_SHARE;
}

/** OpenStreetMap has no outline for the sea or a tidal river, only pieces of coastline. */
export function findSeas(features: OsmFeature[]): OsmFeature[] {
  const roads = features.filter(isDrivable);
  const coast = features.filter(({ tags }) => tags.natural === 'coastline');
  const shores = joinShores(
    coast.flatMap(({ geometry }) => (geometry.type === 'LineString' ? [geometry.coordinates] : [])),
  );
  const islands = shores.filter((shore) => String(shore[0]) === String(shore.at(-1)));
  const mainland = shores.filter((shore) => !islands.includes(shore));
  const horizon = horizonAround([...roads, ...coast]);
  const rings = mainland.length > 0 ? closeShores(mainland, horizon) : [horizon.arc(FULL_TURN)];
  return rings
    .map((ring) => [ring, ...islands.filter((island) => encloses(ring, island[0]))])
    .filter((sea) => !floodsRoads(sea, roads))
    .map((coordinates) => ({
      tags: { natural: 'water' },
      geometry: { type: 'Polygon', coordinates },
    }));
}
