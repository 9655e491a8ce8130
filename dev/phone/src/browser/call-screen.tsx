import { formatPhone } from '@homebell/domain';
import { createPrompt, type PromptProps } from '@homebell/mobile/device/prompt.tsx';
import { Button, Screen, StateMessage } from '@homebell/ui';
import { Modal } from 'react-native';

function Calling({ request: phone, answer }: PromptProps<string>) {
  const hangUp = () => answer(null);
  return (
    <Modal onRequestClose={hangUp}>
      <Screen
        footer={<Button tone="danger" icon="phone-hangup" label="End call" onPress={hangUp} />}
      >
        <StateMessage
          icon="phone-in-talk"
          tone="done"
          title={`Calling ${formatPhone(phone)}`}
          message="This stands in for the phone's call screen. No call is made."
        />
      </Screen>
    </Modal>
  );
}

const [showCall, CallScreen] = createPrompt(Calling);
export { CallScreen };

/** Like a phone's, it returns once the call has started. */
export function call(phone: string): Promise<void> {
  void showCall(phone);
  return Promise.resolve();
}
