import { usePackage } from '@homebell/client';
import type { Package } from '@homebell/domain';
import { Button, Screen, StateMessage } from '@homebell/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen, useAppNavigation, useToday } from '../../common/index.ts';
import { laterDate } from '../../common/time/wall-clock.ts';
import type { SchoolRun } from '../../common/pickup-times/week-plan.ts';
import { isRunning } from './series.ts';

export interface RunningPackage {
  bought: Package;
  /** From the first of the package's days that is still to come. */
  run: SchoolRun;
}

interface SchoolRunScreenProps {
  packageId: string;
  children: (running: RunningPackage) => ReactNode;
}

/** For a screen that changes a package. One that has ended gets an explanation instead. */
export function SchoolRunScreen({ packageId, children }: SchoolRunScreenProps) {
  const today = useToday();
  return (
    <QueryScreen query={usePackage(packageId)}>
      {(bought) => {
        const { homePlaceId, schoolPlaceId, weekdays } = bought;
        if (!isRunning(bought) || !homePlaceId || !schoolPlaceId) return <Ended bought={bought} />;
        const fromDate = laterDate(today, bought.startDate);
        return children({ bought, run: { homePlaceId, schoolPlaceId, weekdays, fromDate } });
      }}
    </QueryScreen>
  );
}

function Ended({ bought }: { bought: Package }) {
  const { t } = useTranslation('translation', { keyPrefix: 'packages.ended' });
  const navigation = useAppNavigation();
  const childId = bought.childId ?? undefined;
  return (
    <Screen>
      <StateMessage icon="calendar-remove-outline" title={t('title')} message={t('message')}>
        <Button
          label={t('setUp')}
          onPress={() => navigation.replace('PackageSetup', { childId })}
        />
      </StateMessage>
    </Screen>
  );
}
