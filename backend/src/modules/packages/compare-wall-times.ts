import type { WallTime } from '@homebell/domain';

/** Sorts earliest first. */
export function compareWallTimes(one: WallTime, other: WallTime): number {
  return one.date.localeCompare(other.date) || one.time.localeCompare(other.time);
}
