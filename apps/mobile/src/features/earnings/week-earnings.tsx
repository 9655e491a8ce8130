import {
  type Earning,
  type EarningsDay,
  type EarningsWeek,
  formatLocalDate,
  type LocalDate,
} from '@homebell/domain';
import { Card, Column, ListRow, RowGroup, Section, Text } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../common/index.ts';
import { RIDE_TYPE_ICONS } from '../today/ride-type-icons.ts';
import { DayBars } from './day-bars.tsx';

/** The week's total and its bars, over one day's rides: at first the `latest` day that has any. */
export function WeekEarnings({ week, latest }: { week: EarningsWeek; latest: EarningsDay }) {
  const { t } = useTranslation('translation', { keyPrefix: 'earnings' });
  const { money } = useFormat();
  const [chosen, setChosen] = useState<LocalDate>();
  const day = week.days.find(({ date }) => date === chosen) ?? latest;

  const all = week.days.flatMap(({ earnings }) => earnings);
  const lateFees = all.filter(({ source }) => source === 'lateFee').length;
  const rides = t('rides', { count: all.length - lateFees });

  return (
    <>
      <Card>
        <Column accessible gap="none" align="center">
          <Text variant="display">{money(week.totalMinor)}</Text>
          <Text ink="quiet">
            {lateFees > 0 ? `${rides} · ${t('lateFees', { count: lateFees })}` : rides}
          </Text>
        </Column>
        <DayBars days={week.days} selected={day.date} onSelect={setChosen} />
      </Card>
      <Section
        title={formatLocalDate(day.date, 'EEEE d MMMM')}
        action={<Text variant="strong">{money(day.totalMinor)}</Text>}
      >
        {day.earnings.length === 0 ? (
          <Text ink="quiet">{t('quietDay')}</Text>
        ) : (
          <RowGroup>
            {day.earnings.map((earning) => (
              <EarningRow key={earning.rideId} earning={earning} />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}

function EarningRow({ earning }: { earning: Earning }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = format.time(earning.scheduledAt);
  const type = t(`today.types.${earning.type}`);
  const amount = <Text variant="strong">{format.money(earning.amountMinor)}</Text>;

  if (earning.source === 'lateFee') {
    return (
      <ListRow
        icon="clock-remove-outline"
        tone="attention"
        title={t('earnings.lateFee')}
        subtitle={`${time} · ${type}`}
        trailing={amount}
      />
    );
  }
  return (
    <ListRow
      icon={RIDE_TYPE_ICONS[earning.type]}
      title={type}
      subtitle={t('earnings.driven', { time, km: earning.km.toFixed(1) })}
      trailing={amount}
    />
  );
}
