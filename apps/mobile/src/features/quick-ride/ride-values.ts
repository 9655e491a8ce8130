import { serverNow } from '@homebell/client';
import {
  type Child,
  earliestPickup,
  FREE_CHANGE_MINUTES,
  type LocalDate,
  type Place,
  toWallTime,
} from '@homebell/domain';
import { roundToNearestMinutes } from 'date-fns';
import { newId, type ScreenProps } from '../../common/index.ts';
import type { SlotChoice } from '../../common/pickup-times/use-slot.ts';

export interface Household {
  family: Child[];
  places: Place[];
}

/** What the screen that led here already knows. */
export type Suggestion = NonNullable<ScreenProps<'QuickRide'>['route']['params']>;

export interface StopChoice {
  /** A ride may stop at one place twice. */
  key: string;
  placeId: string;
}

export interface RouteChoice {
  pickupId: string | null;
  stops: StopChoice[];
  destinationId: string | null;
}

export interface RideValues {
  /** The ride's id. It outlasts changes, which makes the server replace the unpaid ride. */
  id: string;
  wasSent: boolean;
  childId: string | null;
  route: RouteChoice;
  timing: 'now' | 'later';
  later: SlotChoice;
}

export const stopAt = (placeId: string): StopChoice => ({ key: newId(), placeId });

export function startingValues(
  id: string,
  family: Child[],
  suggestion: Suggestion,
  timeZone: string,
): RideValues {
  const onlyChild = family.length === 1 ? family[0] : undefined;
  const [pickupId = null, ...between] = suggestion.placeIds ?? [];
  const destinationId = between.pop() ?? null;
  return {
    id,
    wasSent: false,
    childId: suggestion.childId ?? onlyChild?.id ?? null,
    route: { pickupId, stops: between.map(stopAt), destinationId },
    ...startingTime(suggestion.date, serverNow(), timeZone),
  };
}

/** A draft gives way to a screen that asks for another child, route or day. */
export function overridesDraft(
  { childId, placeIds, date }: Suggestion,
  draft: Partial<RideValues>,
) {
  const isOtherChild = childId !== undefined && childId !== draft.childId;
  const isOtherDay = date !== undefined && date !== draft.later?.date;
  return isOtherChild || isOtherDay || placeIds !== undefined;
}

/** A draft, or an old ride that is booked again, may name places that have been deleted since. */
export function withSavedPlacesOnly(route: RouteChoice, places: Place[]): RouteChoice {
  const isSaved = (placeId: string | null) => places.some(({ id }) => id === placeId);
  return {
    pickupId: isSaved(route.pickupId) ? route.pickupId : null,
    stops: route.stops.filter(({ placeId }) => isSaved(placeId)),
    destinationId: isSaved(route.destinationId) ? route.destinationId : null,
  };
}

/** In order. Empty until both ends are chosen. */
export function placesAlong({ pickupId, stops, destinationId }: RouteChoice, places: Place[]) {
  if (!pickupId || !destinationId) return [];
  const ids = [pickupId, ...stops.map(({ placeId }) => placeId), destinationId];
  return ids.flatMap((id) => places.filter((place) => place.id === id));
}

/** "Later" opens on the first quarter hour that is far enough off to be cancelled free. */
function startingTime(day: LocalDate | undefined, now: Date, timeZone: string) {
  const quarterHour = roundToNearestMinutes(now, { nearestTo: 15, roundingMethod: 'ceil' });
  const limits = { now: quarterHour, timeZone, noticeMinutes: FREE_CHANGE_MINUTES };
  const { date, time } = earliestPickup(limits);
  const wanted = { pickup: time };
  return day && day > toWallTime(now, timeZone).date
    ? { timing: 'later' as const, later: { date: day, wanted } }
    : { timing: 'now' as const, later: { date, wanted } };
}
