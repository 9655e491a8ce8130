import { useEarnings } from '@homebell/client';
import type { Ride } from '@homebell/domain';
import { ListRow, RowGroup, Section, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '../../common/index.ts';
import { ENDING_LOOKS, endingOf } from '../driver-ride/ending.ts';

/** A ride that is over shows nothing of its child or its places. */
export function FinishedRides({ rides }: { rides: Ride[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'today' });
  const { money, time } = useFormat();
  const today = useToday();
  const day = useEarnings(today).data?.days.find(({ date }) => date === today);
  if (rides.length === 0) return null;

  const total = day && day.totalMinor > 0 && (
    <Text variant="label">{t('earned', { amount: money(day.totalMinor) })}</Text>
  );
  return (
    <Section title={t('finished')} action={total}>
      <RowGroup>
        {rides.map((ride) => {
          const ending = endingOf(ride);
          const earning = day?.earnings.find(({ rideId }) => rideId === ride.id);
          return (
            <ListRow
              key={ride.id}
              {...ENDING_LOOKS[ending]}
              title={t(`types.${ride.type}`)}
              subtitle={`${time(ride.scheduledAt)} · ${t(`endings.${ending}`)}`}
              trailing={earning && <Text variant="strong">{money(earning.amountMinor)}</Text>}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
