import { useRides } from '@homebell/client';
import {
  checkSlot,
  isOpenStatus,
  type LocalDate,
  type Package,
  pickupBounds,
  type RideMove,
  type RideType,
  type SlotRules,
  type WallTime,
} from '@homebell/domain';
import { minutesToSeconds } from 'date-fns';
import { useArea } from '../session/signed-in.context.ts';
import { useNow, useToday } from '../time/use-now.ts';
import { useTiming, type WantedTime } from './wanted-time.ts';

export interface SlotChoice {
  date: LocalDate | null;
  wanted: WantedTime;
}

interface RideToPlace {
  id: string;
  type: RideType;
  childId: string | null;
  childName: string;
  placeIds: string[];
  period: Package | null;
  noticeMinutes: number;
}

export type Slot = ReturnType<typeof useSlot>;

/** Judges the date and time chosen for one ride, by the rules that the server will apply. */
export function useSlot(ride: RideToPlace, { date, wanted }: SlotChoice) {
  const { period, noticeMinutes } = ride;
  const today = useToday();
  const itinerary = { placeIds: ride.placeIds, date: date ?? today };
  const timing = useTiming(itinerary, wanted);
  const childsRides = useRides({ childId: ride.childId ?? undefined, from: today }).data ?? [];
  const others = childsRides.filter(({ id }) => id !== ride.id);

  const rules: SlotRules = {
    now: useNow(),
    timeZone: useArea().timeZone,
    noticeMinutes,
    type: ride.type,
    childName: ride.childName,
    travelSeconds: () => minutesToSeconds(timing.travelMinutes),
    openRides: others.filter(({ status }) => isOpenStatus(status)),
    period: period && { ...period, rides: others.filter((one) => one.packageId === period.id) },
  };
  const pickup: RideMove | null =
    date && timing.pickup ? { date, time: timing.pickup, arriveBy: wanted.arriveBy } : null;
  const refusal = pickup && checkSlot(pickup, rules);

  return {
    itinerary,
    period,
    noticeMinutes,
    bounds: pickupBounds(rules, period),
    allows: (other: WallTime) => !checkSlot(other, rules),
    refusal,
    /** Null until the choice is complete, and while a rule refuses it. */
    accepted: refusal ? null : pickup,
  };
}
