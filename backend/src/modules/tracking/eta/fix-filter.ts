import { headingBetween, type LatLng, metresBetween, type Ping } from '@homebell/domain';

const MAX_ACCURACY_METRES = 100;
const MAX_SECONDS_AHEAD = 120;
/** 180 km/h. */
const MAX_METRES_PER_SECOND = 50;
/** Two fixes of a standing car can be this far apart. */
const WANDER_METRES = 50;
/** So many fixes in a row that agree with each other outvote the last good one. */
const FIXES_TO_OUTVOTE = 3;
/** Across a longer silence, nobody knows which way the car went. */
const MAX_GAP_SECONDS = 60;
/** A shorter move has no direction to speak of, so a car in a queue keeps the one it had. */
const MOVED_METRES = 20;

/** What a filter knows besides its last good fix. */
export interface FilterMemory {
  /** The latest run of fixes that agree with each other but not with the last good one. */
  dissenters: Ping[];
  lastMove: (LatLng & { heading: number | null }) | null;
}

export const secondsBetween = (earlier: Pick<Ping, 'at'>, later: Pick<Ping, 'at'>) =>
  (Date.parse(later.at) - Date.parse(earlier.at)) / 1000;

const isAtZeroZero = (fix: Ping) => Math.abs(fix.lat) < 0.01 && Math.abs(fix.lng) < 0.01;

const isVague = (fix: Ping) => (fix.accuracyM ?? 0) > MAX_ACCURACY_METRES;

export const isFromFuture = (fix: Ping, now: Date) =>
  Date.parse(fix.at) > now.getTime() + MAX_SECONDS_AHEAD * 1000;

const isOvertaken = (fix: Ping, last: Ping) => secondsBetween(last, fix) <= 0;

export const isJump = (fix: Ping, last: Ping) =>
  metresBetween(last, fix) > WANDER_METRES + MAX_METRES_PER_SECOND * secondsBetween(last, fix);

/** Decides which of one car's fixes to believe. */
export class FixFilter {
  private last: Ping | null;
  private dissenters: FilterMemory['dissenters'];
  private lastMove: FilterMemory['lastMove'];

  /** `position` may be where the driver tapped a button, which no filter has seen. */
  constructor(position: Ping | null = null, memory: FilterMemory | null = null) {
    this.last = position && !isAtZeroZero(position) ? position : null;
    this.dissenters = memory?.dissenters ?? [];
    this.lastMove = memory?.lastMove ?? null;
  }

  get lastGood(): Ping | null {
    return this.last;
  }

  get memory(): FilterMemory {
    return { dissenters: this.dissenters, lastMove: this.lastMove };
  }

  /** The way the car last moved. Null until it has, and again after a silence or a jump. */
  get course(): number | null {
    return this.lastMove?.heading ?? null;
  }

  /** True if the fix counts, which makes it the last good one. */
  accept(fix: Ping, now: Date): boolean {
    if (isAtZeroZero(fix) || isVague(fix) || isFromFuture(fix, now)) return false;
    if (this.last && isOvertaken(fix, this.last)) return false;
    if (this.isDoubtful(fix) && !this.winsVote(fix)) return false;
    this.noteMove(fix);
    this.last = fix;
    this.dissenters = [];
    return true;
  }

  /** The first fix has at most a tap to go against, and is the more to be trusted of the two. */
  private isDoubtful(fix: Ping): boolean {
    return this.last !== null && this.lastMove !== null && isJump(fix, this.last);
  }

  private noteMove(fix: Ping): void {
    const { last, lastMove } = this;
    const { lat, lng } = fix;
    if (!last || !lastMove || isJump(fix, last) || secondsBetween(last, fix) > MAX_GAP_SECONDS) {
      this.lastMove = { lat, lng, heading: null };
    } else if (metresBetween(lastMove, fix) >= MOVED_METRES) {
      this.lastMove = { lat, lng, heading: Math.round(headingBetween(lastMove, fix)) };
    }
  }

  private winsVote(fix: Ping): boolean {
    const previous = this.dissenters.at(-1);
    if (previous && isOvertaken(fix, previous)) return false;
    const agreeing = previous && isJump(fix, previous) ? [] : this.dissenters;
    this.dissenters = [...agreeing, { lat: fix.lat, lng: fix.lng, at: fix.at }];
    return this.dissenters.length >= FIXES_TO_OUTVOTE;
  }
}
