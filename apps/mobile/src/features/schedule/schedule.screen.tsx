import { useChildren, usePackages } from '@homebell/client';
import { isLocalDate } from '@homebell/domain';
import { Button, Column, Screen } from '@homebell/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { type TabProps, useToday } from '../../common/index.ts';
import { ChildFilter } from '../../common/pickers/child-filter.tsx';
import { Calendar } from './calendar.tsx';
import { DayRides } from './day-rides.tsx';
import { PackageList } from './package-list.tsx';
import { useWeekRides } from './use-week-rides.ts';

/** The chosen day and child are the route's params, so other screens can open it at either. */
export function ScheduleScreen({ route, navigation }: TabProps<'Schedule'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const today = useToday();
  const family = useChildren().data ?? [];
  const params = route.params ?? {};
  const date = params.date && isLocalDate(params.date) ? params.date : today;
  const childId = family.find(({ id }) => id === params.childId)?.id;
  const refresh = () => queryClient.invalidateQueries();
  // When neither list loads, the day's error and its Retry serve for both.
  const week = useWeekRides(date, childId);
  const hasNothing = usePackages().isLoadingError && week.isLoadingError;

  // A day that another screen opens must be seen, though the tab was left down at the packages.
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [route.params]);

  const daysOff = (
    <Button
      kind="text"
      icon="beach"
      label={t('schedule.daysOff')}
      onPress={() => navigation.navigate('DaysOff', { childId })}
    />
  );

  return (
    <Screen title={t('schedule.title')} action={daysOff} onRefresh={refresh} scrollRef={page}>
      <Column gap="sm">
        {family.length > 1 && (
          <ChildFilter
            family={family}
            value={childId}
            onChange={(id) => navigation.setParams({ childId: id })}
          />
        )}
        <Calendar
          date={date}
          childId={childId}
          onSelect={(day) => navigation.setParams({ date: day === today ? undefined : day })}
        />
      </Column>
      <DayRides date={date} childId={childId} family={family} onRetry={refresh} />
      {!hasNothing && <PackageList childId={childId} />}
    </Screen>
  );
}
