import { firstName, formatLocalDate } from '@homebell/domain';
import { Button, Row, Screen } from '@homebell/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryView, useAppNavigation, useToday, useUser } from '../../common/index.ts';
import { useTodaysRides } from '../../common/rides/use-todays-rides.ts';
import { DeletionReminder } from '../delete-account/deletion-reminder.tsx';
import { NoticeBell } from '../notifications/notice-bell.tsx';
import { PushInvitation } from '../notifications/push-invitation.tsx';
import { SosButton } from '../sos/sos-button.tsx';
import { rideForSos } from './group-rides.ts';
import { NoRides } from './no-rides.tsx';
import { RenewalProblems } from './renewal-problems.tsx';
import { TodaysRides } from './todays-rides.tsx';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const today = useToday();
  const rides = useTodaysRides();
  const { name, deletionRequestedAt } = useUser();

  const footer = (
    <Row>
      <Button
        grow
        kind="tinted"
        icon="car-outline"
        label={t('home.quickRide')}
        onPress={() => navigation.navigate('QuickRide')}
      />
      <SosButton rideId={rideForSos(rides.data ?? [])?.id} />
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
      title={t('home.greeting', { name: firstName(name) })}
      subtitle={formatLocalDate(today, 'EEEE d MMMM')}
      action={<NoticeBell />}
      footer={footer}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {!!deletionRequestedAt && <DeletionReminder requestedAt={deletionRequestedAt} />}
      <QueryView query={rides} empty={noRides}>
        {(data) => <TodaysRides rides={data} reminders={reminders} />}
      </QueryView>
    </Screen>
  );
}
