import { usePackageStatement } from '@homebell/client';
import {
  formatWallTime,
  type Package,
  type PackageStatement,
  type RideOutcome,
  type StatementLine,
} from '@homebell/domain';
import {
  Button,
  Card,
  FactRow,
  type IconName,
  Line,
  ListRow,
  RowGroup,
  Section,
  Text,
  type Tone,
} from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, useAppNavigation, useFormat } from '../../common/index.ts';
import { useRider } from './use-rider.ts';

/** A school week's worth. A month's statement shows the rest when asked. */
const FIRST_LINES = 10;

const LOOKS: Record<RideOutcome, { icon: IconName; tone: Tone }> = {
  booked: { icon: 'calendar-clock-outline', tone: 'action' },
  completed: { icon: 'check', tone: 'done' },
  lateFee: { icon: 'clock-alert-outline', tone: 'neutral' },
  credit: { icon: 'ticket-outline', tone: 'attention' },
};

/** Where the package's price has gone, and what happened to each ride. */
export function Statement({ bought }: { bought: Package }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.statement' });
  const child = useRider(bought.childId).name;
  const isOver = bought.status !== 'active';
  const [showsAll, setShowsAll] = useState(false);

  return (
    <Section title={t('title')}>
      <QueryView query={usePackageStatement(bought.id)}>
        {({ lines, ...sums }) => (
          <>
            <Sums sums={sums} isOver={isOver} />
            <RowGroup>
              {(showsAll ? lines : lines.slice(0, FIRST_LINES)).map((line) => (
                <StatementRow
                  key={line.rideId ?? line.date + line.type}
                  line={line}
                  child={child}
                  isOver={isOver}
                />
              ))}
              {!showsAll && lines.length > FIRST_LINES && (
                <Button
                  kind="text"
                  label={t('showAll', { count: lines.length })}
                  onPress={() => setShowsAll(true)}
                />
              )}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Section>
  );
}

function Sums({ sums, isOver }: { sums: Omit<PackageStatement, 'lines'>; isOver: boolean }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.statement' });
  const { money } = useFormat();
  const parts = [
    ['completed', sums.completedMinor],
    ['booked', sums.bookedMinor],
    ['lateFees', sums.lateFeesMinor],
    ['unused', sums.unusedMinor],
  ] as const;

  return (
    <Card>
      {parts.map(
        ([name, amountMinor]) =>
          amountMinor > 0 && <FactRow key={name} label={t(name)} value={money(amountMinor)} />,
      )}
      <Line />
      <FactRow total label={t('paid')} value={money(sums.priceMinor)} />
      {sums.refundedMinor > 0 && (
        <FactRow label={t('refunded')} value={money(sums.refundedMinor)} />
      )}
      {!isOver && sums.unusedMinor > 0 && (
        <Text variant="caption" ink="quiet">
          {t('refundNote')}
        </Text>
      )}
    </Card>
  );
}

interface StatementRowProps {
  line: StatementLine;
  child: string;
  /** By then each credit has been spent or refunded. */
  isOver: boolean;
}

function StatementRow({ line, child, isOver }: StatementRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { money } = useFormat();
  const { rideId, outcome, reason } = line;
  const story = [
    t(`times.legs.${line.type}`),
    line.isMakeUp && t('rideParts.makeUp'),
    reason && t(`packages.statement.reasons.${reason}`, { child }),
    outcome !== 'credit' && t(`packages.statement.outcomes.${outcome}`),
  ];
  const isSpendable = outcome === 'credit' && !isOver;
  const cost = isSpendable ? t('packages.statement.outcomes.credit') : money(line.costMinor);
  const screen = outcome === 'completed' ? 'PastRide' : 'Ride';

  return (
    <ListRow
      {...LOOKS[outcome]}
      title={formatWallTime(line)}
      subtitle={story.filter(Boolean).join(' · ')}
      trailing={<Text variant="label">{cost}</Text>}
      onPress={rideId ? () => navigation.push(screen, { rideId }) : undefined}
    />
  );
}
