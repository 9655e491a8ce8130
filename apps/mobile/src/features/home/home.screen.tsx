import { firstName, formatLocalDate, isLiveStatus } from '@homebell/domain';
import { Button, Row, Screen } from '@homebell/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryView, useAppNavigation, useToday, useUser } from '../../common/index.ts';
import { useTodaysRides } from '../../common/rides/use-todays-rides.ts';
import { NoticeBell } from '../notifications/notice-bell.tsx';
import { PushInvitation } from '../notifications/push-invitation.tsx';
import { SosButton } from '../sos/sos-button.tsx';
import { NoRides } from './no-rides.tsx';
import { RenewalProblems } from './renewal-problems.tsx';
import { TodaysRides } from './todays-rides.tsx';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const today = useToday();
  const rides = useTodaysRides();
  const liveRide = rides.data?.find(({ status }) => isLiveStatus(status));

  const footer = (
    <Row>
      <Button
        grow
        kind="tinted"
        icon="car-outline"
        label={t('home.quickRide')}
        onPress={() => navigation.navigate('QuickRide')}
      />
      <SosButton size={52} rideId={liveRide?.id} />
    </Row>
  );

  const reminders = (
    <>
      <RenewalProblems />
      <PushInvitation />
    </>
  );

  const noRides = (
    <>
      <RenewalProblems />
      <NoRides />
    </>
  );

  return (
    <Screen
      title={t('home.greeting', { name: firstName(useUser().name) })}
      subtitle={formatLocalDate(today, 'EEEE d MMMM')}
      action={<NoticeBell />}
      footer={footer}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryView query={rides} empty={noRides}>
        {(data) => <TodaysRides rides={data} reminders={reminders} />}
      </QueryView>
    </Screen>
  );
}
