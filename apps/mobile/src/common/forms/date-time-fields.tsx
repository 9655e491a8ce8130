import { formatLocalDate, type LocalDate, type LocalTime, toWallTime } from '@homebell/domain';
import { serverNow } from '@homebell/client';
import { type FieldProps, PickerField } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.context.tsx';
import { useArea } from '../session/signed-in.context.ts';
import { useFormat } from '../time/use-format.ts';

interface PickedFieldProps<Value> extends FieldProps {
  value: Value | null;
  onChange: (value: Value) => void;
  min?: Value;
  max?: Value;
  /** Where the picker opens while nothing is chosen. The default is now. */
  openAt?: Value;
}

/** iOS shows one sheet at a time, so these fields belong on a screen and not in a sheet. */
function usePicker(kind: 'date' | 'time', props: PickedFieldProps<string>) {
  const { pickers } = useDevice();
  const { timeZone } = useArea();
  const { label, hint, error, min, max } = props;

  async function pick() {
    const value = props.value ?? props.openAt ?? toWallTime(serverNow(), timeZone)[kind];
    const picked = await pickers[kind]({ title: label, value, min, max });
    if (picked) props.onChange(picked);
  }
  return { label, hint, error, onPress: () => void pick() };
}

/** `pattern` is a date-fns pattern, for a date that "Tomorrow" or "Wed 17 Mar" wouldn't suit. */
export function DateField({
  pattern,
  ...props
}: PickedFieldProps<LocalDate> & { pattern?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const picker = usePicker('date', props);
  const { value } = props;
  const text = value && (pattern ? formatLocalDate(value, pattern) : format.date(value));
  return (
    <PickerField
      {...picker}
      icon="calendar-blank-outline"
      text={text}
      placeholder={t('common.form.chooseDate')}
    />
  );
}

export function TimeField(props: PickedFieldProps<LocalTime>) {
  const { t } = useTranslation();
  const picker = usePicker('time', props);
  return (
    <PickerField
      {...picker}
      icon="clock-outline"
      text={props.value}
      placeholder={t('common.form.chooseTime')}
    />
  );
}
