import { useDeletionPreview, useRequestDeletion, useWithdrawDeletion } from '@homebell/client';
import { DELETION_GRACE_DAYS } from '@homebell/domain';
import { Button, Confirmation, Screen, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, QueryScreen, useAppNavigation, useUser } from '../../common/index.ts';
import { StrandedChildWarning } from '../../common/rides/cancellation-cost.tsx';
import { Consequences } from './consequences.tsx';
import { PendingDeletion } from './pending-deletion.tsx';

export function DeleteAccountScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'deleteAccount' });
  const toast = useToast();
  const navigation = useAppNavigation();
  const { deletionRequestedAt } = useUser();
  const preview = useDeletionPreview();
  // Success unmounts `PendingDeletion`, so a write held there would never call back.
  const withdrawal = useWithdrawDeletion();
  const [isAsking, setAsking] = useState(false);

  function keep() {
    const onSuccess = () => {
      toast(t('pending.kept'));
      navigation.goBack();
    };
    withdrawal.mutate(undefined, { onSuccess });
  }

  return (
    <>
      {deletionRequestedAt ? (
        <PendingDeletion requestedAt={deletionRequestedAt} withdrawal={withdrawal} onKeep={keep} />
      ) : (
        <QueryScreen query={preview}>
          {(data) => (
            <Screen
              footer={
                <Button
                  kind="tinted"
                  tone="attention"
                  label={t('action')}
                  onPress={() => setAsking(true)}
                />
              }
            >
              <Consequences preview={data} />
            </Screen>
          )}
        </QueryScreen>
      )}
      <LastQuestion
        visible={isAsking && !deletionRequestedAt}
        preview={preview}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

interface LastQuestionProps {
  visible: boolean;
  preview: ReturnType<typeof useDeletionPreview>;
  onClose: () => void;
}

function LastQuestion({ visible, preview, onClose }: LastQuestionProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'deleteAccount' });
  const request = useRequestDeletion();

  function forget() {
    request.reset();
    onClose();
  }

  return (
    <Confirmation
      visible={visible}
      title={t('confirm.title')}
      message={t('confirm.message', { days: DELETION_GRACE_DAYS })}
      confirmLabel={t('confirm.action')}
      cancelLabel={t('keep')}
      busy={request.isPending}
      disabled={!preview.isSuccess}
      onConfirm={request.mutate}
      onClose={onClose}
      onHidden={forget}
    >
      {preview.data?.strandsChild && <StrandedChildWarning />}
      {preview.isError ? (
        <Problem error={preview.error} onRetry={() => void preview.refetch()} />
      ) : (
        <Problem error={request.error} onRetry={request.mutate} />
      )}
    </Confirmation>
  );
}
