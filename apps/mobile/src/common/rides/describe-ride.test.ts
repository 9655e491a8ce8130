import { stopsThrough } from '@homebell/domain';
import {
  aDriverCard,
  aPlace,
  aRide,
  HOME,
  NOW,
  SCHOOL,
} from '../../../../../test/phone/samples.ts';
import { loadText } from '../../i18n/i18n.ts';
import { describeRide, describeRoute } from './describe-ride.ts';

beforeAll(loadText);

const describeNow = (changes) =>
  describeRide(aRide({ driver: aDriverCard(), ...changes }), new Date(NOW));

it.each([
  [{ status: 'pendingPayment' }, 'Not paid yet', "Ari's ride isn't paid for yet"],
  [{ status: 'scheduled' }, 'Scheduled', "Ari's ride is booked"],
  [{ status: 'searching' }, 'Finding a driver', "We're finding a driver for Ari"],
  [{ status: 'assigned' }, 'Driver confirmed', 'Sam will pick up Ari'],
  [{ status: 'driverArriving' }, 'Driver on the way', 'Sam is on the way to Ari'],
  [{ status: 'arrived' }, 'Driver waiting', 'Sam is waiting for Ari'],
  [{ status: 'onboard' }, 'In the car', 'Ari is on the way to school'],
  [{ status: 'onboard', type: 'schoolPm' }, 'In the car', 'Ari is on the way home'],
  [{ status: 'onboard', type: 'quick' }, 'In the car', 'Ari is on the way to Oakfield Primary'],
  [{ status: 'completed' }, 'Dropped off', 'Ari has been dropped off'],
  [{ status: 'cancelled', cancelReason: 'support' }, 'Cancelled', "Ari's ride was cancelled"],
  [{ status: 'cancelled', cancelReason: 'dayOff' }, 'Day off', 'Ari has the day off'],
  [{ status: 'cancelled', cancelReason: 'childAbsent' }, 'Missed', "Ari didn't come to the car"],
  [{ status: 'noDriver' }, 'No driver', "We couldn't find a driver for Ari"],
])('%j reads "%s"', (changes, label, sentence) => {
  expect(describeNow(changes)).toMatchObject({ label, sentence });
});

it('a paid quick ride reads as scheduled until its search begins', () => {
  const later = { type: 'quick', status: 'searching', scheduledAt: '2027-03-15T07:30:01.000Z' };

  expect(describeNow(later).label).toBe('Scheduled');
});

it("a deleted child's ride still makes a sentence", () => {
  const { sentence } = describeNow({ status: 'completed', child: null });

  expect(sentence).toBe('Your child has been dropped off');
});

it('a route counts the stops between its ends', () => {
  const stops = stopsThrough([HOME, aPlace({ label: 'Gran' }), SCHOOL]);

  expect(describeRoute(aRide({ stops }))).toBe('Home to Oakfield Primary, with 1 stop');
});

it("a long name for the pickup doesn't push out the destination", () => {
  const gran = aPlace({ label: "Grandmother's house behind the old mill" });

  const route = describeRoute(aRide({ stops: stopsThrough([gran, SCHOOL]) }));

  expect(route).toBe("Grandmother's house behind th… to Oakfield Primary");
});
