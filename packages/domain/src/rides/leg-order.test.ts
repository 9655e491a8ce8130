import { expect, it } from 'vitest';
import { checkLegOrder } from './leg-order.ts';

const ride =
  (type) =>
  (time, status = 'scheduled') => ({ type, status, scheduledAt: `2027-03-08T${time}:00Z` });
const toSchool = ride('schoolAm');
const home = ride('schoolPm');

it.each([
  ['a ride home before the ride to school', home('07:00'), [toSchool('07:30')]],
  ['a ride to school after the ride home', toSchool('16:00'), [home('15:00')]],
])('%s is refused', (_, wanted, others) => {
  expect(checkLegOrder(wanted, others, 'UTC').code).toBe('homeBeforeSchool');
});

it.each([
  ['a ride home on a day with no ride to school', home('07:00'), []],
  [
    'a ride home before a cancelled ride to school',
    home('07:00'),
    [toSchool('07:30', 'cancelled')],
  ],
  [
    'a ride home between two rides to school',
    home('11:00'),
    [toSchool('07:30'), toSchool('13:00')],
  ],
  ['a ride back to school', toSchool('13:00'), [toSchool('07:30', 'completed'), home('11:00')]],
])('%s is allowed', (_, wanted, others) => {
  expect(checkLegOrder(wanted, others, 'UTC')).toBeNull();
});
