import { randomUUID } from 'node:crypto';
import {
  checkRefund,
  type PaymentMatches,
  type RefundInput,
  type SupportPayment,
  type SupportPaymentDetail,
  type SupportRefund,
  toE164,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, In, IsNull, Not } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { enforce, notFound, refused } from '../../../common/errors/api.error.ts';
import { onlyPage, readPage } from '../../../common/paging/read-page.ts';
import { UserEntity } from '../../accounts/user.entity.ts';
import { Area } from '../../area/area.ts';
import { lockPayment } from '../../payments/lock-payment.ts';
import { PaymentEntity } from '../../payments/payment.entity.ts';
import { presentPayment } from '../../payments/payment.view.ts';
import { readReceiptNumber } from '../../payments/receipt-number.ts';
import { RefundEntity } from '../../payments/refund.entity.ts';
import { Refunds } from '../../payments/refunds.service.ts';
import { AgentActions } from '../agent-actions.service.ts';
import { presentContact } from '../contact.view.ts';
import type { SearchDto } from '../support.dto.ts';

const ALREADY_MADE = {
  code: 'refundAlreadyMade',
  message: 'This refund has already been made, for a different amount. Check the payment.',
};

const REFUNDS_OF_PAYMENT = `
  SELECT refunds.id, amount_minor AS "amountMinor", reason, users.name AS "agentName", note,
    refunds.created_at AS at
  FROM refunds
  LEFT JOIN users ON users.id = refunds.agent_id
  LEFT JOIN agent_actions ON subject_id = refunds.id
  WHERE payment_id = $1
  ORDER BY refunds.created_at`;

const CHILDREN_OF_PAYMENTS = `
  SELECT payments.id AS "paymentId", children.name
  FROM payments
  LEFT JOIN rides ON rides.id = payments.ride_id
  LEFT JOIN packages ON packages.id = payments.package_id
  LEFT JOIN package_series ON package_series.id = packages.series_id
  JOIN children ON children.id = coalesce(rides.child_id, package_series.child_id)
  WHERE payments.id = ANY($1)`;

@Injectable()
export class PaymentDesk {
  constructor(
    private readonly db: DataSource,
    private readonly area: Area,
    private readonly refunds: Refunds,
    private readonly actions: AgentActions,
  ) {}

  /** Newest first. `q` is a parent's phone or a receipt number; without it, all that were paid. */
  async search({ q, ...request }: SearchDto): Promise<PaymentMatches> {
    const parent = q ? await this.parentWithPhone(q) : null;
    const receiptNo = q && readReceiptNumber(q);
    const query = this.db.createQueryBuilder(PaymentEntity, 'payment');
    query.where({ paidAt: Not(IsNull()) });
    if (parent) query.andWhere({ parentId: parent.id });
    else if (receiptNo) query.andWhere({ receiptNo });
    else if (q) return { ...onlyPage([]), parent: null };

    const { items, nextCursor } = await readPage(
      query,
      { by: 'createdAt', direction: 'DESC' },
      request,
    );
    return {
      items: await this.withPeople(items),
      nextCursor,
      parent: parent && presentContact(parent),
    };
  }

  async read(id: string): Promise<SupportPaymentDetail> {
    const [payment] = await this.withPeople(await this.db.manager.findBy(PaymentEntity, { id }));
    if (!payment) throw notFound('payment');
    const refunds = await this.db.query<(Omit<SupportRefund, 'at'> & { at: Date })[]>(
      REFUNDS_OF_PAYMENT,
      [id],
    );
    return {
      ...payment,
      refunds: refunds.map((refund) => ({ ...refund, at: refund.at.toISOString() })),
    };
  }

  /** Two at once take turns on the payment, so the second is judged on what the first left. */
  async refund(agent: Member, paymentId: string, input: RefundInput): Promise<void> {
    const { id = randomUUID(), amountMinor, note } = input;
    await this.db.transaction(async (tx) => {
      const payment = await lockPayment(tx, paymentId);
      const made = await tx.findOneBy(RefundEntity, { id });
      if (made?.paymentId === paymentId && made.amountMinor === amountMinor) return;
      if (made) throw refused(ALREADY_MADE);
      enforce(checkRefund(payment, amountMinor));

      await this.refunds.giveBack(tx, paymentId, {
        id,
        amountMinor,
        reason: 'support',
        agentId: agent.id,
      });
      await this.actions.record(tx, agent, {
        kind: 'refunded',
        subjectId: id,
        aboutUserId: payment.parentId,
        note,
      });
    });
  }

  private async parentWithPhone(typed: string): Promise<UserEntity | null> {
    const phone = toE164(typed, this.area.country);
    return phone ? this.db.manager.findOneBy(UserEntity, { phone, role: 'parent' }) : null;
  }

  private async withPeople(payments: PaymentEntity[]): Promise<SupportPayment[]> {
    const parentIds = payments.map(({ parentId }) => parentId);
    const parents = await this.db.manager.findBy(UserEntity, { id: In(parentIds) });
    const children = await this.db.query<{ paymentId: string; name: string }[]>(
      CHILDREN_OF_PAYMENTS,
      [payments.map(({ id }) => id)],
    );
    return payments.flatMap((payment) => {
      const parent = parents.find(({ id }) => id === payment.parentId);
      const childName = children.find(({ paymentId }) => paymentId === payment.id)?.name ?? null;
      return parent
        ? { ...presentPayment(payment), parent: presentContact(parent), childName }
        : [];
    });
  }
}
