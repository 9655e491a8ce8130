import { receiptsApi, useReceipt } from '@homebell/client';
import { formatMoney, type Receipt, type ReceiptLine } from '@homebell/domain';
import {
  BellMark,
  Button,
  Card,
  Column,
  FactRow,
  Line,
  Row,
  Screen,
  Section,
  Text,
} from '@homebell/ui';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Problem, QueryScreen, type ScreenProps } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'payments.receipt' });
  const { paymentId } = route.params;
  const query = useReceipt(paymentId);

  return (
    <QueryScreen query={query}>
      {(receipt) => (
        <Screen
          footer={<SharePdf paymentId={paymentId} receiptNo={receipt.receiptNo} />}
          onRefresh={query.refetch}
        >
          <Slip receipt={receipt} />
          {receipt.lateFees.length > 0 && (
            <Section title={t('lateFees')} note={t('aboutFees')}>
              <Card>
                <Amounts lines={receipt.lateFees} currency={receipt.currency} />
              </Card>
            </Section>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function Slip({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation('translation', { keyPrefix: 'payments.receipt' });
  const { receiptNo, facts, lines, totalMinor, currency } = receipt;

  return (
    <Card>
      <Row>
        <BellMark size={44} />
        <Column gap="none" grow>
          <Text variant="strong">{t('from')}</Text>
          <Text variant="caption" ink="quiet" selectable>
            {receiptNo}
          </Text>
        </Column>
      </Row>
      <Line />
      {facts.map(({ label, value }, index) => (
        <Column key={index} accessible gap="none">
          <Text variant="caption" ink="quiet">
            {label}
          </Text>
          <Text>{value}</Text>
        </Column>
      ))}
      <Line />
      <Amounts lines={lines} currency={currency} />
      <Line />
      <FactRow total label={t('total')} value={formatMoney(totalMinor, currency)} />
    </Card>
  );
}

function Amounts({ lines, currency }: { lines: ReceiptLine[]; currency: string }) {
  return lines.map(({ label, detail, amountMinor }, index) => (
    <Row key={index} accessible align="flex-start">
      <Column gap="none" grow>
        <Text>{label}</Text>
        <Text variant="caption" ink="quiet">
          {detail}
        </Text>
      </Column>
      <Text variant="strong" ink={amountMinor < 0 ? 'done' : 'plain'}>
        {formatMoney(amountMinor, currency)}
      </Text>
    </Row>
  ));
}

function SharePdf({ paymentId, receiptNo }: { paymentId: string; receiptNo: string }) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const pdf = { path: receiptsApi.pdfPath(paymentId), fileName: `${receiptNo}.pdf` };
  const sharing = useMutation({ mutationFn: () => share.pdf(pdf) });

  return (
    <>
      <Problem error={sharing.error} onRetry={sharing.mutate} />
      <Button
        icon="share-variant-outline"
        label={t('payments.receipt.share')}
        busy={sharing.isPending}
        onPress={sharing.mutate}
      />
    </>
  );
}
