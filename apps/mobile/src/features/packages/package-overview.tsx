import type { Package } from '@homebell/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { describeWeekdays } from '../../common/time/day-words.ts';
import { CreditBar } from './credit-bar.tsx';
import { useRider } from './use-rider.ts';

/** Whose package it is, its days, and how much of it is left. */
export function PackageOverview({ bought, trailing }: { bought: Package; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const rider = useRider(bought.childId);
  const pattern = `${t(`packages.periods.${bought.period}`)} · ${describeWeekdays(bought.weekdays)}`;
  return (
    <>
      <ChildHeading child={rider} title={rider.name} subtitle={pattern} trailing={trailing} />
      {bought.status !== 'pendingPayment' && (
        <CreditBar bought={bought} colorIndex={rider.colorIndex} />
      )}
    </>
  );
}
