import { type DeletionPreview, refundableMinor } from '@homebell/domain';
import { type EntityManager, In } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { readBalance } from '../../balances/ledger.ts';
import { refundOnEnding } from '../../packages/ending/settlements.service.ts';
import { findPackages } from '../../packages/find-package.ts';
import { countedRidesOf } from '../../packages/package-rides.ts';
import { isCancellable } from '../../packages/preview-cancelling.ts';
import { PaymentEntity } from '../../payments/payment.entity.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';
import { cancellingStrandsChild } from '../../rides/strands-child.ts';
import { hasChildAboard, openRidesOf } from './open-rides-of.ts';

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

async function refundForQuickRides(tx: EntityManager, rides: RideEntity[]): Promise<number> {
  const orders = await tx.findBy(PaymentEntity, {
    id: In(rides.flatMap((ride) => ride.orderId ?? [])),
  });
  return sum(orders.map(refundableMinor));
}

async function refundForPackages(tx: EntityManager, parentId: string): Promise<number> {
  const periods = await findPackages(tx, { parentId, status: 'active' });
  const kept = (await countedRidesOf(tx, periods)).filter((ride) => !isCancellable(ride));
  return sum(
    periods.map((period) => {
      const own = kept.filter(({ packageId }) => packageId === period.id);
      return refundOnEnding(period, own);
    }),
  );
}

export async function previewDeletion(
  tx: EntityManager,
  member: Member,
  now: Date,
  timeZone: string,
): Promise<DeletionPreview> {
  const open = await openRidesOf(tx, member);
  const givenUp = open.filter((ride) => !hasChildAboard(ride));
  const rides = { ridesGivenUp: givenUp.length, hasChildAboard: open.some(hasChildAboard) };
  if (member.role === 'driver') {
    return { ...rides, strandsChild: false, refundMinor: 0, payOutMinor: 0 };
  }

  const strandsChild = await cancellingStrandsChild(tx, givenUp, now, timeZone);
  const refundMinor =
    (await refundForQuickRides(tx, givenUp)) + (await refundForPackages(tx, member.id));
  const balanceMinor = await readBalance(tx, member.id);
  const payOutMinor = balanceMinor === null ? 0 : balanceMinor + refundMinor;
  return { ...rides, strandsChild, refundMinor, payOutMinor };
}
