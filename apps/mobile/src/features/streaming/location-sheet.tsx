import { Banner, BottomSheet, Button, ListRow, SheetRows } from '@homebell/ui';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Problem } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import { useLocationPermission } from './use-location-permission.ts';

interface LocationSheetProps {
  visible: boolean;
  onClose: () => void;
  /** Once the permission is there, whether from the prompt or from Settings. */
  onAllowed?: () => void;
}

/** Explains the permission before the system asks, and leads to Settings after a refusal. */
export function LocationSheet({ visible, onClose, onAllowed }: LocationSheetProps) {
  const { t } = useTranslation();
  const { location, openSettings } = useDevice();
  const { permission, isMissing, checkAgain } = useLocationPermission();
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  const choices = t(`streaming.choices.${system}`, { returnObjects: true });

  const asking = useMutation({
    async mutationFn() {
      if ((await location.request('whileUsing')) === 'granted') await location.request('always');
      await checkAgain();
    },
  });
  const isRefused = permission === 'denied' || (isMissing && asking.isSuccess);

  const finish = useEffectEvent(() => {
    onClose();
    onAllowed?.();
  });
  useEffect(() => {
    if (visible && permission === 'granted') finish();
  }, [visible, permission]);

  const footer = isRefused ? (
    <>
      <Banner message={t('streaming.ask.refused', choices)} />
      <Button label={t('common.openSettings')} onPress={() => void openSettings()} />
    </>
  ) : (
    <>
      <Problem error={asking.error} />
      <Banner tone="action" message={t('streaming.ask.next', choices)} />
      <Button label={t('common.continue')} busy={asking.isPending} onPress={asking.mutate} />
    </>
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('streaming.ask.title')}
      onClose={onClose}
      footer={footer}
    >
      <SheetRows>
        <ListRow
          icon="cellphone-lock"
          tone="live"
          title={t('streaming.ask.onRide')}
          subtitle={t('streaming.ask.onRideWhy')}
        />
        <ListRow
          icon="map-marker-radius-outline"
          title={t('streaming.ask.online')}
          subtitle={t('streaming.ask.onlineWhy')}
        />
        <ListRow
          icon="eye-off-outline"
          tone="neutral"
          title={t('streaming.ask.otherwise')}
          subtitle={t('streaming.ask.otherwiseWhy')}
        />
      </SheetRows>
    </BottomSheet>
  );
}
