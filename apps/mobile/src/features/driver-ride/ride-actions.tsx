import { useRideFrames } from '@homebell/client';
import type { Ride, Stop } from '@homebell/domain';
import { ActionTile, Row, useToast } from '@homebell/ui';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';
import { SosTile } from '../sos/sos-button.tsx';
import { RideDetails } from './ride-details.tsx';

export function RideActions({ ride, stop: { lat, lng } }: { ride: Ride; stop: Stop }) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide' });
  const toast = useToast();
  const { openNavigation } = useDevice();
  const [showsDetails, setShowsDetails] = useState(false);
  const navigate = () => void openNavigation({ lat, lng }).catch(() => toast(t('noNavigationApp')));

  return (
    <>
      <Row gap="xs" align="flex-start">
        <SosTile rideId={ride.id} />
        <ActionTile icon="navigation-variant-outline" label={t('navigate')} onPress={navigate} />
        <ChatTile rideId={ride.id} />
        <ActionTile
          icon="dots-horizontal"
          label={t('more')}
          onPress={() => setShowsDetails(true)}
        />
      </Row>
      <RideDetails ride={ride} visible={showsDetails} onClose={() => setShowsDetails(false)} />
    </>
  );
}

function ChatTile({ rideId }: { rideId: string }) {
  const { t } = useTranslation('translation', { keyPrefix: 'driverRide' });
  const navigation = useAppNavigation();
  const [hasNews, setHasNews] = useState(false);
  useRideFrames({ id: rideId }, ({ event, data }) => {
    if (event === 'chat.message' && data.authorRole !== 'driver') setHasNews(true);
  });
  if (!useIsFocused() && hasNews) setHasNews(false);

  return (
    <ActionTile
      icon={hasNews ? 'message-badge' : 'message-text-outline'}
      tone={hasNews ? 'attention' : 'action'}
      label={t(hasNews ? 'newMessage' : 'chat')}
      onPress={() => navigation.navigate('RideChat', { rideId })}
    />
  );
}
