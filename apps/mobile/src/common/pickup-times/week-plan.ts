import { useRideTimings } from '@homebell/client';
import {
  type DayTimes,
  type LegTimes,
  type LocalDate,
  type LocalTime,
  type PackageTimes,
  type SchoolRideType,
  type TimingRequest,
  type Weekday,
} from '@homebell/domain';
import {
  type Itinerary,
  timingRequest,
  type WantedTime,
  withoutAgreedPickup,
} from './wanted-time.ts';

interface OwnTime {
  weekday: Weekday;
  type: SchoolRideType;
  wanted: WantedTime;
}

/** A package's times while they are being edited. */
export interface WeekPlan {
  usual: Record<SchoolRideType, WantedTime>;
  /** The legs that differ from the usual on one weekday. */
  own: OwnTime[];
}

export interface SchoolRun {
  homePlaceId: string;
  schoolPlaceId: string;
  weekdays: Weekday[];
  fromDate: LocalDate;
}

/** A leg on every day of the run, or on one of them. */
export function itineraryOf(run: SchoolRun, type: SchoolRideType, weekday?: Weekday): Itinerary {
  const { homePlaceId: home, schoolPlaceId: school } = run;
  return {
    placeIds: type === 'schoolAm' ? [home, school] : [school, home],
    date: run.fromDate,
    weekdays: weekday ? [weekday] : run.weekdays,
  };
}

export function planFrom(times: PackageTimes): WeekPlan {
  const own: OwnTime[] = [];
  for (const { weekday, amTime, amArriveBy, pmTime, pmArriveBy } of times.dayTimes ?? []) {
    if (amTime) {
      own.push({ weekday, type: 'schoolAm', wanted: { pickup: amTime, arriveBy: amArriveBy } });
    }
    if (pmTime) {
      own.push({ weekday, type: 'schoolPm', wanted: { pickup: pmTime, arriveBy: pmArriveBy } });
    }
  }
  const schoolAm = { pickup: times.amTime, arriveBy: times.amArriveBy };
  const schoolPm = { pickup: times.pmTime, arriveBy: times.pmArriveBy };
  return { usual: { schoolAm, schoolPm }, own };
}

export function withoutAgreedPickups({ usual, own }: WeekPlan): WeekPlan {
  return {
    usual: {
      schoolAm: withoutAgreedPickup(usual.schoolAm),
      schoolPm: withoutAgreedPickup(usual.schoolPm),
    },
    own: own.map((each) => ({ ...each, wanted: withoutAgreedPickup(each.wanted) })),
  };
}

/** A weekday's time that equals the usual one stops being its own. */
function tidy({ usual, own }: WeekPlan): WeekPlan {
  const differs = ({ type, wanted }: OwnTime) =>
    wanted.pickup !== usual[type].pickup || wanted.arriveBy !== usual[type].arriveBy;
  return { usual, own: own.filter(differs) };
}

export function findOwnTime(plan: WeekPlan, weekday: Weekday, type: SchoolRideType) {
  return plan.own.find((each) => each.weekday === weekday && each.type === type);
}

export function daysWithOwnTimes(plan: WeekPlan, weekdays: Weekday[]): Weekday[] {
  return weekdays.filter((day) => plan.own.some(({ weekday }) => weekday === day));
}

export function withUsualTime(plan: WeekPlan, type: SchoolRideType, wanted: WantedTime): WeekPlan {
  return tidy({ ...plan, usual: { ...plan.usual, [type]: wanted } });
}

export function withOwnTime(plan: WeekPlan, time: OwnTime): WeekPlan {
  const replaced = findOwnTime(plan, time.weekday, time.type);
  return tidy({ ...plan, own: [...plan.own.filter((each) => each !== replaced), time] });
}

export function withUsualDay(plan: WeekPlan, weekday: Weekday): WeekPlan {
  return { ...plan, own: plan.own.filter((each) => each.weekday !== weekday) };
}

function legTimes({ type, wanted }: OwnTime, pickup: LocalTime): Partial<LegTimes> {
  return type === 'schoolAm'
    ? { amTime: pickup, amArriveBy: wanted.arriveBy }
    : { pmTime: pickup, pmArriveBy: wanted.arriveBy };
}

const ownTimesIn = (run: SchoolRun, plan: WeekPlan) =>
  plan.own.filter(({ weekday }) => run.weekdays.includes(weekday));

/** For the usual morning, the usual afternoon, and then each time that a weekday has of its own. */
export function timingRequests(run: SchoolRun, plan: WeekPlan): TimingRequest[] {
  return [
    timingRequest(itineraryOf(run, 'schoolAm'), plan.usual.schoolAm),
    timingRequest(itineraryOf(run, 'schoolPm'), plan.usual.schoolPm),
    ...ownTimesIn(run, plan).map(({ type, weekday, wanted }) =>
      timingRequest(itineraryOf(run, type, weekday), wanted),
    ),
  ];
}

/** A plan as the server takes it. Null until every arrival has its proposed pickup. */
export function usePackageTimes(run: SchoolRun, plan: WeekPlan): PackageTimes | null {
  const { schoolAm, schoolPm } = plan.usual;
  const [morning, afternoon, ...ownTimings] = useRideTimings(timingRequests(run, plan));
  const amTime = schoolAm.pickup ?? morning?.data?.pickupTime;
  const pmTime = schoolPm.pickup ?? afternoon?.data?.pickupTime;
  if (!amTime || !pmTime) return null;

  const days = new Map<Weekday, DayTimes>();
  for (const [index, each] of ownTimesIn(run, plan).entries()) {
    const { weekday } = each;
    const pickup = each.wanted.pickup ?? ownTimings[index]?.data?.pickupTime;
    if (!pickup) return null;
    days.set(weekday, { weekday, ...days.get(weekday), ...legTimes(each, pickup) });
  }
  const arrivals = { amArriveBy: schoolAm.arriveBy, pmArriveBy: schoolPm.arriveBy };
  return { amTime, pmTime, ...arrivals, dayTimes: [...days.values()] };
}
