import { useIssueRefund } from '@homebell/client';
import {
  checkRefund,
  readAmount,
  refundableMinor,
  type SupportPayment,
  TEXT_RULES,
} from '@homebell/domain';
import { Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { ActionForm } from '../parts/action-dialog.tsx';
import { NOT_AN_AMOUNT, obeying } from '../parts/field-rules.ts';
import { useFormat } from '../parts/use-format.ts';

/** Its id lasts as long as the form, so trying again after a lost answer refunds once. */
export function RefundForm({ payment }: { payment: SupportPayment }) {
  const format = useFormat();
  const refund = useIssueRefund(payment.id);
  const left = format.money(refundableMinor(payment));
  const amountIn = (typed: string) => readAmount(typed, payment.currency) ?? 0;

  const form = useForm({
    initialValues: { id: crypto.randomUUID(), amount: left, note: '' },
    validate: {
      amount: (typed) =>
        amountIn(typed) ? checkRefund(payment, amountIn(typed))?.message : NOT_AN_AMOUNT,
      note: obeying(TEXT_RULES.reason),
    },
  });
  const amountMinor = amountIn(form.values.amount);

  return (
    <ActionForm
      form={form}
      effect={`Up to ${left} can go back to ${payment.parent.name}, the way they paid. It comes on top of the automatic refunds for cancelled and unused rides, and can't be undone.`}
      submitLabel={amountMinor ? `Refund ${format.money(amountMinor)}` : 'Refund'}
      onSubmit={({ id, note }) => refund.mutateAsync({ id, note, amountMinor })}
    >
      <TextInput
        label="Amount"
        inputMode="decimal"
        data-autofocus
        {...form.getInputProps('amount')}
      />
      <Textarea label="Why?" minRows={2} {...form.getInputProps('note')} />
    </ActionForm>
  );
}
