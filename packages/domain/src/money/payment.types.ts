import type { Instant } from '../time/local-time.ts';

export const ORDER_LIFE_MINUTES = 15;

export type PaymentStatus = 'created' | 'paid' | 'failed' | 'refunded';

/** An order is a payment that isn't paid yet, and `orderId` is its id. */
export interface Payment {
  id: string;
  parentId: string;
  packageId: string | null;
  rideId: string | null;
  /** What was bought, with no personal details. */
  description: string;
  amountMinor: number;
  refundedMinor: number;
  currency: string;
  providerRef: string | null;
  /** `refunded` once all of it has been. */
  status: PaymentStatus;
  declineReason: string | null;
  receiptNo: string | null;
  at: Instant;
  /** When the order is discarded if still unpaid. */
  expiresAt: Instant;
}

export interface ListedPayment extends Payment {
  /** Whose ride or package it bought. Null once that child is deleted. */
  childId: string | null;
}

export type RefundReason =
  'cancelled' | 'noDriver' | 'unusedRides' | 'orderExpired' | 'paidTwice' | 'support';

export interface PaymentConfirmation {
  orderId: string;
  providerRef: string;
}

export interface BillingQuote {
  amountMinor: number;
  currency: string;
}

export interface Purchase {
  status: 'paid' | 'failed';
  providerRef: string;
}

/** How the phone pays for an order. */
export interface Billing {
  quote(orderId: string): Promise<BillingQuote>;
  purchase(orderId: string): Promise<Purchase>;
}
