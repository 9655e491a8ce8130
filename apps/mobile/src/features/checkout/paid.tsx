import type { Payment } from '@homebell/domain';
import {
  Button,
  type ButtonProps,
  Card,
  Column,
  FactRow,
  Line,
  Screen,
  StateMessage,
  Text,
} from '@homebell/ui';
import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation, useFormat } from '../../common/index.ts';

export interface PaidProps {
  payment: Payment;
  /** What the payment has set going. */
  outcome: string | undefined;
  next: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Going back from a receipt must not return to the form that was just paid for. */
function useCloseOrderForms() {
  const navigation = useAppNavigation();
  useEffect(() => {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ name }) => name !== 'PackageSetup' && name !== 'QuickRide',
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [navigation]);
}

export function Paid({ payment, outcome, next }: PaidProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'checkout.paid' });
  const format = useFormat();
  const navigation = useAppNavigation();
  useCloseOrderForms();

  return (
    <Screen footer={<Button {...next} />}>
      <Column justify="center" style={styles.middle}>
        <View>
          <StateMessage icon="check-bold" tone="done" title={t('title')} message={outcome} />
        </View>
        <Card>
          <Text variant="strong">{payment.description}</Text>
          <FactRow label={t('number')} value={payment.receiptNo ?? ''} />
          <FactRow label={t('at')} value={format.dayAndTime(payment.at)} />
          <Line />
          <FactRow total label={t('total')} value={format.money(payment.amountMinor)} />
        </Card>
        <Button
          kind="text"
          icon="receipt-text-outline"
          label={t('receipt')}
          onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1 },
});
