import type { Purchase } from '@homebell/domain';

export interface Charge extends Purchase {
  orderId: string;
  amountMinor: number;
  currency: string;
  /** Why it failed, in words for the parent. */
  declineReason: string | null;
}

export interface RenewalCharge {
  orderId: string;
  parentId: string;
  amountMinor: number;
  currency: string;
  /** The purchase whose means of payment is charged again. */
  previousProviderRef: string;
}

/** The server's side of `Billing`. A call repeated under one idempotency key acts once. */
export abstract class PaymentProvider {
  /** What the provider itself knows of a purchase, or null if it knows of none. */
  abstract findCharge(providerRef: string): Promise<Charge | null>;

  abstract chargeRenewal(charge: RenewalCharge, idempotencyKey: string): Promise<Purchase>;

  abstract refund(providerRef: string, amountMinor: number, idempotencyKey: string): Promise<void>;
}
