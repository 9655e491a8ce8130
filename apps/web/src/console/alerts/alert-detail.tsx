import { useCloseAlert, useRideAlert, useSupportRide } from '@homebell/client';
import { type AlertClosure, checkAlertClosure, type RideAlert, TEXT_RULES } from '@homebell/domain';
import { Badge, Checkbox, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { Banner, IconTile } from '../../common/parts.tsx';
import { ActionDialog, ActionForm } from '../parts/action-dialog.tsx';
import { DetailHeader } from '../parts/detail.tsx';
import { obeying } from '../parts/field-rules.ts';
import { QueryView } from '../parts/query-view.tsx';
import { useFormat } from '../parts/use-format.ts';
import { RidePanel } from '../rides/ride-panel.tsx';
import { ALERT_KINDS, ALERT_LOOKS } from './alert-looks.ts';

export function AlertDetail({ id }: { id: string }) {
  return (
    <QueryView query={useRideAlert(id)}>
      {(alert) => (
        <>
          <AlertHeader alert={alert} />
          {alert.ride && <AlertedRide id={alert.rideId} />}
        </>
      )}
    </QueryView>
  );
}

function AlertedRide({ id }: { id: string }) {
  return <QueryView query={useSupportRide(id)}>{(ride) => <RidePanel ride={ride} />}</QueryView>;
}

function AlertHeader({ alert }: { alert: RideAlert }) {
  const format = useFormat();
  const { title, icon, advice } = ALERT_KINDS[alert.kind];
  const { tone } = ALERT_LOOKS[alert.status];
  const ending = alert.agentId ? 'Closed' : 'Cleared by itself';

  return (
    <>
      <DetailHeader
        leading={<IconTile icon={icon} tone={tone} size={48} />}
        title={title}
        badges={
          alert.closedAt && <Badge color={tone}>{`${ending} ${format.ago(alert.closedAt)}`}</Badge>
        }
        subtitle={`Raised ${format.when(alert.raisedAt)}`}
      >
        <ActionDialog
          label="Close alert"
          title="Close this alert"
          isOffered={!alert.closedAt}
          isMain
        >
          <ClosureForm alert={alert} />
        </ActionDialog>
      </DetailHeader>
      {!alert.closedAt && <Banner tone={tone}>{advice}</Banner>}
    </>
  );
}

function ClosureForm({ alert }: { alert: RideAlert }) {
  const close = useCloseAlert(alert.id);
  const form = useForm<AlertClosure>({
    initialValues: { note: '', reachedParent: false },
    validate: {
      note: obeying(TEXT_RULES.reason),
      reachedParent: (reached) => checkAlertClosure(alert.kind, reached)?.message,
    },
  });
  return (
    <ActionForm
      form={form}
      effect="It leaves the queue for every agent. The ride itself doesn't change."
      submitLabel="Close this alert"
      onSubmit={close.mutateAsync}
    >
      <Textarea
        label="What did you find out?"
        minRows={3}
        data-autofocus
        {...form.getInputProps('note')}
      />
      <Checkbox
        size="md"
        radius="sm"
        color="var(--action)"
        iconColor="var(--on-strong)"
        label="I have spoken to the parent"
        {...form.getInputProps('reachedParent', { type: 'checkbox' })}
      />
    </ActionForm>
  );
}
