import { useRoadRoute } from '@homebell/client';
import {
  findNextTurn,
  isAtStop,
  knownHeading,
  type LatLng,
  metresBetween,
  type NextTurn,
  ON_ROUTE_METRES,
  RouteLine,
  type RouteSummary,
  type Stop,
} from '@homebell/domain';
import { useMemo, useState } from 'react';
import type { Fix } from '../../device/device.types.ts';

const REROUTE_EVERY_MS = 10_000;
const LOOK_AHEAD_METRES = 600;

interface Guidance {
  polyline?: string;
  /** Null while the car is on no known route. */
  turn: NextTurn | null;
  roadAhead?: LatLng[];
}

/** What is known of the way to one stop. */
interface Leg {
  stopOrder: number;
  /** Where the car was when it last asked for a route of its own. */
  askedFrom?: Fix;
  /** It stays while a newer one can't be fetched. */
  route?: RouteSummary;
  /** The last fix that was on the route, and how far along it. */
  reached?: { fix: Fix; alongMetres: number };
}

/** A car that stands away from any road would otherwise ask for ever. */
function mayAskAgain(askedFrom: Fix | undefined, fix: Fix): boolean {
  if (!askedFrom) return true;
  const hasWaited = Math.abs(fix.takenAtMs - askedFrom.takenAtMs) >= REROUTE_EVERY_MS;
  return hasWaited && metresBetween(askedFrom, fix) > ON_ROUTE_METRES;
}

/** The way from the car if it has asked, and otherwise from the stop before. */
function useRouteTo(stops: Stop[], stop: Stop, askedFrom?: Fix) {
  const from = askedFrom ?? stops[stop.order - 1];
  const after = stops[stop.order + 1];
  // Fetched a leg early, so that a pickup in a dead spot still leaves with directions.
  useRoadRoute(after ? [stop, after] : []);
  const heading = askedFrom && (knownHeading(askedFrom) ?? -1);
  return useRoadRoute(from ? [from, stop] : [], heading);
}

/** Follows the car to its next stop on the phone itself, so the turns go on with no signal. */
export function useGuidance(stops: Stop[], stop: Stop, fix: Fix | null): Guidance {
  const [known, setLeg] = useState<Leg>();
  const leg: Leg = known?.stopOrder === stop.order ? known : { stopOrder: stop.order };
  const { route, reached } = leg;
  const { data: fetched, isLoading } = useRouteTo(stops, stop, leg.askedFrom);

  const line = useMemo(() => route && new RouteLine(route.polyline), [route]);
  const match = fix && line?.locate(fix, reached?.alongMetres ?? null);
  const alongMetres = match && match.offMetres <= ON_ROUTE_METRES ? match.alongMetres : null;
  const isLost = fix && alongMetres === null && !isLoading && !isAtStop(fix, stop);

  if (fetched && fetched !== route) {
    setLeg({ ...leg, route: fetched, reached: undefined });
  } else if (fix && alongMetres !== null && fix !== reached?.fix) {
    setLeg({ ...leg, reached: { fix, alongMetres } });
  } else if (isLost && mayAskAgain(leg.askedFrom, fix)) {
    setLeg({ ...leg, askedFrom: fix });
  }

  if (!route || alongMetres === null) return { polyline: route?.polyline, turn: null };
  return {
    polyline: route.polyline,
    turn: findNextTurn(route.turns, alongMetres),
    roadAhead: line?.slice(alongMetres, Math.min(line.metres, alongMetres + LOOK_AHEAD_METRES)),
  };
}
