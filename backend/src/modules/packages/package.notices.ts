import {
  firstName,
  formatLocalDate,
  formatMoney,
  formatWallTime,
  type Package,
  type PeriodDates,
  type Refusal,
  type RenewalProblem,
  type SchoolLeg,
} from '@homebell/domain';
import type { ChildEntity } from '../children/child.entity.ts';
import type { Notice } from '../notifications/notifier.service.ts';
import type { PackageEntity } from './package.entity.ts';

const MAX_CLASHES_NAMED = 3;

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const datesOf = ({ startDate, endDate }: PeriodDates) =>
  `${formatLocalDate(startDate)} to ${formatLocalDate(endDate)}`;

export function renewedNotice(bought: PackageEntity, child: ChildEntity, rides: number): Notice {
  const price = formatMoney(bought.payment.amountMinor, bought.payment.currency);
  const credits = bought.ridesTotal - rides;
  const extra = credits > 0 ? ` and ${counted(credits, 'credit')}` : '';
  return {
    userId: bought.parentId,
    packageId: bought.id,
    kind: 'renewed',
    title: `${firstName(child.name)}'s school rides are renewed`,
    body: `You paid ${price} for ${counted(rides, 'ride')}${extra}, ${datesOf(bought)}.`,
  };
}

export function clashNotice(bought: PackageEntity, child: ChildEntity, legs: SchoolLeg[]): Notice {
  const named = legs.slice(0, MAX_CLASHES_NAMED).map(formatWallTime);
  const others = legs.length - named.length;
  const times = new Intl.ListFormat('en-GB').format(
    others > 0 ? [...named, counted(others, 'other time')] : named,
  );
  return {
    userId: bought.parentId,
    packageId: bought.id,
    kind: 'rideClash',
    title: `${counted(legs.length, 'school ride')} couldn't be booked`,
    body: `${firstName(child.name)} already has a ride on ${times}. You get ${counted(legs.length, 'credit')} instead.`,
  };
}

export function renewalNeededNotice(
  latest: Package,
  problem: RenewalProblem,
  childName: string,
): Notice {
  const retry = latest.nextRenewal ? ' We will try again at noon.' : '';
  const causes: Record<RenewalProblem['kind'], string> = {
    declined: `${problem.declineReason ?? 'The payment was declined.'}${retry}`,
    priceRise: 'The price has gone up, so we need you to agree first.',
    skipped: 'These dates were skipped for days off.',
  };
  const price = formatMoney(problem.priceMinor, latest.currency);
  return {
    userId: latest.parentId,
    packageId: latest.id,
    kind: 'renewalNeeded',
    title: `${childName} has no school rides for ${datesOf(problem)}`,
    body: `${causes[problem.kind]} You can renew now for ${price}.`,
  };
}

export function renewalStoppedNotice(last: PackageEntity, childName: string, why: Refusal): Notice {
  return {
    userId: last.parentId,
    packageId: last.id,
    kind: 'renewalNeeded',
    title: `We can't renew ${childName}'s school rides`,
    body: `${why.message} You haven't been charged. Please message support.`,
  };
}
