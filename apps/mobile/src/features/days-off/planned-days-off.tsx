import { useDaysOff, useRemoveDaysOff } from '@homebell/client';
import {
  type Child,
  type DaysOff,
  type DaysOffRemoval,
  firstName,
  listNames,
} from '@homebell/domain';
import {
  Banner,
  Confirmation,
  IconButton,
  ListRow,
  RowGroup,
  Section,
  SkeletonCards,
  Text,
} from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, QueryView, useToday } from '../../common/index.ts';
import { RenewalProblems } from '../home/renewal-problems.tsx';
import { describeDaysOff } from './describe-days-off.ts';

/** The days off that are still ahead, each of which can be removed. */
export function PlannedDaysOff({ family }: { family: Child[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const removal = useRemoveDaysOff();
  const [chosen, setChosen] = useState<DaysOff>();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function wordsFor(range: DaysOff) {
    const children = family.filter(({ id }) => range.childIds.includes(id));
    return {
      dates: describeDaysOff(range, today),
      names: listNames(children.map(({ name }) => firstName(name))),
    };
  }

  function rowFor(range: DaysOff) {
    const { dates, names } = wordsFor(range);
    const ask = () => {
      removal.reset();
      setChosen(range);
      setAsking(true);
    };
    const label = t('daysOff.remove.action', { dates });
    const remove = <IconButton icon="trash-can-outline" ink="quiet" label={label} onPress={ask} />;
    return <ListRow key={range.id} title={dates} subtitle={names} trailing={remove} />;
  }

  return (
    <Section title={t('daysOff.planned.title')}>
      {removal.data && <RemovalOutcome outcome={removal.data} />}
      <QueryView
        query={useDaysOff()}
        skeleton={<SkeletonCards label={t('common.loading')} count={1} />}
        empty={<Text ink="quiet">{t('daysOff.planned.empty')}</Text>}
      >
        {(ranges) => <RowGroup>{ranges.map(rowFor)}</RowGroup>}
      </QueryView>
      <Confirmation
        visible={isAsking}
        title={t('daysOff.remove.title')}
        message={chosen && t('daysOff.remove.message', wordsFor(chosen))}
        confirmLabel={t('daysOff.remove.confirm')}
        cancelLabel={t('daysOff.remove.keep')}
        busy={removal.isPending}
        onConfirm={() => chosen && removal.mutate(chosen.id, { onSuccess: close })}
        onClose={close}
      >
        <Problem error={removal.error} />
      </Confirmation>
    </Section>
  );
}

function RemovalOutcome({ outcome }: { outcome: DaysOffRemoval }) {
  const { t } = useTranslation('translation', { keyPrefix: 'daysOff.remove' });
  const { ridesRebooked, ridesNotRebooked, renewablePackageIds } = outcome;
  const sentences = [
    t('rebooked', { count: ridesRebooked }),
    ridesNotRebooked > 0 && t('notRebooked', { count: ridesNotRebooked }),
  ];
  return (
    <>
      <Banner
        tone={ridesNotRebooked > 0 ? 'attention' : 'done'}
        title={t('done')}
        message={sentences.filter(Boolean).join(' ')}
      />
      {renewablePackageIds.length > 0 && <RenewalProblems />}
    </>
  );
}
