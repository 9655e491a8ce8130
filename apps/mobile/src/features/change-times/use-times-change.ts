import { useChangeTimes, useTimesPreview } from '@homebell/client';
import { haptics, useToast } from '@homebell/ui';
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

  const form = useForm({
    initialValues: {
      fromDate: laterDate(run.fromDate, bought.timetable[0].fromDate),
      plan: planFrom(bought),
    },
    onSubmit: save,
  });
  const { fromDate, plan } = form.values;
  const times = usePackageTimes({ ...run, fromDate }, plan);
  const change = form.dirty && times ? { ...times, fromDate } : null;
  const preview = useTimesPreview(bought.id, change);

  async function save(): Promise<void> {
    if (!change) return;
    const date = preview.data?.moving[0]?.date ?? fromDate;
    await write.mutateAsync({ packageId: bought.id, ...change });
    haptics.success();
    toast(t('changeTimes.done'));
    openTab('Schedule', { date });
  }

  return { form, preview };
}
