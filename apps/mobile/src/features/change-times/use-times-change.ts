import { useChangeTimes, useTimesPreview } from '@homebell/client';
import { haptics, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, useOpenTab } from '../../common/index.ts';
import { laterDate } from '../../common/time/wall-clock.ts';
import { planFrom, usePackageTimes } from '../../common/pickup-times/week-plan.ts';
import type { RunningPackage } from '../packages/school-run.tsx';

/** The form opens on the latest times, so a change that is still to come can be amended. */
export function useTimesChange({ bought, run }: RunningPackage) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const toast = useToast();
  const write = useChangeTimes();

  const latestFrom = bought.timetable[0].fromDate;
  const plannedFrom = latestFrom > run.fromDate ? latestFrom : null;
  const [chosenDate, setFromDate] = useState(latestFrom);
  const fromDate = laterDate(chosenDate, run.fromDate);

  const form = useForm({ initialValues: { plan: planFrom(bought) }, onSubmit: save });
  const times = usePackageTimes({ ...run, fromDate }, form.values.plan);
  // A date alone changes nothing, unless it brings the planned times forward.
  const isChanged = form.dirty || fromDate < latestFrom;
  const change = isChanged && times ? { ...times, fromDate } : null;
  const preview = useTimesPreview(bought.id, change);

  async function save(): Promise<void> {
    if (!change) return;
    const date = preview.data?.moving[0]?.date ?? fromDate;
    await write.mutateAsync({ packageId: bought.id, ...change });
    haptics.success();
    toast(t('changeTimes.done'));
    openTab('Schedule', { date });
  }

  return { form, fromDate, setFromDate, plannedFrom, isChanged, preview };
}
