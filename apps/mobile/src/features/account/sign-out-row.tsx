import { driversApi } from '@homebell/client';
import { Confirmation, ListRow } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, useSignOut, useUser } from '../../common/index.ts';
import { useIsOnRide } from '../streaming/ping-outbox.ts';

export function SignOutRow() {
  const { t } = useTranslation();
  const { role } = useUser();
  const signOut = useSignOut(role === 'driver' ? driversApi.goOffline : undefined);
  const isOnRide = useIsOnRide();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('account.signOut.action')}
        onPress={() => setIsAsking(true)}
      />
      <Confirmation
        visible={isAsking}
        title={t('account.signOut.title')}
        message={t(`account.signOut.${isOnRide ? 'onRide' : role}`)}
        disabled={isOnRide}
        confirmLabel={t('account.signOut.action')}
        cancelLabel={t('account.signOut.stay')}
        busy={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsAsking(false)}
        onHidden={signOut.reset}
      >
        <Problem error={signOut.error} onRetry={signOut.mutate} />
      </Confirmation>
    </>
  );
}
