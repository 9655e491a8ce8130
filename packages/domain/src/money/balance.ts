import type { Repeatable } from '../api/api.types.ts';
import type { Instant } from '../time/local-time.ts';

export const MAX_BALANCE_MINOR = 1_000_000_000;

/** Money received from a parent, and money paid back to one. */
export const TRANSFER_KINDS = ['topUp', 'payOut'] as const;

export interface TransferInput extends Repeatable {
  kind: (typeof TRANSFER_KINDS)[number];
  amountMinor: number;
}

export interface BalanceEntry {
  id: string;
  kind: TransferInput['kind'] | 'purchase' | 'decline' | 'refund';
  amountMinor: number;
  agentName: string | null;
  at: Instant;
}

/** A parent's prepaid balance, with its latest entries first. */
export interface Balance {
  balanceMinor: number;
  entries: BalanceEntry[];
}

export interface OwnBalance {
  /** Null for a parent who has never had a balance. */
  balanceMinor: number | null;
}

const DIRECTIONS = { topUp: 1, refund: 1, purchase: -1, payOut: -1, decline: 0 };

export function balanceChangeOf(entry: Pick<BalanceEntry, 'kind' | 'amountMinor'>): number {
  return DIRECTIONS[entry.kind] * entry.amountMinor;
}
