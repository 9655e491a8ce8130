import { type AreaManifest, isInBounds, type LatLng } from '@homebell/domain';
import { hourKey, hourOf, squareKey, type Tallies, type Tally } from './tally.ts';

/** A few dozen metres of a ride, and how long they took. */
export interface DrivenStretch extends LatLng {
  heading: number;
  metres: number;
  seconds: number;
  at: Date;
}

type Reading = Pick<Tally, 'seconds' | 'basis'>;

/** What one ride has to teach. */
interface Lesson {
  month: number;
  hourKey: string;
  squares: Map<string, Reading>;
}

const HALF_LIFE_MONTHS = 6;
/** A square needs this much history before a ride through it can be called slow or fast. */
const KNOWN_METRES = 500;

// No ride counts for more than this, so an odd one can't undo what many others taught.
const MAX_SQUARE_METRES = 400;
const MAX_SQUARE_SECONDS = 120;
const MAX_HOUR_SECONDS = 900;
const MAX_HOUR_FACTOR = 2;

/** The same rate, on a basis of at most `maxBasis`. */
function scaleDown({ seconds, basis }: Reading, maxBasis: number): Reading {
  const scale = Math.min(1, maxBasis / basis);
  return { seconds: seconds * scale, basis: basis * scale };
}

export function lessonOf(driven: DrivenStretch[], area: AreaManifest): Lesson | null {
  const stretches = driven.filter((stretch) => isInBounds(area.bounds, stretch));
  const midway = stretches[Math.floor(stretches.length / 2)]?.at;
  if (!midway) return null;

  const squares = new Map<string, Reading>();
  for (const stretch of stretches) {
    const key = squareKey(stretch, stretch.heading);
    const { seconds = 0, basis = 0 } = squares.get(key) ?? {};
    squares.set(key, { seconds: seconds + stretch.seconds, basis: basis + stretch.metres });
  }
  return {
    month: midway.getUTCFullYear() * 12 + midway.getUTCMonth(),
    hourKey: hourKey(hourOf(midway, area.timeZone)),
    squares,
  };
}

/** The tallies that a lesson changes. `known` must hold those of its keys that exist. */
export function talliesAfter(lesson: Lesson, known: Tallies): Tally[] {
  const changed: Tally[] = [];
  const againstUsual = { seconds: 0, basis: 0 };
  for (const [key, driven] of lesson.squares) {
    const reading = limitSquare(driven);
    const before = known.get(key);
    changed.push(addUp(before, { key, month: lesson.month, ...reading }));
    if (before && before.basis >= KNOWN_METRES) {
      againstUsual.seconds += reading.seconds;
      againstUsual.basis += (reading.basis * before.seconds) / before.basis;
    }
  }
  if (againstUsual.basis === 0) return changed;
  const hour = { key: lesson.hourKey, month: lesson.month, ...limitHour(againstUsual) };
  return [...changed, addUp(known.get(hour.key), hour)];
}

function limitSquare(reading: Reading): Reading {
  const { seconds, basis } = scaleDown(reading, MAX_SQUARE_METRES);
  return { seconds: Math.min(seconds, MAX_SQUARE_SECONDS), basis };
}

function limitHour(reading: Reading): Reading {
  const { seconds, basis } = scaleDown(reading, MAX_HOUR_SECONDS);
  const [least, most] = [basis / MAX_HOUR_FACTOR, basis * MAX_HOUR_FACTOR];
  return { seconds: Math.min(Math.max(seconds, least), most), basis };
}

/** Older rides fade, so that the tallies follow a town as it changes. */
function addUp(older: Tally | undefined, newer: Tally): Tally {
  if (!older) return newer;
  const month = Math.max(older.month, newer.month);
  const weight = 0.5 ** ((month - older.month) / HALF_LIFE_MONTHS);
  return {
    key: newer.key,
    month,
    seconds: older.seconds * weight + newer.seconds,
    basis: older.basis * weight + newer.basis,
  };
}
