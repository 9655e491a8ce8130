import { useApproveDriver, useRejectDriver, useSuspendDriver } from '@homebell/client';
import {
  checkApproval,
  checkVerdict,
  isLocalDate,
  type SupportDriver,
  type Verdict,
} from '@homebell/domain';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { ActionDialog, ActionForm, NoteForm } from '../parts/action-dialog.tsx';
import { useFormat } from '../parts/use-format.ts';

const REASON_LABEL = 'Why? The driver will read this';

interface VerdictProps {
  driver: SupportDriver;
  /** Of the documents that the agent has checked. */
  version: string;
}

export function Verdicts({ driver, version }: VerdictProps) {
  const reject = useRejectDriver(driver.id);
  const suspend = useSuspendDriver(driver.id);
  const canBe = (verdict: Verdict) => !checkVerdict(driver.verificationStatus, verdict);

  return (
    <>
      <ActionDialog label="Suspend" title="Suspend this driver" isOffered={canBe('suspended')}>
        <NoteForm
          effect="They go offline and their rides go to other drivers. A ride with a child in the car is finished first."
          noteLabel={REASON_LABEL}
          submitLabel="Suspend driver"
          onSubmit={suspend.mutateAsync}
        />
      </ActionDialog>
      <ActionDialog label="Reject" title="Reject these documents" isOffered={canBe('rejected')}>
        <NoteForm
          effect="Say what to put right. The driver can then send them again."
          noteLabel={REASON_LABEL}
          submitLabel="Reject documents"
          onSubmit={({ note }) => reject.mutateAsync({ note, version })}
        />
      </ActionDialog>
      <ActionDialog
        label="Approve"
        title="Approve this driver"
        isOffered={canBe('approved')}
        isMain
      >
        <ApprovalForm driver={driver} version={version} />
      </ActionDialog>
    </>
  );
}

function ApprovalForm({ driver, version }: VerdictProps) {
  const { today } = useFormat();
  const approve = useApproveDriver(driver.id);
  const form = useForm({
    initialValues: { backgroundCheckDate: '' },
    validate: {
      backgroundCheckDate: (date) =>
        isLocalDate(date)
          ? checkApproval({ ...driver, backgroundCheckDate: date }, today)?.message
          : 'Enter the date on the certificate.',
    },
  });
  return (
    <ActionForm
      form={form}
      effect={`${driver.name} will be able to go online and drive children straight away.`}
      submitLabel="Approve driver"
      onSubmit={(values) => approve.mutateAsync({ ...values, version })}
    >
      <TextInput
        label="Date of the background check"
        type="date"
        max={today}
        data-autofocus
        {...form.getInputProps('backgroundCheckDate')}
      />
    </ActionForm>
  );
}
