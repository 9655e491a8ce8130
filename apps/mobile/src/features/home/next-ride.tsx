import { ridesApi } from '@homebell/client';
import { addLocalDays, type Ride } from '@homebell/domain';
import { Section } from '@homebell/ui';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../common/index.ts';
import { RideCard } from '../../common/rides/ride-card.tsx';

/** The first ride after today, if there is one. */
export function useNextRide(): Ride | undefined {
  const from = addLocalDays(useToday(), 1);
  return useQuery({
    queryKey: ['rides', 'next', from],
    queryFn: () => ridesApi.page({ from, phase: 'open', limit: 1 }),
  }).data?.items[0];
}

export function NextRide() {
  const { t } = useTranslation();
  const ride = useNextRide();
  if (!ride) return null;
  return (
    <Section title={t('home.sections.next')}>
      <RideCard ride={ride} showDay />
    </Section>
  );
}
