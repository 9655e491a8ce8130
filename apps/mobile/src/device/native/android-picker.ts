import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ModeRequest } from '../pickers.ts';
import { fromPickerDate, toPickerDates } from './picker-dates.ts';

const MONDAY = 1;

export function showAndroidPicker(request: ModeRequest): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...toPickerDates(request),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, shown) => resolve(fromPickerDate(request.mode, shown)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}
