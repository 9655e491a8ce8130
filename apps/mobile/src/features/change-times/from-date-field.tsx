import {
  addLocalDays,
  type LocalDate,
  MAX_TIMES_CHANGE_LEAD_DAYS,
  mondayOf,
} from '@homebell/domain';
import { Chip, Field, Row } from '@homebell/ui';
import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { type Binding, useFormat, useToday } from '../../common/index.ts';
import { useDevice } from '../../device/device.context.tsx';

interface FromDateFieldProps extends Binding<LocalDate> {
  label: string;
  earliest: LocalDate;
}

/** As soon as possible, next Monday, or any other date. */
export function FromDateField({ label, value, onChange, earliest }: FromDateFieldProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'changeTimes' });
  const { pickers } = useDevice();
  const format = useFormat();
  const nextMonday = addLocalDays(mondayOf(useToday()), daysInWeek);
  const shortcuts = [{ date: earliest, label: format.date(earliest) }];
  if (nextMonday > earliest) shortcuts.push({ date: nextMonday, label: t('nextMonday') });
  const isOther = shortcuts.every(({ date }) => date !== value);

  async function pick() {
    const max = addLocalDays(earliest, MAX_TIMES_CHANGE_LEAD_DAYS);
    const picked = await pickers.date({ title: label, value, min: earliest, max });
    if (picked) onChange(picked);
  }

  return (
    <Field label={label}>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {shortcuts.map(({ date, ...chip }) => (
          <Chip
            key={date}
            {...chip}
            role="radio"
            selected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          role="radio"
          label={isOther ? format.date(value) : t('otherDate')}
          selected={isOther}
          onPress={() => void pick()}
        />
      </Row>
    </Field>
  );
}
