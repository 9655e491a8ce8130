import { Button, type ButtonProps } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../common/index.ts';
import { useDial } from '../sos/use-dial.ts';

export function CallSupport(look: Pick<ButtonProps, 'kind' | 'tone'>) {
  const { t } = useTranslation();
  const { supportPhone } = useArea();
  const dial = useDial();
  return (
    <Button
      {...look}
      icon="headset"
      label={t('driverRide.callSupport')}
      onPress={() => dial(supportPhone)}
    />
  );
}
