import type { LatLng } from '@homebell/domain';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { isDrivable, type OsmFeature } from '../osm/osm-feature.ts';
import { middleOf, pointsOf } from '../osm/shapes.ts';

interface NamedPoint extends LatLng {
  name: string | undefined;
}

const ROAD_REACH_KM = 0.1;
const STREET_REACH_KM = 0.25;
const DISTRICT_REACH_KM = 1.5;
const TOWN_REACH_KM = 8;

function nearestOf(points: NamedPoint[], reachKm: number) {
  const index = new KDBush(points.length);
  for (const { lat, lng } of points) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }: LatLng): NamedPoint | undefined =>
    around(index, lng, lat, 1, reachKm).map((found) => points[found])[0];
}

/** A named way that people live or work on. */
export function isStreet(feature: OsmFeature): boolean {
  const { name, highway = '' } = feature.tags;
  if (!name || highway.startsWith('motorway')) return false;
  return isDrivable(feature) || highway === 'pedestrian';
}

/** Finds what lies near a point, to fill in what an address's own tags leave out. */
export function surveySurroundings(features: OsmFeature[]) {
  const along = (ways: OsmFeature[]) =>
    ways.flatMap((way) => pointsOf(way).map(({ lat, lng }) => ({ lat, lng, name: way.tags.name })));
  const settlements = (kinds: string[]) =>
    features
      .filter(({ tags }) => tags.name && kinds.includes(tags.place ?? ''))
      .map((place) => ({ ...middleOf(pointsOf(place)), name: place.tags.name }));
  return {
    roadNear: nearestOf(along(features.filter(isDrivable)), ROAD_REACH_KM),
    streetNear: nearestOf(along(features.filter(isStreet)), STREET_REACH_KM),
    districtNear: nearestOf(
      settlements(['suburb', 'quarter', 'village', 'hamlet']),
      DISTRICT_REACH_KM,
    ),
    townNear: nearestOf(settlements(['city', 'town']), TOWN_REACH_KM),
  };
}

export type Surroundings = ReturnType<typeof surveySurroundings>;
