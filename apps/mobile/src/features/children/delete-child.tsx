import { RequestError, useRemoveChild, useRides } from '@homebell/client';
import { type Child, firstName, isOpenStatus, toWallTime } from '@homebell/domain';
import { Button, Confirmation } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, useArea, useOpenTab, useToday } from '../../common/index.ts';

export function DeleteChild({ child }: { child: Child }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const remove = useRemoveChild();
  const nextRideDate = useNextRideDate(child.id);
  const [sheet, setSheet] = useState<'open' | 'closed' | 'leavingForRides'>('closed');
  const name = firstName(child.name);
  const confirm = () => remove.mutate(child.id);

  const question = {
    title: t('children.remove.title', { name }),
    message: t('children.remove.message'),
    confirmLabel: t('children.remove.action'),
    cancelLabel: t('children.remove.keep'),
    onConfirm: confirm,
    children: <Problem error={remove.error} onRetry={confirm} />,
  };
  const refusal = {
    title: t('children.remove.blockedTitle', { name }),
    message: t('children.remove.blockedMessage'),
    confirmLabel: t('children.remove.seeRides'),
    cancelLabel: t('common.notNow'),
    onConfirm: () => setSheet('leavingForRides'),
  };

  function afterSheet() {
    remove.reset();
    if (sheet === 'leavingForRides') openTab('Schedule', { childId: child.id, date: nextRideDate });
  }

  return (
    <>
      <Button
        kind="text"
        tone="neutral"
        icon="trash-can-outline"
        label={t('children.remove.action')}
        onPress={() => setSheet('open')}
      />
      <Confirmation
        {...(RequestError.hasCode(remove.error, 'childHasRides') ? refusal : question)}
        visible={sheet === 'open'}
        busy={remove.isPending}
        onClose={() => setSheet('closed')}
        onHidden={afterSheet}
      />
    </>
  );
}

function useNextRideDate(childId: string) {
  const { timeZone } = useArea();
  const rides = useRides({ childId, from: useToday() }).data;
  const next = rides?.find(({ status }) => isOpenStatus(status));
  return next && toWallTime(next.scheduledAt, timeZone).date;
}
