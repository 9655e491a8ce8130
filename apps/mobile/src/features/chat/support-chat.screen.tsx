import { IconButton, StateMessage } from '@homebell/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../common/index.ts';
import { CallSupport } from '../sos/call-support.tsx';
import { useCallSupport } from '../sos/use-dial.ts';
import { Conversation } from './conversation.tsx';

export function SupportChatScreen({ navigation }: ScreenProps<'SupportChat'>) {
  const { t } = useTranslation();
  useEffect(() => navigation.setOptions({ headerRight: () => <CallButton /> }), [navigation]);

  return (
    <Conversation
      rideId={null}
      driverId={null}
      empty={
        <StateMessage
          icon="headset"
          title={t('chat.support.emptyTitle')}
          message={t('chat.support.empty')}
        >
          <CallSupport kind="tinted" />
        </StateMessage>
      }
    />
  );
}

function CallButton() {
  const { t } = useTranslation();
  const callSupport = useCallSupport();
  return (
    <IconButton
      icon="phone-outline"
      ink="action"
      label={t('sos.callSupport')}
      onPress={callSupport}
    />
  );
}
