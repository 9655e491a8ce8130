import { useDriver } from '@homebell/client';
import { formatLocalDate } from '@homebell/domain';
import { Screen } from '@homebell/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryView, useToday } from '../../common/index.ts';
import { NoticeBell } from '../notifications/notice-bell.tsx';
import { PushInvitation } from '../notifications/push-invitation.tsx';
import { LocationAlarm } from '../streaming/location-alarm.tsx';
import { UnsentSteps } from '../streaming/unsent-steps.tsx';
import { DaysWork } from './days-work.tsx';
import { OnlineSwitch } from './online-switch.tsx';

export function TodayScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <Screen
      title={t('today.title')}
      subtitle={formatLocalDate(useToday(), 'EEEE d MMMM')}
      action={<NoticeBell />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <LocationAlarm />
      <UnsentSteps />
      <QueryView query={useDriver()}>
        {(driver) => (
          <>
            <OnlineSwitch driver={driver} />
            <DaysWork driver={driver} reminder={<PushInvitation />} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
