import { expect, it } from 'vitest';
import { proposePickup } from './arrive-by.ts';

const at = (time) => new Date(`2027-03-08T${time}Z`);

it('a pickup that arrives exactly on time is proposed', () => {
  expect(proposePickup(at('08:40'), () => 15 * 60)).toEqual(at('08:25'));
});

it('a second more of travel moves the pickup 5 minutes earlier', () => {
  expect(proposePickup(at('08:40'), () => 15 * 60 + 1)).toEqual(at('08:20'));
});

it('a pickup falls on a 5-minute mark, whatever the arrival', () => {
  expect(proposePickup(at('08:43'), () => 10 * 60)).toEqual(at('08:30'));
});

it("the travel time is that of the pickup's hour", () => {
  const slowBeforeNine = (pickupAt) => (pickupAt < at('09:00') ? 30 * 60 : 10 * 60);

  expect(proposePickup(at('09:05'), slowBeforeNine)).toEqual(at('08:35'));
});
