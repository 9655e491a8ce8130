import { useSetOnline } from '@homebell/client';
import { checkMayDrive, type Driver } from '@homebell/domain';
import { Banner, RowGroup, SwitchRow } from '@homebell/ui';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, useIsOnline, useToday } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import { LocationSheet } from '../streaming/location-sheet.tsx';
import { useLocationPermission } from '../streaming/use-location-permission.ts';

function useSwitching() {
  const { location } = useDevice();
  const setOnline = useSetOnline();
  return useMutation({
    async mutationFn(online: boolean) {
      const fix = online ? ((await location.lastKnown()) ?? (await location.current())) : null;
      if (online && !fix) return 'noFix';
      await setOnline.mutateAsync({ online, lat: fix?.lat, lng: fix?.lng });
      return 'switched';
    },
  });
}

export function OnlineSwitch({ driver }: { driver: Driver | null }) {
  const { t } = useTranslation('translation', { keyPrefix: 'today.online' });
  const today = useToday();
  const isConnected = useIsOnline();
  const { permission, isMissing } = useLocationPermission();
  const [isAsking, setIsAsking] = useState(false);
  const switching = useSwitching();
  const whyNot = driver ? checkMayDrive(driver, today)?.message : t('noDocuments');
  const isOn = switching.isPending ? switching.variables : !!driver?.online;
  const getsOffers = isOn && isConnected;

  function change(online: boolean) {
    if (switching.isPending) return;
    if (online && permission !== 'granted') setIsAsking(true);
    else switching.mutate(online);
  }

  function describe() {
    if (switching.isPending) return t(isOn ? 'goingOn' : 'goingOff');
    if (isMissing) return t('needsLocation');
    if (!isOn) return t('off');
    return t(isConnected ? 'on' : 'noSignal');
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={getsOffers ? 'access-point' : 'access-point-off'}
          tone={getsOffers ? 'live' : 'neutral'}
          title={t('title')}
          subtitle={whyNot ?? describe()}
          value={isOn}
          disabled={!!whyNot}
          onChange={change}
        />
      </RowGroup>
      {switching.data === 'noFix' && <Banner message={t('noFix')} />}
      <Problem error={switching.error} onRetry={() => change(!!switching.variables)} />
      <LocationSheet
        visible={isAsking}
        onClose={() => setIsAsking(false)}
        onAllowed={() => switching.mutate(true)}
      />
    </>
  );
}
