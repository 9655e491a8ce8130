import {
  addLocalDays,
  type Child,
  type DaysOff,
  type LocalDate,
  type Package,
  type PackageInput,
  type PackageQuote,
  type Ride,
} from '@homebell/domain';
import type { Family } from './family.ts';
import { pay, type Person, type Stage } from './stage.ts';

/** The largest usual package: 40 rides. */
export const schoolMonth = (family: Family, child: Child, startDate: LocalDate): PackageInput => ({
  childId: child.id,
  homePlaceId: family.home.id,
  schoolPlaceId: family.school.id,
  weekdays: [1, 2, 3, 4, 5],
  amTime: '07:30',
  pmTime: '15:00',
  period: 'monthly',
  startDate,
});

export const topUp = (agent: Person, parent: Person, amountMinor: number) =>
  agent.api.post(`/support/balances/${parent.id}/transfers`, { kind: 'topUp', amountMinor });

/** Buys a week with all of the parent's money, and moves the clock on to Friday's renewal. */
export async function failToRenew(stage: Stage, family: Family, agent: Person, monday: LocalDate) {
  const { parent, sibling } = family;
  const week = { ...schoolMonth(family, sibling, monday), weekdays: [1], period: 'weekly' };
  const quote = await parent.api.post<PackageQuote>('/packages/quote', week);
  await topUp(agent, parent, quote.priceMinor);
  const bought = await parent.api.post<Package>('/packages', week);
  await pay(parent, bought);
  await stage.moveClockTo(quote.nextRenewal.chargeAt);
  return bought;
}

/** Buys a month, and takes its first Tuesday off, which leaves two credits. */
export async function buyMonth(family: Family, monday: LocalDate) {
  const { parent, child } = family;
  const month = await parent.api.post<Package>('/packages', schoolMonth(family, child, monday));
  await pay(parent, month);

  const tuesday = addLocalDays(monday, 1);
  const range = { childIds: [child.id], fromDate: tuesday, toDate: tuesday };
  const tuesdayOff = await parent.api.post<DaysOff>('/days-off', range);
  const [mondayRide] = await parent.api.list<Ride>('/rides', { packageId: month.id });
  if (!mondayRide) throw new Error('The package has no rides.');
  return { month, tuesdayOff, mondayRide };
}
