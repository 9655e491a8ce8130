import { useRide } from '@homebell/client';
import { chatDriverOf, firstName, isOpenStatus, type Ride } from '@homebell/domain';
import { StateMessage } from '@homebell/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen, type ScreenProps, useAppNavigation, useUser } from '../../common/index.ts';
import { Conversation } from './conversation.tsx';

export function RideChatScreen({ route }: ScreenProps<'RideChat'>) {
  const query = useRide(route.params.rideId);
  return (
    <QueryScreen query={query}>
      {(ride) => <RideChat key={ride.driverId} ride={ride} />}
    </QueryScreen>
  );
}

function RideChat({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isParent = useUser().role === 'parent';
  const parentName = ride.child && t('chat.ride.parentOf', { child: firstName(ride.child.name) });
  const title = (isParent ? ride.driver?.name : parentName) ?? t('chat.ride.title');
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const whyClosed = t(isOpenStatus(ride.status) ? 'chat.ride.noDriver' : 'chat.ride.ended');
  return (
    <Conversation
      rideId={ride.id}
      driverId={ride.driverId}
      closedNote={chatDriverOf(ride) ? undefined : whyClosed}
      empty={
        <StateMessage
          icon="message-text-outline"
          title={t('chat.ride.emptyTitle')}
          message={t(isParent ? 'chat.ride.emptyForParent' : 'chat.ride.emptyForDriver')}
        />
      }
    />
  );
}
