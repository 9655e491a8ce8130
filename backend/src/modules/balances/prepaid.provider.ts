import { formatMoney, formatPhone, type Purchase } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { addSeconds } from 'date-fns';
import { DataSource } from 'typeorm';
import { Config } from '../../config/config.ts';
import { Clock } from '../../infra/clock/clock.ts';
import type {
  Charge,
  PaymentProvider,
  RenewalCharge,
} from '../../infra/payments/payment.provider.ts';
import { BalanceEntryEntity } from './balance-entry.entity.ts';
import { addEntry, lockBalance } from './ledger.ts';

const PHONE_CONFIRMS_WITHIN_SECONDS = 30;

type Order = Pick<RenewalCharge, 'orderId' | 'parentId' | 'amountMinor'>;

function toPurchase({ id, kind }: BalanceEntryEntity): Purchase {
  return { providerRef: id, status: kind === 'purchase' ? 'paid' : 'failed' };
}

/** Pays for orders from the balance that a parent has paid in. */
@Injectable()
export class PrepaidProvider implements PaymentProvider {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
  ) {}

  /** An order draws on the balance once, however often it is bought. */
  async purchase({ orderId, parentId, amountMinor }: Order): Promise<Purchase> {
    const at = this.clock.now();
    const attempt = { orderId, parentId, amountMinor, at };
    const entry = await this.db.transaction(async (tx) => {
      const balanceMinor = await lockBalance(tx, parentId);
      const earlier = await tx.findOneBy(BalanceEntryEntity, { orderId, kind: 'purchase' });
      if (earlier) return earlier;
      if (balanceMinor < amountMinor) return addEntry(tx, { ...attempt, kind: 'decline' });

      const confirmAt = addSeconds(at, PHONE_CONFIRMS_WITHIN_SECONDS);
      return addEntry(tx, { ...attempt, kind: 'purchase', confirmAt });
    });
    return toPurchase(entry);
  }

  chargeRenewal(renewal: RenewalCharge): Promise<Purchase> {
    return this.purchase(renewal);
  }

  async findCharge(id: string): Promise<Charge | null> {
    const entry = isUUID(id) ? await this.db.manager.findOneBy(BalanceEntryEntity, { id }) : null;
    if (!entry?.orderId) return null;
    return {
      ...toPurchase(entry),
      orderId: entry.orderId,
      amountMinor: entry.amountMinor,
      currency: this.config.currency,
      declineReason: entry.kind === 'decline' ? this.describeShortfall(entry) : null,
    };
  }

  /** The refund's id becomes the entry's, which makes a repeat harmless. */
  async refund(providerRef: string, amountMinor: number, id: string): Promise<void> {
    await this.db.transaction(async (tx) => {
      const { parentId } = await tx.findOneByOrFail(BalanceEntryEntity, { id: providerRef });
      await lockBalance(tx, parentId);
      if (await tx.existsBy(BalanceEntryEntity, { id })) return;
      await addEntry(tx, { id, parentId, kind: 'refund', amountMinor, at: this.clock.now() });
    });
  }

  private describeShortfall({ amountMinor, balanceMinor }: BalanceEntryEntity): string {
    const missing = formatMoney(amountMinor - balanceMinor, this.config.currency);
    const support = formatPhone(this.config.supportPhone);
    return `Your Homebell balance is ${missing} short. To top it up, message support or call ${support}.`;
  }
}
