import { balanceChangeOf } from '@homebell/domain';
import type { EntityManager } from 'typeorm';
import { takeTurn } from '../../infra/database/locks.ts';
import { BalanceEntryEntity } from './balance-entry.entity.ts';

type NewEntry = Pick<BalanceEntryEntity, 'parentId' | 'kind' | 'amountMinor' | 'at'> &
  Partial<Pick<BalanceEntryEntity, 'id' | 'orderId' | 'agentId' | 'confirmAt'>>;

/** Null for a parent who has never had a balance. */
export async function readBalance(tx: EntityManager, parentId: string): Promise<number | null> {
  const order = { serial: 'DESC' } as const;
  const latest = await tx.findOne(BalanceEntryEntity, { where: { parentId }, order });
  return latest?.balanceMinor ?? null;
}

/** The parent's balance, which nobody else can change until `tx` ends. */
export async function lockBalance(tx: EntityManager, parentId: string): Promise<number> {
  await takeTurn(tx, `balance ${parentId}`);
  return (await readBalance(tx, parentId)) ?? 0;
}

export async function addEntry(tx: EntityManager, entry: NewEntry): Promise<BalanceEntryEntity> {
  const balanceMinor = (await lockBalance(tx, entry.parentId)) + balanceChangeOf(entry);
  return tx.save(BalanceEntryEntity, { ...entry, balanceMinor });
}
