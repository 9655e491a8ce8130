import { onTestFinished } from 'vitest';
import { bodyOf, itemsOf } from '../../../../test/harness/people.ts';

/** When the harness's usual package is renewed. */
export const FRIDAY_NOON = '2027-03-12T12:00:00Z';

export const packagesOf = (parent) => itemsOf(parent.get('/packages?limit=100'));

export const startDatesOf = async (parent) =>
  (await packagesOf(parent)).map(({ startDate }) => startDate).sort();

export const openRidesOf = (parent) => itemsOf(parent.get('/rides?phase=open&limit=100'));

/** The open rides' pickups in UTC, such as `03-08 07:30`. */
export const pickupsOf = async (parent) =>
  (await openRidesOf(parent)).map(({ scheduledAt }) => scheduledAt.slice(5, 16).replace('T', ' '));

export const cancelRide = (parent, ride) => bodyOf(parent.post(`/rides/${ride.id}/cancel`));

export const moveRide = (parent, ride, date, time) =>
  parent.post(`/rides/${ride.id}/reschedule`, { date, time });

export const takeDaysOff = ({ parent, child }, fromDate, toDate = fromDate) =>
  bodyOf(parent.post('/days-off', { childIds: [child.id], fromDate, toDate }));

export const setRenewal = (parent, { id }, renews) =>
  parent.put(`/packages/${id}/renewal`, { renews });

export const lateFeeOf = ({ fareMinor }) => Math.round(fareMinor / 5);

/** What the provider has taken, less what it has given back. */
export function netPaidSoFar(server) {
  const sum = (entries) => entries.reduce((total, { amountMinor }) => total + amountMinor, 0);
  const charges = [...server.payments.charges.values()].filter(({ status }) => status === 'paid');
  return sum(charges) - sum([...server.payments.refunds.values()]);
}

/** The same, once the charges and refunds that are due have been sent. */
export async function netPaid(server) {
  await server.runDueWork();
  return netPaidSoFar(server);
}

export function changeBaseFare(server, byMinor) {
  server.config.fareBaseMinor += byMinor;
  onTestFinished(() => {
    server.config.fareBaseMinor -= byMinor;
  });
}
