import { AT_STOP_METRES, type LatLng, metresBetween, type Ping } from '@homebell/domain';
import type { DrivenStretch } from '../../area/travel-times/lesson.ts';
import { FixFilter, secondsBetween } from './fix-filter.ts';

const STRETCH_METRES = 25;

// A ride outside these limits was no ordinary drive.
const MIN_RIDE_METRES = 200;
const MIN_MEAN_KPH = 5;
const MAX_MEAN_KPH = 110;

/** What a completed ride teaches: where its car drove and how fast. Nothing, if it is absurd. */
export function drivenStretches(pings: Ping[], stops: LatLng[]): DrivenStretch[] {
  const stretches = followCar(pings).filter((stretch) => !isNearAnyStop(stretch, stops));
  return isOrdinaryDrive(stretches) ? stretches : [];
}

/** Waiting for a child isn't traffic, and leaving it out keeps front doors out of the tallies. */
const isNearAnyStop = (point: LatLng, stops: LatLng[]) =>
  stops.some((stop) => metresBetween(point, stop) <= AT_STOP_METRES);

function isOrdinaryDrive(stretches: DrivenStretch[]): boolean {
  const metres = stretches.reduce((sum, stretch) => sum + stretch.metres, 0);
  const seconds = stretches.reduce((sum, stretch) => sum + stretch.seconds, 0);
  const meanKph = (metres / seconds) * 3.6;
  return metres >= MIN_RIDE_METRES && meanKph >= MIN_MEAN_KPH && meanKph <= MAX_MEAN_KPH;
}

function followCar(pings: Ping[]): DrivenStretch[] {
  const filter = new FixFilter();
  const stretches: DrivenStretch[] = [];
  for (const to of pings.toSorted((one, other) => secondsBetween(other, one))) {
    const from = filter.lastGood;
    if (!filter.accept(to, new Date(to.at)) || !from) continue;
    if (filter.course !== null) stretches.push(...split(from, to, filter.course));
  }
  return stretches;
}

/** Shares out the time between two fixes, which may lie in different squares of the map. */
function split(from: Ping, to: Ping, heading: number): DrivenStretch[] {
  const metres = metresBetween(from, to);
  const seconds = secondsBetween(from, to);
  const at = new Date(to.at);
  const count = Math.max(1, Math.ceil(metres / STRETCH_METRES));
  return Array.from({ length: count }, (_, index) => {
    const share = (index + 0.5) / count;
    return {
      lat: from.lat + (to.lat - from.lat) * share,
      lng: from.lng + (to.lng - from.lng) * share,
      heading,
      metres: metres / count,
      seconds: seconds / count,
      at,
    };
  });
}
