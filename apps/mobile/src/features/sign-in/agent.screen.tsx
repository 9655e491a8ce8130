import { Button, Screen, StateMessage } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, useSignOut } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';

/** An agent's number signs in like any other, but the app has nothing for that role. */
export function AgentScreen() {
  const { t } = useTranslation();
  const address = `${useDevice().serverUrl}/console`;
  const signOut = useSignOut();
  return (
    <Screen>
      <StateMessage
        icon="headset"
        title={t('signIn.agent.title')}
        message={t('signIn.agent.message', { address })}
      >
        <Problem error={signOut.error} />
        <Button
          label={t('signIn.role.otherNumber')}
          busy={signOut.isPending}
          onPress={signOut.mutate}
        />
      </StateMessage>
    </Screen>
  );
}
