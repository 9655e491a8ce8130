import type { LatLng } from '@homebell/domain';
import { Button, haptics } from '@homebell/ui';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import { LocationSheet } from '../streaming/location-sheet.tsx';
import { startRide } from '../streaming/streaming.ts';
import { useLocationPermission } from '../streaming/use-location-permission.ts';
import type { DrivingProps } from './driving.types.ts';
import { stepAt } from './step-at.ts';

export function StartButton({ ride, fix }: DrivingProps) {
  const { t } = useTranslation();
  const { locationStream } = useDevice();
  const { isMissing } = useLocationPermission();
  const [isAsking, setIsAsking] = useState(false);
  const starting = useMutation({
    mutationFn: (from: LatLng) => startRide(locationStream, ride.id, stepAt(from, 'start')),
    onSuccess: haptics.success,
  });

  return (
    <>
      <Problem error={starting.error} />
      {isMissing ? (
        <Button large label={t('streaming.allow')} onPress={() => setIsAsking(true)} />
      ) : (
        <Button
          large
          label={t('driverRide.steps.start')}
          busy={starting.isPending}
          disabledReason={fix ? null : t('driverRide.noPosition')}
          onPress={() => fix && starting.mutate(fix)}
        />
      )}
      <LocationSheet visible={isAsking} onClose={() => setIsAsking(false)} />
    </>
  );
}
