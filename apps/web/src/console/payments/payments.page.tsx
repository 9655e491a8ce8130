import { useParentWithPhone, usePaymentSearch } from '@homebell/client';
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
  const format = useFormat();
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
        {(payment) => (
          <QueueRow
            leading={<IconTile {...lookOfPayment(payment)} />}
            title={payment.parent.name}
            subtitle={`${lookOfPayment(payment).label} · ${payment.description}`}
            footnote={`${payment.receiptNo} · ${format.when(payment.at)}`}
            badge={<b>{format.money(payment.amountMinor)}</b>}
          />
        )}
      </QueueList>
    </QueuePage>
  );
}
