import { useOwnBalance } from '@homebell/client';
import { erasureTime, type Instant } from '@homebell/domain';
import { Banner, Button, Screen, StateMessage } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, useAppNavigation, useFormat, useUser } from '../../common/index.ts';
import { useDeadline } from '../../common/time/use-deadline.ts';

interface PendingDeletionProps {
  requestedAt: Instant;
  withdrawal: { isPending: boolean; error: unknown };
  onKeep: () => void;
}

export function PendingDeletion({ requestedAt, withdrawal, onKeep }: PendingDeletionProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'deleteAccount' });
  const { role } = useUser();
  const deadline = useDeadline(erasureTime(requestedAt));
  const footer = (
    <>
      <Problem error={withdrawal.error} onRetry={onKeep} />
      <Button label={t('keep')} busy={withdrawal.isPending} onPress={onKeep} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StateMessage
        icon="account-clock-outline"
        tone="attention"
        title={t('pending.title')}
        message={t('pending.message', { deadline })}
      />
      {role === 'parent' && <LeftoverBalance />}
    </Screen>
  );
}

function LeftoverBalance() {
  const { t } = useTranslation('translation', { keyPrefix: 'deleteAccount' });
  const { money } = useFormat();
  const navigation = useAppNavigation();
  const balanceMinor = useOwnBalance().data?.balanceMinor;
  if (!balanceMinor) return null;

  return (
    <Banner
      tone="action"
      icon="wallet-outline"
      title={t('payOut', { amount: money(balanceMinor) })}
      message={t('payOutDetail')}
    >
      <Button kind="tinted" label={t('chat')} onPress={() => navigation.navigate('SupportChat')} />
    </Banner>
  );
}
