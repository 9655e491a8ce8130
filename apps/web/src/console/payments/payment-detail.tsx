import { useParentWithPhone, useSupportPayment } from '@homebell/client';
import { refundableMinor, type RefundReason, type SupportPaymentDetail } from '@homebell/domain';
import { Anchor, Badge } from '@mantine/core';
import { Link } from 'react-router';
import { IconTile } from '../../common/parts.tsx';
import { ActionDialog } from '../parts/action-dialog.tsx';
import { PeopleToCall } from '../parts/contacts.tsx';
import { Card, DetailHeader, Facts } from '../parts/detail.tsx';
import { History } from '../parts/history.tsx';
import { PaymentsLink } from '../parts/person-links.tsx';
import { QueryView } from '../parts/query-view.tsx';
import { useFormat } from '../parts/use-format.ts';
import { useSearchText } from '../queue/queue-search.tsx';
import { BalanceIfErased } from './balance-card.tsx';
import { lookOfPayment } from './payment-looks.ts';
import { RefundForm } from './refund-form.tsx';

const REASONS: Record<RefundReason, string> = {
  cancelled: 'The ride was cancelled',
  noDriver: 'No driver was found',
  unusedRides: "The package's unused rides",
  orderExpired: 'It was paid after the order had ended',
  paidTwice: 'The order was paid twice, so the second payment went back',
  support: 'Given by support',
};

export function PaymentDetail({ id }: { id: string }) {
  return (
    <QueryView query={useSupportPayment(id)}>
      {(payment) => <Receipt payment={payment} />}
    </QueryView>
  );
}

function Receipt({ payment }: { payment: SupportPaymentDetail }) {
  const format = useFormat();
  const listedParent = useParentWithPhone(useSearchText()).data;
  const look = lookOfPayment(payment);
  const leftMinor = refundableMinor(payment);
  const refunds = payment.refunds.map(({ amountMinor, agentName, note, reason, at }) => ({
    title: `${format.money(amountMinor)}, ${agentName ? `by ${agentName}` : 'automatic'}`,
    note: note ?? REASONS[reason],
    at,
  }));
  const rideLink = payment.rideId && (
    <Anchor component={Link} to={`/rides/${payment.rideId}`} fw={700}>
      {payment.description}
    </Anchor>
  );

  return (
    <>
      <DetailHeader
        leading={<IconTile {...look} size={48} />}
        title={payment.receiptNo ?? 'Order'}
        badges={<Badge color={look.tone}>{look.label}</Badge>}
        subtitle={`${format.money(payment.amountMinor)} · ${format.when(payment.at)}`}
      >
        {!listedParent && <PaymentsLink person={payment.parent} />}
        <ActionDialog label="Refund" title="Refund this payment" isOffered={leftMinor > 0} isMain>
          <RefundForm payment={payment} />
        </ActionDialog>
      </DetailHeader>
      <PeopleToCall contacts={[payment.parent]} />
      <Card title="Payment">
        <Facts
          facts={{
            For: rideLink ?? payment.description,
            Child: payment.childName,
            Amount: format.money(payment.amountMinor),
            Refunded: format.money(payment.refundedMinor),
            'Left to refund': format.money(leftMinor),
          }}
        />
      </Card>
      <History title="Refunds" entries={refunds} />
      <BalanceIfErased owner={payment.parent} />
    </>
  );
}
