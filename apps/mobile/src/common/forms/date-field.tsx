import { formatLocalDate, type LocalDate } from '@homebell/domain';
import { type FieldProps, PickerField } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.context.tsx';
import { useFormat } from '../time/use-format.ts';
import { useToday } from '../time/use-now.ts';

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  min?: LocalDate;
  max?: LocalDate;
  /** Where the picker opens while nothing is chosen. The default is today. */
  openAt?: LocalDate;
  /** A date-fns pattern, for a date that "Tomorrow" or "Wed 17 Mar" wouldn't suit. */
  pattern?: string;
}

/** iOS shows one sheet at a time, so this belongs on a screen and not in a sheet. */
export function DateField({
  value,
  onChange,
  min,
  max,
  openAt,
  pattern,
  ...field
}: DateFieldProps) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const format = useFormat();
  const today = useToday();

  async function pick() {
    const start = value ?? openAt ?? today;
    const picked = await pickers.date({ title: field.label, value: start, min, max });
    if (picked) onChange(picked);
  }

  return (
    <PickerField
      {...field}
      icon="calendar-blank-outline"
      text={value && (pattern ? formatLocalDate(value, pattern) : format.date(value))}
      placeholder={t('common.form.chooseDate')}
      onPress={() => void pick()}
    />
  );
}
