import { formatPhone } from '@homebell/domain';
import { useToast } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';

/** Opens the dialler, or shows the number on a device that has none. */
export function useDial(): (phone: string) => void {
  const { t } = useTranslation();
  const { call } = useDevice();
  const showToast = useToast();
  return (phone) => {
    call(phone).catch(() => showToast(t('sos.cannotCall', { phone: formatPhone(phone) })));
  };
}

export function useCallSupport(): () => void {
  const { supportPhone } = useArea();
  const dial = useDial();
  return () => dial(supportPhone);
}
