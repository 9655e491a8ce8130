import { useChildren, useRideHistory } from '@homebell/client';
import { type Child, firstName } from '@homebell/domain';
import { Button, Screen, Section, StateMessage } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, useAppNavigation, useFormat, useToday } from '../../common/index.ts';
import { ChildFilter } from '../../common/pickers/child-filter.tsx';
import { RideCard } from '../../common/rides/ride-card.tsx';

export function HistoryScreen() {
  const { t } = useTranslation();
  const { day } = useFormat();
  const family = useChildren().data ?? [];
  const [chosenId, choose] = useState<string>();
  const child = family.length > 1 ? family.find(({ id }) => id === chosenId) : undefined;
  const rides = useRideHistory(useToday(), child?.id);
  const filter = <ChildFilter family={family} value={child?.id} onChange={choose} />;

  return (
    <Screen title={t('history.title')} scroll={false}>
      <PagedList
        query={rides}
        header={family.length > 1 ? filter : undefined}
        empty={<NoRides child={child} />}
      >
        {(ride, previous) =>
          previous && day(previous.scheduledAt) === day(ride.scheduledAt) ? (
            <RideCard ride={ride} />
          ) : (
            <Section title={day(ride.scheduledAt)}>
              <RideCard ride={ride} />
            </Section>
          )
        }
      </PagedList>
    </Screen>
  );
}

function NoRides({ child }: { child: Child | undefined }) {
  const { t } = useTranslation('translation', { keyPrefix: 'history.empty' });
  const navigation = useAppNavigation();
  const title = child ? t('titleFor', { child: firstName(child.name) }) : t('title');

  return (
    <StateMessage icon="history" title={title} message={t('message')}>
      <Button
        label={t('action')}
        onPress={() => navigation.navigate('QuickRide', { childId: child?.id })}
      />
    </StateMessage>
  );
}
