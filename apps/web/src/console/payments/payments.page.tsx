import { useParentWithPhone, usePaymentSearch } from '@homebell/client';
import { firstName, type SupportPayment } from '@homebell/domain';
import { Text } from '@mantine/core';
import { mdiReceiptTextOutline } from '@mdi/js';
import { IconTile } from '../../common/parts.tsx';
import { useFormat } from '../parts/use-format.ts';
import { QueueList, QueueRow } from '../queue/queue-list.tsx';
import { QueuePage } from '../queue/queue-page.tsx';
import { QueueSearch, useSearchText } from '../queue/queue-search.tsx';
import { BalanceCard } from './balance-card.tsx';
import { PaymentDetail } from './payment-detail.tsx';
import { lookOfPayment } from './payment-looks.ts';

const ABOUT = {
  icon: mdiReceiptTextOutline,
  title: 'Refunds and balances',
  message:
    "Search by a parent's phone for their payments and balance, or by a receipt number for one payment.",
};

export function PaymentsPage() {
  const q = useSearchText();
  const payments = usePaymentSearch(q);
  const parent = useParentWithPhone(q).data;
  const empty =
    q && !parent ? 'No parent or receipt has that number.' : 'There are no payments yet.';

  return (
    <QueuePage title="Payments" about={ABOUT} detail={(id) => <PaymentDetail id={id} />}>
      <QueueSearch label="Phone or receipt number" />
      {parent && <BalanceCard key={parent.id} parent={parent} />}
      <QueueList query={payments} empty={empty}>
        {(payment) => <PaymentRow payment={payment} />}
      </QueueList>
    </QueuePage>
  );
}

function PaymentRow({ payment }: { payment: SupportPayment }) {
  const format = useFormat();
  const { parent, childName, description, receiptNo, at, amountMinor, refundedMinor } = payment;
  const look = lookOfPayment(payment);
  return (
    <QueueRow
      leading={<IconTile {...look} />}
      title={parent.name}
      subtitle={childName ? `${firstName(childName)} · ${description}` : description}
      footnote={
        <>
          {receiptNo} · {format.when(at)}
          {refundedMinor > 0 && (
            <Text span inherit display="block" fw={700}>
              {look.label}
            </Text>
          )}
        </>
      }
      badge={<b>{format.money(amountMinor)}</b>}
    />
  );
}
