import { useEarnings } from '@homebell/client';
import { addLocalDays, formatLocalDate, mondayOf } from '@homebell/domain';
import { Button, IconButton, Row, Screen, StateMessage, Text } from '@homebell/ui';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, useOpenTab, useToday } from '../../common/index.ts';
import { WeekEarnings } from './week-earnings.tsx';

export function EarningsScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'earnings' });
  const openTab = useOpenTab();
  const today = useToday();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const monday = addLocalDays(mondayOf(today), -weeksAgo * daysInWeek);
  const query = useEarnings(monday);

  const isThisWeek = weeksAgo === 0;
  const sunday = addLocalDays(monday, daysInWeek - 1);
  const isThisYear = sunday.slice(0, 4) === today.slice(0, 4);
  const dates = t('week', {
    from: formatLocalDate(monday, 'd MMM'),
    to: formatLocalDate(sunday, isThisYear ? 'd MMM' : 'd MMM yyyy'),
  });

  const nothingEarned = (
    <StateMessage
      icon="wallet-outline"
      title={t(isThisWeek ? 'empty.title' : 'empty.pastTitle')}
      message={t('empty.message')}
    >
      {isThisWeek && (
        <Button kind="tinted" label={t('empty.action')} onPress={() => openTab('Today')} />
      )}
    </StateMessage>
  );

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <Row>
        <IconButton
          raised
          icon="chevron-left"
          label={t('earlier')}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <Text variant="strong" align="center" announced grow>
          {isThisWeek ? t('thisWeek') : dates}
        </Text>
        <IconButton
          raised={!isThisWeek}
          icon="chevron-right"
          label={t('later')}
          disabled={isThisWeek}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
      <QueryView query={query}>
        {(week) => {
          const latest = week.days.filter(({ earnings }) => earnings.length > 0).at(-1);
          return latest ? <WeekEarnings week={week} latest={latest} /> : nothingEarned;
        }}
      </QueryView>
    </Screen>
  );
}
