import { useAddDaysOff, useDaysOffPreview } from '@homebell/client';
import {
  type Child,
  type DaysOffInput,
  firstName,
  type RideToCancel,
  toWallTime,
} from '@homebell/domain';
import { Banner, Line, useToast } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useArea, useOpenTab, useToday } from '../../common/index.ts';
import { ChildHeading } from '../../common/rides/child-heading.tsx';
import { CostConfirmation } from '../../common/rides/cost-confirmation.tsx';
import { describeDates } from '../../common/time/day-words.ts';
import { describeDaysOff } from './describe-days-off.ts';

interface DaysOffPreviewProps {
  family: Child[];
  input: DaysOffInput;
  visible: boolean;
  onClose: () => void;
}

/** The rides that the days off would cancel, and their cost. Once saved, Schedule shows the days. */
export function DaysOffPreview({ family, input, visible, onClose }: DaysOffPreviewProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'daysOff.preview' });
  const openTab = useOpenTab();
  const toast = useToast();
  const today = useToday();
  const cost = useDaysOffPreview(visible ? input : null);
  const add = useAddDaysOff();
  const rides = cost.data?.rides;

  function afterSheet() {
    if (!add.isSuccess) return;
    toast(t('done'));
    openTab('Schedule', { date: input.fromDate });
  }

  return (
    <CostConfirmation
      visible={visible}
      title={t(input.fromDate === input.toDate ? 'oneDayTitle' : 'title')}
      message={describeDaysOff(input, today)}
      confirmLabel={t('confirm', { count: rides?.length ?? 0 })}
      cancelLabel={t('back')}
      cost={cost}
      write={add}
      onConfirm={(consent) => add.mutate({ ...input, ...consent }, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={afterSheet}
    >
      {cost.data?.hasChildAboard && <Banner tone="neutral" message={t('aboard')} />}
      {rides && <Line />}
      {rides &&
        family
          .filter(({ id }) => input.childIds.includes(id))
          .map((child) => <ChildsRides key={child.id} child={child} rides={rides} />)}
    </CostConfirmation>
  );
}

function ChildsRides({ child, rides }: { child: Child; rides: RideToCancel[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'daysOff.preview' });
  const { timeZone } = useArea();
  const dates = rides
    .filter(({ childId }) => childId === child.id)
    .map(({ scheduledAt }) => toWallTime(scheduledAt, timeZone).date)
    .sort();
  const [first, last] = [dates[0], dates.at(-1)];
  const subtitle =
    first && last
      ? t('rides', { count: dates.length, dates: describeDates(first, last) })
      : t('noRides');
  return (
    <ChildHeading
      child={{ ...child, size: 36 }}
      title={firstName(child.name)}
      subtitle={subtitle}
    />
  );
}
