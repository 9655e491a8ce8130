import { stopsThrough } from '@homebell/domain';
import { aPlace, aRide, HOME, SCHOOL } from '../../../../../test/phone/samples.ts';
import { at, entry } from '../../features/live-ride/live-ride.fixtures.ts';
import { loadText } from '../../i18n/i18n.ts';
import { timelineSteps } from './timeline-steps.ts';

beforeAll(loadText);

const labelsOf = (changes) => timelineSteps(aRide(changes)).map(({ label }) => label);

it('the stops that are done come in their place, and the rest after', () => {
  const [home, gran, school] = stopsThrough([HOME, aPlace({ label: 'Gran' }), SCHOOL]);
  const stops = [{ ...home, doneAt: at('07:30') }, { ...gran, doneAt: at('07:35') }, school];

  const labels = labelsOf({ status: 'onboard', stops, timeline: [entry('onboard', '07:30')] });

  expect(labels).toEqual(['Picked up', 'Stopped at Gran', 'Drop-off at Oakfield Primary']);
});

it('only a search that follows a driver is a step', () => {
  const timeline = ['scheduled', 'searching', 'assigned', 'searching', 'noDriver'].map((status) =>
    entry(status, '07:00'),
  );

  expect(labelsOf({ status: 'noDriver', timeline })).toEqual([
    'Driver confirmed',
    'Finding another driver',
    'No driver found',
  ]);
});

it('a ride that the child missed ends by saying so', () => {
  const timeline = [entry('arrived', '07:30'), entry('cancelled', '07:40')];

  const labels = labelsOf({ status: 'cancelled', cancelReason: 'childAbsent', timeline });

  expect(labels).toEqual(['Driver arrived', "Didn't come to the car"]);
});
