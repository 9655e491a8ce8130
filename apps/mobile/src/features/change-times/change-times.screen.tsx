import { RequestError } from '@homebell/client';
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
  const change = useTimesChange({ bought, run });
  const { form, fromDate, plannedFrom, preview } = change;

  const footer = (
    <>
      <Outlook change={change} renews={bought.renews} />
      <Button
        label={t('changeTimes.save')}
        busy={form.busy}
        disabled={!preview.isSuccess || !!preview.data.refusal}
        disabledReason={change.isChanged ? null : t('changeTimes.unchanged')}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <FromDateField
        label={t('changeTimes.from', { child })}
        value={fromDate}
        onChange={change.setFromDate}
        earliest={run.fromDate}
      />
      {plannedFrom !== null && fromDate !== plannedFrom && (
        <Banner
          message={t(fromDate < plannedFrom ? 'changeTimes.replaces' : 'changeTimes.follows', {
            date: formatLocalDate(plannedFrom),
          })}
        />
      )}
      <WeekTimes
        {...form.field('plan')}
        run={{ ...run, fromDate }}
        hidesOutage={preview.isError || !!form.problem}
      />
      {preview.isLoading && <SkeletonCards label={t('common.loading')} count={1} />}
      {preview.data && <PreviewLists preview={preview.data} />}
      <LeaveGuard form={form} />
    </Screen>
  );
}

interface OutlookProps {
  change: ReturnType<typeof useTimesChange>;
  renews: boolean;
}

/** One thing above the button: what stops the change, or else what it will do. */
function Outlook({ change: { form, preview }, renews }: OutlookProps) {
  const refusal = RequestError.isRefusal(preview.error) ? preview.error : preview.data?.refusal;
  if (refusal) return <Banner message={refusal.message} />;
  if (form.problem) return <Problem error={form.problem} onRetry={form.submit} />;
  if (preview.isSuccess) return <PreviewSummary preview={preview.data} renews={renews} />;
  return <Problem error={preview.error} onRetry={() => void preview.refetch()} />;
}
