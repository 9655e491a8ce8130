import type { Ride } from '@homebell/domain';
import { isBefore } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useFormat, useNow } from '../../common/index.ts';

/** Words when the driver must start a ride that they have accepted. */
export function useSettingOff({ startBy }: Ride) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide.guide' });
  const { time } = useFormat();
  const now = useNow();
  return startBy && isBefore(now, startBy)
    ? ({ label: t('setOffBy', { time: time(startBy) }), tone: 'action' } as const)
    : ({ label: t('setOffNow'), tone: 'attention' } as const);
}
