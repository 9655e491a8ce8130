import { formatLocalDate } from '@homebell/domain';
import { Banner, Button, Screen, SkeletonCards } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { LeaveGuard, Problem, type ScreenProps } from '../../common/index.ts';
import { WeekTimes } from '../../common/pickup-times/week-times.tsx';
import { type RunningPackage, SchoolRunScreen } from '../packages/school-run.tsx';
import { useRider } from '../packages/use-rider.ts';
import { FromDateField } from './from-date-field.tsx';
import { PreviewLists, PreviewSummary } from './times-preview.tsx';
import { useTimesChange } from './use-times-change.ts';

export function ChangeTimesScreen({ route }: ScreenProps<'ChangeTimes'>) {
  return (
    <SchoolRunScreen packageId={route.params.packageId}>
      {(running) => <ChangeTimesForm {...running} />}
    </SchoolRunScreen>
  );
}

function ChangeTimesForm({ bought, run }: RunningPackage) {
  const { t } = useTranslation();
  const child = useRider(bought.childId).name;
  const { form, preview } = useTimesChange({ bought, run });
  const { fromDate } = form.values;
  const plannedFrom = bought.timetable[0].fromDate;

  const footer = (
    <>
      <Problem error={preview.error} onRetry={() => void preview.refetch()} />
      {preview.data && <PreviewSummary preview={preview.data} />}
      {!preview.data?.refusal && <Problem error={form.problem} onRetry={form.submit} />}
      <Button
        label={t('changeTimes.save')}
        busy={form.busy}
        disabled={!preview.data || !!preview.data.refusal}
        disabledReason={form.dirty ? null : t('changeTimes.unchanged')}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <FromDateField
        {...form.field('fromDate')}
        label={t('changeTimes.from', { child })}
        earliest={run.fromDate}
      />
      {fromDate < plannedFrom && (
        <Banner message={t('changeTimes.replaces', { date: formatLocalDate(plannedFrom) })} />
      )}
      <WeekTimes {...form.field('plan')} run={{ ...run, fromDate }} />
      {preview.isLoading && <SkeletonCards label={t('common.loading')} count={1} />}
      {preview.data && <PreviewLists preview={preview.data} />}
      <LeaveGuard form={form} />
    </Screen>
  );
}
