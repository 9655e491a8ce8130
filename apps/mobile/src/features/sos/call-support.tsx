import { Button, type ButtonProps } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useCallSupport } from './use-dial.ts';

export function CallSupport(look: Pick<ButtonProps, 'kind' | 'tone' | 'grow'>) {
  const { t } = useTranslation();
  const callSupport = useCallSupport();
  return <Button {...look} icon="headset" label={t('sos.callSupport')} onPress={callSupport} />;
}
