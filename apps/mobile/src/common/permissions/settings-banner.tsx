import { Banner, Button } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.context.tsx';

/** Says that a permission was refused, and leads to the phone's Settings, where it can be given. */
export function SettingsBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  return (
    <Banner message={message}>
      <Button
        kind="tinted"
        tone="attention"
        label={t('common.openSettings')}
        onPress={() => void openSettings()}
      />
    </Banner>
  );
}
