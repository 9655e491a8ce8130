import { useBalance, useRecordTransfer } from '@homebell/client';
import { type BalanceEntry, type Contact, readAmount, type TransferInput } from '@homebell/domain';
import { Anchor, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { ActionDialog, ActionForm } from '../parts/action-dialog.tsx';
import { Card } from '../parts/detail.tsx';
import { NOT_AN_AMOUNT } from '../parts/field-rules.ts';
import { Happenings } from '../parts/history.tsx';
import { QueryView } from '../parts/query-view.tsx';
import { useFormat } from '../parts/use-format.ts';

const ENTRY_KINDS: Record<BalanceEntry['kind'], string> = {
  topUp: 'received',
  payOut: 'paid out',
  purchase: 'spent',
  decline: 'declined',
  refund: 'refunded',
};

export function BalanceCard({ parent }: { parent: Contact }) {
  const format = useFormat();
  return (
    <Card title={`${parent.name}'s balance`}>
      <QueryView query={useBalance(parent.id)}>
        {({ balanceMinor, entries }) => (
          <Stack>
            <Group justify="space-between" align="baseline">
              <Text fz={28} fw={800} lh={1}>
                {format.money(balanceMinor)}
              </Text>
              {entries.length > 0 && <Statement entries={entries} />}
            </Group>
            <Group gap="sm" grow preventGrowOverflow={false}>
              <ActionDialog label="Money received" title="Record money received">
                <TransferForm parent={parent} kind="topUp" />
              </ActionDialog>
              <ActionDialog
                label="Paid out"
                title="Record money paid out"
                isOffered={balanceMinor > 0}
              >
                <TransferForm parent={parent} kind="payOut" />
              </ActionDialog>
            </Group>
          </Stack>
        )}
      </QueryView>
    </Card>
  );
}

/** An erased parent has no phone to search by, and may still be owed their balance. */
export function BalanceIfErased({ owner }: { owner: Contact }) {
  return owner.role === 'parent' && !owner.phone && <BalanceCard parent={owner} />;
}

function Statement({ entries }: { entries: BalanceEntry[] }) {
  const format = useFormat();
  const [isOpen, { open, close }] = useDisclosure();
  const lines = entries.map(({ kind, amountMinor, agentName, at }) => ({
    title: `${format.money(amountMinor)} ${ENTRY_KINDS[kind]}`,
    note: agentName && `Recorded by ${agentName}`,
    at,
  }));
  return (
    <>
      <Anchor component="button" size="sm" fw={700} onClick={open}>
        Statement
      </Anchor>
      <Modal opened={isOpen} onClose={close} title="Latest entries">
        <Happenings entries={lines} />
      </Modal>
    </>
  );
}

function TransferForm({ parent, kind }: { parent: Contact; kind: TransferInput['kind'] }) {
  const format = useFormat();
  const record = useRecordTransfer();
  const amountIn = (typed: string) => readAmount(typed, format.currency) ?? 0;
  const form = useForm({
    initialValues: { id: crypto.randomUUID(), amount: '' },
    validate: { amount: (typed) => (amountIn(typed) ? null : NOT_AN_AMOUNT) },
  });
  const amountMinor = amountIn(form.values.amount);
  const effects = {
    topUp: `Do this once the money has reached Homebell. ${parent.name} can spend it straight away.`,
    payOut: `Do this when you send money back to ${parent.name}. It comes off their balance.`,
  };

  return (
    <ActionForm
      form={form}
      effect={effects[kind]}
      submitLabel={amountMinor ? `Record ${format.money(amountMinor)}` : 'Record'}
      onSubmit={({ id }) => record.mutateAsync({ id, parentId: parent.id, kind, amountMinor })}
    >
      <TextInput
        label="Amount"
        inputMode="decimal"
        data-autofocus
        {...form.getInputProps('amount')}
      />
    </ActionForm>
  );
}
