import { addMinutes, max, min, subSeconds } from 'date-fns';

/** A driver who must leave as soon as they are free gets this long to tap Start. */
const SETTING_OFF_MINUTES = 1;
const HAND_BACK_AFTER_MINUTES = 5;

/** When a driver who is free from `freeAt` needs to start, to keep the promised pickup. */
export function startDeadline(promisedAt: Date, cautiousSeconds: number, freeAt: Date): Date {
  return max([subSeconds(promisedAt, cautiousSeconds), addMinutes(freeAt, SETTING_OFF_MINUTES)]);
}

/**
 * When the ride is taken from a driver who still hasn't started. A reminder that the server sent
 * late, after the pickup was due, buys no more time: the child is already waiting.
 */
export function handBackDeadline(startBy: Date, promisedAt: Date, remindedAt: Date): Date {
  return addMinutes(min([remindedAt, max([startBy, promisedAt])]), HAND_BACK_AFTER_MINUTES);
}
