import { useChildren, useOwnBalance, usePaymentHistory } from '@homebell/client';
import { firstName, type ListedPayment } from '@homebell/domain';
import {
  Button,
  Card,
  Column,
  Pill,
  Row,
  Screen,
  StateMessage,
  Text,
  type Tone,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { PagedList, useAppNavigation, useFormat } from '../../common/index.ts';

const TONES = {
  created: 'attention',
  failed: 'attention',
  paid: 'done',
  partlyRefunded: 'action',
  refunded: 'neutral',
} satisfies Record<string, Tone>;

export function PaymentsScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'payments.empty' });
  const navigation = useAppNavigation();
  const balanceMinor = useOwnBalance().data?.balanceMinor ?? null;
  const empty = (
    <StateMessage icon="receipt-text-outline" title={t('title')} message={t('message')}>
      <Button label={t('action')} onPress={() => navigation.navigate('PackageSetup')} />
    </StateMessage>
  );

  return (
    <Screen scroll={false}>
      <PagedList
        query={usePaymentHistory()}
        header={balanceMinor === null ? undefined : <BalanceCard balanceMinor={balanceMinor} />}
        empty={empty}
      >
        {(payment) => <PaymentCard payment={payment} />}
      </PagedList>
    </Screen>
  );
}

function BalanceCard({ balanceMinor }: { balanceMinor: number }) {
  const { t } = useTranslation('translation', { keyPrefix: 'payments.balance' });
  const { money } = useFormat();
  const navigation = useAppNavigation();

  return (
    <Card>
      <Column accessible gap="none">
        <Text variant="label" ink="quiet">
          {t('title')}
        </Text>
        <Text variant="display">{money(balanceMinor)}</Text>
        <Text variant="caption" ink="quiet">
          {t('about')}
        </Text>
      </Column>
      <Button kind="tinted" label={t('topUp')} onPress={() => navigation.navigate('SupportChat')} />
    </Card>
  );
}

function PaymentCard({ payment }: { payment: ListedPayment }) {
  const { t } = useTranslation();
  const { money, dayAndTime } = useFormat();
  const navigation = useAppNavigation();
  const { id, receiptNo, refundedMinor } = payment;
  const child = useChildren().data?.find((each) => each.id === payment.childId);
  const status = payment.status === 'paid' && refundedMinor > 0 ? 'partlyRefunded' : payment.status;

  const open = () =>
    receiptNo
      ? navigation.navigate('Receipt', { paymentId: id })
      : navigation.navigate('Payment', { orderId: id });

  return (
    <Card onPress={open}>
      <Column gap="sm">
        <Row align="flex-start">
          <Text variant="strong" grow>
            {payment.description}
          </Text>
          <Text variant="strong">{money(payment.amountMinor)}</Text>
        </Row>
        <Row gap="sm">
          <Text variant="caption" ink="quiet" grow>
            {child && `${firstName(child.name)} · `}
            {dayAndTime(payment.at)}
          </Text>
          <Pill
            tone={TONES[status]}
            label={t(`payments.statuses.${status}`, { amount: money(refundedMinor) })}
          />
        </Row>
      </Column>
    </Card>
  );
}
