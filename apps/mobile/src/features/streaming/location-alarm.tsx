import { Button, Column, corners, Icon, Row, space, Text, themedStyles } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import { LocationSheet } from './location-sheet.tsx';
import { isPhoneSilent, PING_INTERVAL_MS, usePingOutbox } from './ping-outbox.ts';
import { useLocationPermission } from './use-location-permission.ts';

function useTrouble() {
  const { isMissing } = useLocationPermission();
  const { rideId } = usePingOutbox();
  useNow(PING_INTERVAL_MS);
  if (!rideId) return null;
  if (isMissing) return 'notAllowed';
  return isPhoneSilent() ? 'silent' : null;
}

/** Shows while a ride is under way and this phone can't say where it is. */
export function LocationAlarm() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSettings } = useDevice();
  const [isAsking, setIsAsking] = useState(false);
  const trouble = useTrouble();
  const remedy =
    trouble === 'silent'
      ? { label: t('common.openSettings'), onPress: () => void openSettings('locationSwitch') }
      : { label: t('streaming.allow'), onPress: () => setIsAsking(true) };

  return (
    <>
      {trouble && (
        <Column gap="sm" style={styles.alarm}>
          <Row accessible role="alert" align="flex-start">
            <Icon name="map-marker-off" size={28} ink="onStrong" />
            <Column gap="none" grow>
              <Text announced variant="strong" ink="onStrong">
                {t('streaming.alarm.title')}
              </Text>
              <Text variant="caption" ink="onStrong">
                {t(`streaming.alarm.${trouble}`)}
              </Text>
            </Column>
          </Row>
          <Button kind="tinted" tone="danger" {...remedy} />
        </Column>
      )}
      <LocationSheet visible={isAsking} onClose={() => setIsAsking(false)} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  alarm: { padding: space.md, borderRadius: corners.card, backgroundColor: palette.danger.strong },
}));
