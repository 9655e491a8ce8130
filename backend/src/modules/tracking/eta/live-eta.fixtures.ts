import { AREA, pointAt } from '../../area/roads/roads.fixtures.ts';
import { EASTWARD, NOON } from '../../area/travel-times/travel-times.fixtures.ts';
import { TravelTimes } from '../../area/travel-times/travel-times.ts';
import { NOW, pingAt } from './eta.fixtures.ts';
import { Leg } from './leg.ts';
import { LiveEta } from './live-eta.ts';

/** Where `EASTWARD` ends. */
export const SCHOOL = pointAt(2000);

export const legOf = (route, from, stops = [SCHOOL]) =>
  new Leg({ ...route, from, stops }, new TravelTimes(AREA).timetable(route, NOON));

/** The ETA that a server makes from what another one stored. */
export function rebuild({ position, progress, leg }, stops = [SCHOOL]) {
  return new LiveEta({ ...JSON.parse(JSON.stringify({ position, progress })), leg, stops });
}

/** A car's ETA after these pings, each of which goes to another server. */
export function etaAfter(pings, { route = EASTWARD, stops = [SCHOOL], from = pingAt(0, 0) } = {}) {
  let eta = new LiveEta({ position: from, stops, leg: legOf(route, from, stops), progress: null });
  for (const ping of pings) {
    eta = rebuild(eta, stops);
    eta.accept(ping, NOW);
  }
  return eta;
}
