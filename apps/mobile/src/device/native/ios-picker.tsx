import { BottomSheet, Button, Column, usePalette } from '@homebell/ui';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModeRequest } from '../pickers.ts';
import { createPrompt, type PromptProps } from '../prompt.tsx';
import { fromPickerDate, toPickerDates } from './picker-dates.ts';

/** iOS has a picker but no dialog for it. */
function PickerSheet({ request, answer }: PromptProps<ModeRequest, string>) {
  const { t } = useTranslation();
  const [value, setValue] = useState(request.value);
  return (
    <BottomSheet
      visible
      title={request.title}
      onClose={() => answer(null)}
      footer={<Button label={t('common.done')} onPress={() => answer(value)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...toPickerDates({ ...request, value })}
          display={request.mode === 'date' ? 'inline' : 'spinner'}
          locale="en-GB"
          accentColor={usePalette().action.strong}
          onValueChange={(_event, shown) => setValue(fromPickerDate(request.mode, shown))}
        />
      </Column>
    </BottomSheet>
  );
}

export const [showIosPicker, IosPicker] = createPrompt(PickerSheet);
