import { expect, it } from 'vitest';
import { canChangeStatus, OPEN_STATUSES } from './ride-status.ts';

it('a parent can cancel in every open status but onboard', () => {
  const refused = OPEN_STATUSES.filter((from) => !canChangeStatus(from, 'cancelled', 'parent'));

  expect(refused).toEqual(['onboard']);
});

it('an agent can cancel a stuck ride with a child aboard', () => {
  expect(canChangeStatus('onboard', 'cancelled', 'agent')).toBe(true);
});

it('a driver cannot complete a ride before the pickup', () => {
  expect(canChangeStatus('arrived', 'completed', 'driver')).toBe(false);
});
