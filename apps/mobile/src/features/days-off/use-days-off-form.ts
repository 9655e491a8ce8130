import { checkDaysOff, type Child, type DaysOffInput, type LocalDate } from '@homebell/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId, useForm, useToday } from '../../common/index.ts';
import { laterDate } from '../../common/time/wall-clock.ts';

export interface DaysOffSubject {
  family: Child[];
  /** Without one, the form starts with everyone. */
  childId?: string;
  date?: LocalDate;
}

/** Sending the form only opens the preview. Nothing is cancelled until that is confirmed. */
export function useDaysOffForm({ family, childId, date }: DaysOffSubject) {
  const { t } = useTranslation('translation', { keyPrefix: 'daysOff' });
  const today = useToday();
  const [asked, setAsked] = useState<{ input: DaysOffInput; visible: boolean }>();

  const form = useForm({
    initialValues: {
      childIds: childId ? [childId] : family.map(({ id }) => id),
      fromDate: date ?? null,
      toDate: date ?? null,
    },
    validate: ({ childIds, fromDate, toDate }) => ({
      childIds: childIds.length === 0 && t('whoMissing'),
      fromDate: !fromDate && t('firstMissing'),
      toDate: fromDate && toDate && checkDaysOff({ fromDate, toDate }, today)?.message,
    }),
    onSubmit({ childIds, fromDate, toDate }) {
      if (!fromDate || !toDate) return;
      setAsked({ input: { id: newId(), childIds, fromDate, toDate }, visible: true });
    },
  });
  const { fromDate, toDate } = form.values;

  return {
    form,
    setFirstDay: (day: LocalDate) =>
      form.set({ fromDate: day, toDate: laterDate(toDate ?? day, day) }),
    setLastDay: (day: LocalDate) => form.set({ fromDate: fromDate ?? day, toDate: day }),
    preview: asked && { ...asked, onClose: () => setAsked({ ...asked, visible: false }) },
  };
}
