import { expect, it } from 'vitest';
import { dueEtaNotices } from './eta-notices.ts';

const at = (time) => new Date(`2027-03-15T${time}Z`);

/** Planned to take 20 minutes, from a pickup that was promised for 07:32. */
function dueAt(now, status, eta) {
  const times = { scheduledAt: at('07:30'), promisedAt: at('07:32'), plannedEndAt: at('07:50') };
  return dueEtaNotices({ ...times, status, etaAt: eta && at(eta) }, at(now));
}

it.each([
  ['a car exactly 2 minutes away is arriving', '07:30', 'driverArriving', '07:32', ['arriving']],
  ['a car just over 2 minutes away is not', '07:30', 'driverArriving', '07:32:01', []],
  ['an ETA that has passed announces nothing', '07:33', 'driverArriving', '07:32', []],
  ['nearing the destination announces nothing', '07:45', 'onboard', '07:46', []],
  ['exactly 5 minutes after the promise is not late', '07:30', 'driverArriving', '07:37', []],
  ['more than 5 minutes after it is late', '07:30', 'driverArriving', '07:37:01', ['late']],
  ['a ride with no ETA is late by the clock', '07:37:01', 'assigned', null, ['late']],
  ['a driver who is waiting for the child is not late', '07:40', 'arrived', '07:40', []],
  ['a journey 5 minutes longer than planned is not late', '07:45', 'onboard', '07:57', []],
  ['a longer journey is late', '07:45', 'onboard', '07:57:01', ['late']],
])('%s', (_, now, status, eta, due) => {
  expect(dueAt(now, status, eta)).toEqual(due);
});
