import { driversApi } from '@homebell/client';
import { Confirmation, ListRow } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, useSignOut, useUser } from '../../common/index.ts';
import { useSignOutObstacle } from './use-sign-out-obstacle.ts';

export function SignOutRow() {
  const { t } = useTranslation();
  const { role } = useUser();
  const signOut = useSignOut(role === 'driver' ? driversApi.goOffline : undefined);
  const obstacle = useSignOutObstacle();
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
        message={t(`account.signOut.${obstacle ?? role}`)}
        disabled={obstacle !== null}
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
