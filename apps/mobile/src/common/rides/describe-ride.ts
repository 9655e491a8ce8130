import {
  destinationOf,
  firstName,
  pickupOf,
  type Ride,
  SEARCH_LEAD_MINUTES,
  type Stop,
} from '@homebell/domain';
import type { Tone } from '@homebell/ui';
import { subMinutes } from 'date-fns';
import { t } from 'i18next';

const TONES = {
  pendingPayment: 'attention',
  scheduled: 'neutral',
  searching: 'action',
  assigned: 'action',
  driverArriving: 'live',
  arrived: 'live',
  toSchool: 'live',
  toHome: 'live',
  toPlace: 'live',
  completed: 'done',
  cancelled: 'neutral',
  dayOff: 'neutral',
  childAbsent: 'attention',
  noDriver: 'attention',
} satisfies Record<string, Tone>;

const ONBOARD_STAGES = { schoolAm: 'toSchool', schoolPm: 'toHome', quick: 'toPlace' } as const;

function stageOf(ride: Ride, now: Date): keyof typeof TONES {
  const { status, cancelReason } = ride;
  if (status === 'onboard') return ONBOARD_STAGES[ride.type];
  if (cancelReason === 'dayOff' || cancelReason === 'childAbsent') return cancelReason;
  // A quick ride for later is `searching` from payment, long before any driver is asked.
  const isBeforeSearch = now < subMinutes(ride.scheduledAt, SEARCH_LEAD_MINUTES);
  return status === 'searching' && isBeforeSearch ? 'scheduled' : status;
}

/** What sentences call the ride's child and driver. */
export function namesIn({ child, driver }: Ride) {
  return {
    child: child ? firstName(child.name) : t('rideParts.someChild'),
    driver: driver ? firstName(driver.name) : t('rideParts.someDriver'),
  };
}

const LONGEST_PLACE_NAME = 30;

/** What sentences call a stop. A long name is cut, or it would push out the words after it. */
export function placeName({ label }: Stop): string {
  const letters = [...label];
  if (letters.length <= LONGEST_PLACE_NAME) return label;
  const start = letters.slice(0, LONGEST_PLACE_NAME - 1).join('');
  return `${start.trimEnd()}…`;
}

/** Words a ride's status for its family: a label for a pill, and a sentence for a headline. */
export function describeRide(ride: Ride, now: Date) {
  const stage = stageOf(ride, now);
  const place = placeName(destinationOf(ride));
  return {
    tone: TONES[stage],
    label: t(`rideParts.stages.${stage}.label`),
    sentence: t(`rideParts.stages.${stage}.sentence`, { ...namesIn(ride), place }),
  };
}

/** "Home to Oakfield Primary" */
export function describeRoute(ride: Ride): string {
  const ends = { from: placeName(pickupOf(ride)), to: placeName(destinationOf(ride)) };
  const count = ride.stops.length - 2;
  return count > 0 ? t('rideParts.betweenVia', { ...ends, count }) : t('rideParts.between', ends);
}
