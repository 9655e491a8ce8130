import {
  formatLocalDate,
  type Receipt,
  type ReceiptLine,
  type RefundReason,
  type Stop,
  toWallTime,
} from '@homebell/domain';
import type { UserEntity } from '../../accounts/user.entity.ts';
import type { PaymentEntity } from '../../payments/payment.entity.ts';
import type { RefundEntity } from '../../payments/refund.entity.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';

interface ReceiptRecords {
  payment: PaymentEntity & { receiptNo: string; paidAt: Date };
  payer: UserEntity;
  /** Earliest first. */
  rides: RideEntity[];
  refunds: RefundEntity[];
  timeZone: string;
}

const REFUND_LABELS: Record<RefundReason, string> = {
  cancelled: 'Refund for the cancelled ride',
  noDriver: 'Refund, as no driver was found',
  unusedRides: 'Refund for unused rides',
  orderExpired: 'Refund, as the order had ended',
  paidTwice: 'Refund of the second payment',
  support: 'Refund from support',
};

const STOP_LABELS: Record<Stop['kind'], string> = { pickup: 'From', stop: 'Via', dropoff: 'To' };

/** "8 Mar 2027 at 07:30" */
function describeTime(at: Date, timeZone: string): string {
  const { date, time } = toWallTime(at, timeZone);
  return `${formatLocalDate(date, 'd MMM yyyy')} at ${time}`;
}

function factsOf({ type, child, stops }: RideEntity): Receipt['facts'] {
  const places =
    type === 'quick'
      ? stops.map(({ kind, label }) => ({ label: STOP_LABELS[kind], value: label }))
      : [{ label: 'Between', value: stops.map(({ label }) => label).join(' and ') }];
  return child ? [{ label: 'Child', value: child.name }, ...places] : places;
}

function linesOf({ reason, amountMinor, createdAt }: RefundEntity, timeZone: string) {
  const detail = describeTime(createdAt, timeZone);
  const refund = { label: REFUND_LABELS[reason], detail, amountMinor: -amountMinor };
  if (reason !== 'paidTwice') return [refund];
  return [{ label: 'Second payment for this order', detail, amountMinor }, refund];
}

function lateFeeOf(ride: RideEntity, timeZone: string): ReceiptLine {
  return {
    label: ride.cancelReason === 'childAbsent' ? 'Missed pickup' : 'Late cancellation',
    detail: `Ride on ${describeTime(ride.scheduledAt, timeZone)}`,
    amountMinor: ride.cancelFeeMinor,
  };
}

export function presentReceipt({
  payment,
  payer,
  rides,
  refunds,
  timeZone,
}: ReceiptRecords): Receipt {
  const { receiptNo, currency, description, amountMinor } = payment;
  const lines = [
    { label: description, detail: describeTime(payment.paidAt, timeZone), amountMinor },
    ...refunds.flatMap((refund) => linesOf(refund, timeZone)),
  ];
  return {
    receiptNo,
    currency,
    facts: [{ label: 'Paid by', value: payer.name }, ...(rides[0] ? factsOf(rides[0]) : [])],
    lines,
    totalMinor: lines.reduce((total, line) => total + line.amountMinor, 0),
    lateFees: rides
      .filter(({ cancelFeeMinor }) => cancelFeeMinor > 0)
      .map((ride) => lateFeeOf(ride, timeZone)),
  };
}
