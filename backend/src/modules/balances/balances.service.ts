import { randomUUID } from 'node:crypto';
import {
  type Balance,
  balanceChangeOf,
  type BalanceEntry,
  formatMoney,
  MAX_BALANCE_MINOR,
  type TransferInput,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { notFound, refused } from '../../common/errors/api.error.ts';
import { Config } from '../../config/config.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { Notifier } from '../notifications/notifier.service.ts';
import { BalanceEntryEntity } from './balance-entry.entity.ts';
import { addEntry, lockBalance } from './ledger.ts';

const ENTRIES_SHOWN = 20;

const ALREADY_RECORDED = {
  code: 'transferAlreadyRecorded',
  message: 'This transfer has already been recorded, with other details. Check the balance.',
};

function presentEntry({ id, kind, amountMinor, agent, at }: BalanceEntryEntity): BalanceEntry {
  return { id, kind, amountMinor, agentName: agent?.name ?? null, at: at.toISOString() };
}

/** What an agent does with a parent's balance. */
@Injectable()
export class Balances {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly events: EventBus,
    private readonly notifier: Notifier,
  ) {}

  async read(parentId: string): Promise<Balance> {
    await this.requireParent(parentId);
    const entries = await this.db
      .createQueryBuilder(BalanceEntryEntity, 'entry')
      .leftJoinAndSelect('entry.agent', 'agent')
      .where({ parentId })
      .orderBy('entry.serial', 'DESC')
      .limit(ENTRIES_SHOWN)
      .getMany();
    return { balanceMinor: entries[0]?.balanceMinor ?? 0, entries: entries.map(presentEntry) };
  }

  /** Records money that has changed hands outside Homebell. */
  async record(agentId: string, parentId: string, transfer: TransferInput): Promise<void> {
    const { id = randomUUID(), kind, amountMinor } = transfer;
    await this.requireParent(parentId);
    await this.db.transaction(async (tx) => {
      const balanceMinor = (await lockBalance(tx, parentId)) + balanceChangeOf(transfer);
      if (await tx.existsBy(BalanceEntryEntity, { id, parentId, kind, amountMinor })) return;
      if (await tx.existsBy(BalanceEntryEntity, { id })) throw refused(ALREADY_RECORDED);
      if (balanceMinor < 0 || balanceMinor > MAX_BALANCE_MINOR) {
        const message = `A balance can't be ${this.inWords(balanceMinor)}. Check the amount.`;
        throw refused({ code: 'impossibleBalance', message });
      }

      await addEntry(tx, { id, parentId, agentId, kind, amountMinor, at: this.clock.now() });
      await this.events.refreshQueue(tx, 'payments');
      await this.notifier.notify(tx, {
        userId: parentId,
        kind: 'balance',
        title: `${this.inWords(amountMinor)} ${kind === 'topUp' ? 'received' : 'paid back'}`,
        body: `Your Homebell balance is now ${this.inWords(balanceMinor)}.`,
      });
    });
  }

  private async requireParent(id: string): Promise<void> {
    const exists = await this.db.manager.existsBy(UserEntity, { id, role: 'parent' });
    if (!exists) throw notFound('parent');
  }

  private inWords(amountMinor: number): string {
    return formatMoney(amountMinor, this.config.currency);
  }
}
