import { randomUUID } from 'node:crypto';
import { hashToken } from '@homebell/backend/common/access/secret-token';
import type {
  Charge,
  PaymentProvider,
  RenewalCharge,
} from '@homebell/backend/infra/payments/payment.provider';
import type { Purchase } from '@homebell/domain';

export type Order = Pick<Charge, 'orderId' | 'amountMinor' | 'currency'>;

interface Sale extends Order {
  approved: boolean;
  /** The order whose flag decides the renewals that follow this sale. */
  firstOrderId: string;
  attempt: string;
}

// A reference carries its whole sale, so it still works after a restart or on a second server.

function toReference(sale: Sale): string {
  const payload = Buffer.from(JSON.stringify(sale)).toString('base64url');
  return `${payload}.${hashToken(payload)}`;
}

function fromReference(providerRef: string): Sale | null {
  const [payload = ''] = providerRef.split('.');
  if (providerRef !== `${payload}.${hashToken(payload)}`) return null;
  return JSON.parse(Buffer.from(payload, 'base64url').toString()) as Sale;
}

function chargeFor(sale: Sale): Charge {
  const { orderId, amountMinor, currency, approved } = sale;
  return {
    orderId,
    amountMinor,
    currency,
    providerRef: toReference(sale),
    status: approved ? 'paid' : 'failed',
    declineReason: approved ? null : 'Your card was declined.',
  };
}

/** Approves or declines by a flag, and moves no money. */
export class FlaggedPaymentProvider implements PaymentProvider {
  /** By idempotency key. */
  readonly charges = new Map<string, Charge>();
  readonly refunds = new Map<string, { providerRef: string; amountMinor: number }>();
  private readonly flags = new Map<string, boolean>();
  private readonly firstOrderIds = new Map<string, string>();

  /** What the phone's payment sheet does. Later renewals go the same way. */
  purchase(order: Order, approved: boolean): Purchase {
    this.flagRenewals(order.orderId, approved);
    const firstOrderId = this.firstOrderIdOf(order.orderId);
    return this.sell({ ...order, approved, firstOrderId, attempt: randomUUID() });
  }

  /** Takes any order of a series, and decides all its later renewals. */
  flagRenewals(orderId: string, approved: boolean): void {
    this.flags.set(this.firstOrderIdOf(orderId), approved);
  }

  findCharge(providerRef: string): Promise<Charge | null> {
    const sale = fromReference(providerRef);
    return Promise.resolve(sale && chargeFor(sale));
  }

  /** `flag` is for a caller that keeps the flags itself. */
  chargeRenewal(renewal: RenewalCharge, attempt: string, flag?: boolean): Promise<Purchase> {
    const { orderId, amountMinor, currency } = renewal;
    const previous = fromReference(renewal.previousProviderRef);
    if (!previous) return Promise.reject(new Error('There is no such purchase to renew.'));

    const { firstOrderId } = previous;
    this.firstOrderIds.set(orderId, firstOrderId);
    const approved = flag ?? this.flags.get(firstOrderId) ?? true;
    const sale = { orderId, amountMinor, currency, approved, firstOrderId, attempt };
    return Promise.resolve(this.sell(sale));
  }

  refund(providerRef: string, amountMinor: number, idempotencyKey: string): Promise<void> {
    this.refunds.set(idempotencyKey, { providerRef, amountMinor });
    return Promise.resolve();
  }

  private firstOrderIdOf(orderId: string): string {
    return this.firstOrderIds.get(orderId) ?? orderId;
  }

  private sell(sale: Sale): Purchase {
    const charge = this.charges.get(sale.attempt) ?? chargeFor(sale);
    this.charges.set(sale.attempt, charge);
    return { status: charge.status, providerRef: charge.providerRef };
  }
}
