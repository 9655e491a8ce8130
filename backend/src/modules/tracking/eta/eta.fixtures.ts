import { addSeconds } from 'date-fns';
import { pointAt } from '../../area/roads/roads.fixtures.ts';
import { NOON } from '../../area/travel-times/travel-times.fixtures.ts';

/** Later than every ping of a test. */
export const NOW = addSeconds(NOON, 3600);

/** A ping so many seconds after noon, so many metres east and north. */
export const pingAt = (seconds, east, north = 0) => ({
  ...pointAt(east, north),
  at: addSeconds(NOON, seconds).toISOString(),
});
