import { Button, StateMessage } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useCallSupport } from '../sos/use-dial.ts';
import { Conversation } from './conversation.tsx';

export function SupportChatScreen() {
  const { t } = useTranslation();
  const callSupport = useCallSupport();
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
          <Button kind="tinted" icon="phone" label={t('chat.support.call')} onPress={callSupport} />
        </StateMessage>
      }
    />
  );
}
